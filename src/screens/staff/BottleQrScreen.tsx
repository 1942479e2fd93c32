import { useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { bottleLink } from '../../../domain/catalogue/links';
import { namesOf } from '../../../domain/catalogue/names';
import type { Sake } from '../../../domain/catalogue/records';
import { useSharing } from '../../components/catalogue/editor/useSharing';
import { AwaitedRecord, Button, Screen, Stack, Text, TopBar } from '../../components/common';
import { useConfig } from '../../context/config';
import { shareSnapshot } from '../../device/snapshot';
import { useLocale } from '../../i18n';
import { selectSake } from '../../store/catalogue';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { colors, radius, space } from '../../theme';
import type { ScreenProps } from '../../types/routes';

const CODE_SIZE = 208;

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

/** Black on white and in both languages, because it is printed for every guest. `ref` is the square paper within. */
function QrCard({ sake, ref }: { sake: Sake; ref: Ref<View> }) {
  const { t } = useTranslation();
  const { siteUrl } = useConfig();
  const { primary, secondary } = namesOf(sake, 'ja');
  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.paper}>
        <View accessible role="img" aria-label={t('catalogue.qr.of', { name: primary })}>
          <QRCode value={bottleLink(siteUrl, sake.qrToken)} size={CODE_SIZE} />
        </View>
        <Stack gap="xxs">
          <Text variant="heading" color="ink" align="center">
            {primary}
          </Text>
          {secondary ? (
            <Text color="ink" align="center">
              {secondary}
            </Text>
          ) : null}
        </Stack>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { marginVertical: 'auto' },
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.panel },
  paper: {
    width: CODE_SIZE + 2 * space.section,
    gap: space.xxl,
    padding: space.section,
    backgroundColor: colors.paper,
  },
});
