import { useRef, type Ref } from 'react';
import { StyleSheet, type View } from 'react-native';
import { bottleLink } from '../../../domain/catalogue/links';
import { namesOf } from '../../../domain/catalogue/names';
import type { Sake } from '../../../domain/catalogue/records';
import { useSharing } from '../../components/common/useSharing';
import { AwaitedRecord, Button, Screen, Stack, Text, TopBar } from '../../components/common';
import { QrPaper } from '../../components/common/QrPaper';
import { useConfig } from '../../context/config';
import { shareSnapshot } from '../../device/snapshot';
import { useTranslation } from '../../i18n';
import { selectSake } from '../../store/catalogue';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import type { ScreenProps } from '../../types/routes';

export default function BottleQrScreen({ navigation, route }: ScreenProps<'BottleQr'>) {
  const { t, locale } = useTranslation();
  const loading = useFeedLoading('catalogue');
  const sake = useAppSelector((state) => selectSake(state, route.params.sakeId));
  const card = useRef<View>(null);
  const title = t('catalogue.qr.title');
  const { share, sharing } = useSharing(() =>
    shareSnapshot(card, sake ? namesOf(sake, locale).primary : title),
  );
  if (!sake) return <AwaitedRecord title={title} loading={loading} />;

  return (
    <Screen
      scroll
      padding="xxl"
      header={<TopBar title={title} />}
      footer={
        <>
          <Button icon="share-outline" label={t('catalogue.qr.share')} busy={sharing} onPress={share} />
          <Button
            kind="plain"
            size="small"
            label={t('catalogue.qr.many')}
            onPress={() => navigation.navigate('Labels')}
          />
        </>
      }
    >
      <Stack gap="xl" style={styles.centred}>
        <QrCard ref={card} sake={sake} />
        <Text color="dim" align="center">
          {t('catalogue.qr.hint')}
        </Text>
      </Stack>
    </Screen>
  );
}

/** In both languages, because it is printed for every guest. */
function QrCard({ sake, ref }: { sake: Sake; ref: Ref<View> }) {
  const { t } = useTranslation();
  const { siteUrl } = useConfig();
  const { primary, secondary } = namesOf(sake, 'ja');
  return (
    <QrPaper
      ref={ref}
      link={bottleLink(siteUrl, sake.qrToken)}
      label={t('catalogue.qr.of', { name: primary })}
      title={primary}
      line={secondary}
    />
  );
}

const styles = StyleSheet.create({
  centred: { marginVertical: 'auto' },
});
