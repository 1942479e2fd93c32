import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Row, Stack } from './Stack';
import { Tappable } from './Tappable';

export function Thumbnail({ size, children }: { size: number; children: ReactNode }) {
  return (
    <Stack aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {children}
    </Stack>
  );
}

export interface PictureRowProps {
  /** Text at the right end, inside the row's own touch area. */
  aside?: ReactNode;
  /** A control of its own at the right end. */
  action?: ReactNode;
  /** Greyed, as for something sold out. */
  muted?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function PictureRow({
  picture,
  children,
  aside,
  action,
  muted,
  checked,
  disabled,
  onPress,
}: PictureRowProps & { picture: ReactNode; children: ReactNode }) {
  const content = (
    <>
      <Stack style={muted && styles.muted}>{picture}</Stack>
      <Stack fill gap="xxs">
        {children}
      </Stack>
      {aside}
    </>
  );
  return (
    <Row gap="sm" style={styles.row}>
      {onPress ? (
        <Tappable
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          disabled={disabled}
          onPress={onPress}
          style={styles.main}
        >
          {content}
        </Tappable>
      ) : (
        <Stack style={styles.main}>{content}</Stack>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  row: { marginHorizontal: space.lg, borderBottomWidth: 1, borderBottomColor: colors.rule },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 14 },
  muted: { opacity: 0.4 },
});
