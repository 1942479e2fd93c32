import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, radius, space } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';

const CODE_SIZE = 208;

interface Props {
  link: string;
  /** What a screen reader says of the code. */
  label: string;
  title: string;
  line?: string;
  /** The square paper within. */
  ref?: Ref<View>;
}

/** Black on white, for another phone's camera. Not in the index, so that only the console loads the encoder. */
export function QrPaper({ link, label, title, line, ref }: Props) {
  return (
    <Stack style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.paper}>
        <Stack accessible role="img" aria-label={label}>
          <QRCode value={link} size={CODE_SIZE} />
        </Stack>
        <Stack gap="xxs">
          <Text variant="heading" color="ink" align="center">
            {title}
          </Text>
          {line ? (
            <Text color="ink" align="center">
              {line}
            </Text>
          ) : null}
        </Stack>
      </View>
    </Stack>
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
