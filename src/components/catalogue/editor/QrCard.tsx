import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { bottleLink } from '../../../../domain/catalogue/links';
import { namesOf } from '../../../../domain/catalogue/names';
import type { Sake } from '../../../../domain/catalogue/records';
import { useConfig } from '../../../context/config';
import { colors, radius, space } from '../../../theme';
import { Stack, Text } from '../../common';

const CODE_SIZE = 208;

/** Black on white and in both languages, because it is printed for every guest. `ref` is the square paper within. */
export function QrCard({ sake, ref }: { sake: Sake; ref: Ref<View> }) {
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
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.panel },
  paper: {
    width: CODE_SIZE + 2 * space.section,
    gap: space.xxl,
    padding: space.section,
    backgroundColor: colors.paper,
  },
});
