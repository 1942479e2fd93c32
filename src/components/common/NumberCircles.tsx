import { StyleSheet } from 'react-native';
import { colors, radius } from '../../theme';
import { Row } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  value: number | null;
  onChange: (value: number) => void;
}

/** A choice from one to five. */
export function NumberCircles({ label, value, onChange }: Props) {
  return (
    <Row role="radiogroup" aria-label={label} justify="space-between">
      {[1, 2, 3, 4, 5].map((number) => (
        <Tappable
          key={number}
          role="radio"
          aria-checked={number === value}
          onPress={() => onChange(number)}
          style={[styles.circle, number === value && styles.chosen]}
        >
          <Text variant="strong" color={number === value ? 'heading' : 'dim'}>
            {number}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.strongRule,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
});
