import { seatCardLink } from '../../../domain/visits/links';
import { useSharing } from '../../components/common/useSharing';
import { Button, EmptyState, Loadable, Screen, Stack, Text, TopBar } from '../../components/common';
import { QrPaper } from '../../components/common/QrPaper';
import { useConfig } from '../../context/config';
import { sharePdf } from '../../device/pdf';
import { useTranslation } from '../../i18n';
import { selectRole } from '../../store/account/session';
import { selectSettings } from '../../store/bar';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import type { ScreenProps } from '../../types/routes';
import { CARDS_PER_PAGE, SEAT_CARD_WORDS, seatCardsHtml } from '../../utils/seatCardsHtml';

export default function SeatCardsScreen({ navigation }: ScreenProps<'SeatCards'>) {
  const { t } = useTranslation();
  const { siteUrl } = useConfig();
  const settings = useAppSelector(selectSettings);
  const isAdmin = useAppSelector(selectRole) === 'admin';
  const title = t('visits.cards.title');
  const { share, sharing } = useSharing(async () =>
    sharePdf({ html: await seatCardsHtml(settings, siteUrl, title), fileName: 'mokkiri-seat-cards' }),
  );
  const [seat] = settings.seats;
  const count = settings.seats.length;

  const footer = seat && (
    <Button
      label={t('visits.cards.make', { count })}
      detail={t('catalogue.labels.pages', { count: Math.ceil(count / CARDS_PER_PAGE) })}
      busy={sharing}
      onPress={share}
    />
  );
  return (
    <Screen scroll padding="xxl" header={<TopBar title={title} />} footer={footer}>
      <Loadable {...useFeedLoading('settings')}>
        {seat ? (
          <Stack gap="xl" style={{ marginVertical: 'auto' }}>
            <QrPaper
              link={seatCardLink(siteUrl, seat)}
              label={t('catalogue.qr.of', { name: seat })}
              title={seat}
              line={SEAT_CARD_WORDS.join('\n')}
            />
            <Text color="dim" align="center">
              {t('visits.cards.hint')}
            </Text>
          </Stack>
        ) : (
          <EmptyState title={t('visits.cards.empty')} hint={t('visits.cards.emptyHint')}>
            {isAdmin && (
              <Button
                label={t('bar.routes.BarSettings')}
                onPress={() => navigation.navigate('BarSettings')}
              />
            )}
          </EmptyState>
        )}
      </Loadable>
    </Screen>
  );
}
