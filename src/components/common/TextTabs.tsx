import { ScrollView, StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import type { Option } from './option';
import { Row, Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  tabs: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

// React Native measures a sticky header where it would have scrolled to, and drops a tap that seems to slide off it.
const ANYWHERE_BELOW = { bottom: Infinity };

export function TextTabs<Value extends string>({ tabs, value, onChange }: Props<Value>) {
  return (
    <Stack style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="tablist">
          {tabs.map((tab) => (
            <Tappable
              key={tab.value}
              role="tab"
              aria-selected={tab.value === value}
              pressRetentionOffset={ANYWHERE_BELOW}
              onPress={() => onChange(tab.value)}
              style={[styles.tab, tab.value === value && styles.current]}
            >
              <Text variant="strong" color={tab.value === value ? 'heading' : 'dim'}>
                {tab.label}
              </Text>
            </Tappable>
          ))}
        </Row>
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
    backgroundColor: colors.page,
  },
  tab: {
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderBottomWidth: 2,
    borderBottomColor: colors.clear,
  },
  current: { borderBottomColor: colors.accentText },
});
