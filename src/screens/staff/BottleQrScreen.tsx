import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { namesOf } from '../../../domain/catalogue/names';
import { QrCard } from '../../components/catalogue/editor/QrCard';
import { useSharing } from '../../components/catalogue/editor/useSharing';
import { AwaitedRecord, Button, Screen, Stack, Text, TopBar } from '../../components/common';
import { shareSnapshot } from '../../device/snapshot';
import { useLocale } from '../../i18n';
import { selectSake } from '../../store/catalogue';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import type { ScreenProps } from '../../types/routes';

export default function BottleQrScreen({ navigation, route }: ScreenProps<'BottleQr'>) {
  const { t } = useTranslation();
  const locale = useLocale();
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

const styles = StyleSheet.create({ centred: { marginVertical: 'auto' } });
