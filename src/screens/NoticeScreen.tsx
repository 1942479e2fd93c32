import { localised } from '../../domain/language';
import { japanDate } from '../../domain/time';
import { Button, EmptyState, Loadable, Screen, Stack, Text, TopBar } from '../components/common';
import { EventCard, OwnPlace } from '../components/notices/EventCard';
import { noticeLook } from '../components/notices/NoticeCard';
import { useTranslation } from '../i18n';
import { useBusinessDay } from '../store/bar';
import { useFeedLoading } from '../store/hooks';
import { useNotices } from '../store/notices/published';
import type { ScreenProps } from '../types/routes';
import { formatDateWithWeekday } from '../utils/format';

export default function NoticeScreen({ navigation, route }: ScreenProps<'Notice'>) {
  const { t, locale } = useTranslation();
  const loading = useFeedLoading('notices');
  const today = useBusinessDay();
  const notices = useNotices();
  const position = notices.findIndex(({ id }) => id === route.params.noticeId);
  const notice = notices[position];
  const { backgroundColor, Art } = noticeLook(position);

  return (
    <Screen
      scroll
      header={<TopBar title={t('notices.title')} />}
      footer={
        notice?.event && notice.event.date >= today ? (
          <OwnPlace noticeId={notice.id} event={notice.event} />
        ) : (
          <Button
            label={t('notices.openMenu')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Menu' })}
          />
        )
      }
    >
      <Loadable {...loading}>
        {notice ? (
          <>
            <Stack align="center" padding="xxl" style={{ backgroundColor }}>
              <Art size={notice.event ? 88 : 160} />
            </Stack>
            <Stack padding="xxl" gap="md">
              {!notice.event && (
                <Text variant="small">{formatDateWithWeekday(japanDate(notice.publishedAt), locale)}</Text>
              )}
              <Text role="heading" variant="hero">
                {localised(notice, 'title', locale)}
              </Text>
              {notice.event && <EventCard noticeId={notice.id} event={notice.event} />}
              <Text variant="prose" selectable>
                {localised(notice, 'body', locale)}
              </Text>
            </Stack>
          </>
        ) : (
          <EmptyState title={t('notices.gone')} />
        )}
      </Loadable>
    </Screen>
  );
}
