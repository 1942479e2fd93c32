import { StyleSheet } from 'react-native';
import { Tappable, Text } from '../../common';

/** An action at the right end of a count line, flush with the list's margin. */
export function TextLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Tappable onPress={onPress} style={styles.link}>
      <Text variant="label" color="accentText" align="right">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({ link: { flexShrink: 1, justifyContent: 'center' } });
