import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '../../theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { useCramped } from './useCramped';

type ButtonProps = ComponentProps<typeof Button>;

/** A footer's two buttons: side by side where both labels fit, otherwise stacked. */
export function ButtonPair({ minor, main }: { minor?: ButtonProps; main: ButtonProps }) {
  return (
    <Row wrap gap="sm" align="stretch">
      {minor && <MinorButton {...minor} />}
      <Button style={styles.main} {...main} />
    </Row>
  );
}

/** Shrinks to its icon rather than take a second line from a small screen. */
function MinorButton(button: ButtonProps) {
  const { icon, label, disabled, busy, onPress } = button;
  return useCramped() && icon ? (
    <IconButton
      icon={icon}
      label={label}
      disc="rule"
      disabled={disabled || busy}
      onPress={onPress}
      style={styles.square}
    />
  ) : (
    <Button kind="secondary" style={styles.minor} {...button} />
  );
}

const styles = StyleSheet.create({
  minor: { flexGrow: 1, maxWidth: '100%' },
  square: { minWidth: 56, borderRadius: radius.card },
  main: { flexGrow: 6, maxWidth: '100%' },
});
