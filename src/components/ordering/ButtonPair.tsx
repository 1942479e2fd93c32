import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../common';

type ButtonProps = ComponentProps<typeof Button>;

/** A footer's two buttons: side by side where both labels fit, otherwise stacked. */
export function ButtonPair({ minor, main }: { minor?: ButtonProps; main: ButtonProps }) {
  return (
    <Row wrap gap="sm">
      {minor && <Button kind="secondary" style={styles.minor} {...minor} />}
      <Button style={styles.main} {...main} />
    </Row>
  );
}

const styles = StyleSheet.create({
  minor: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 6, maxWidth: '100%' },
});
