import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import type { Option } from './option';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  title: string;
  options: readonly (Option<Value> & { icon?: IconName; destructive?: boolean })[];
  /** The current choice. Leave it out for a list of actions. */
  value?: Value;
  /** Called after `onClose`. */
  onChoose: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({ title, options, value, onChoose, onClose }: Props<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack>
        {options.map((option, position) => {
          const chosen = option.value === value;
          const color = option.destructive ? 'dangerText' : 'heading';
          return (
            <Tappable
              key={option.label}
              {...(value !== undefined && { role: 'radio', 'aria-checked': chosen })}
              style={[styles.row, position > 0 && styles.ruled]}
              onPress={() => {
                onClose();
                onChoose(option.value);
              }}
            >
              {option.icon && <Icon name={option.icon} size={24} color={color} />}
              <Text variant={chosen ? 'strong' : 'lead'} color={chosen ? 'accentText' : color} fill>
                {option.label}
              </Text>
              {chosen && <Icon name="checkmark" color="accentText" />}
            </Tappable>
          );
        })}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.lg,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.rule },
});
