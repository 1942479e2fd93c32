import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Brewery, Sake } from '../../../domain/catalogue/records';
import { colors, space } from '../../theme';
import { Row, Stack, Tappable, useCramped } from '../common';
import { SakeNames } from './SakeNames';
import { SakeOrigin } from './SakeOrigin';
import { SakeThumbnail } from './SakePicture';

interface Props {
  sake: Sake;
  brewery?: Brewery;
  /** Replaces the line of designation and origin. */
  detail?: ReactNode;
  /** Text at the right end, inside the row's own touch area. */
  aside?: ReactNode;
  /** A control of its own at the right end. */
  action?: ReactNode;
  /** Greyed, as for a sake that is sold out. */
  muted?: boolean;
  onPress?: () => void;
}

/** The one row for every list of sakes. */
export function SakeRow({ sake, brewery, detail, aside, action, muted, onPress }: Props) {
  const cramped = useCramped();
  const content = (
    <>
      <View style={muted && styles.muted}>
        <SakeThumbnail sake={sake} size={cramped ? 48 : 64} />
      </View>
      <Stack fill gap="xxs">
        <SakeNames sake={sake} muted={muted} />
        {detail ?? <SakeOrigin sake={sake} brewery={brewery} />}
      </Stack>
      {aside}
    </>
  );
  return (
    <Row gap="sm" style={styles.row}>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: space.lg, borderBottomWidth: 1, borderBottomColor: colors.rule },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 14 },
  muted: { opacity: 0.4 },
});
