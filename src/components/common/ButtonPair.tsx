import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '../../theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { useCramped } from './useCramped';

type ButtonProps = ComponentProps<typeof Button>;

/** A footer's two buttons: side by side where both labels fit. Otherwise the minor one shrinks to its icon, or they stack. */
export function ButtonPair({ minor, main }: { minor?: ButtonProps; main: ButtonProps }) {
  if (useCramped() && minor?.icon) {
    return (
      <Row gap="sm" align="stretch">
        <IconButton
          icon={minor.icon}
          label={minor.label}
          disc="rule"
          disabled={minor.disabled}
          onPress={minor.onPress}
          style={styles.square}
        />
        <Button fill {...main} />
      </Row>
    );
  }
  return (
    <Row wrap gap="sm">
      {minor && <Button kind="secondary" style={styles.minor} {...minor} />}
      <Button style={styles.main} {...main} />
    </Row>
  );
}

const styles = StyleSheet.create({
  minor: { flexGrow: 1, maxWidth: '100%' },
  square: { minWidth: 50, borderRadius: radius.card },
  main: { flexGrow: 6, maxWidth: '100%' },
});
