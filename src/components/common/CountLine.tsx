import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { space, TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';
import type { Option } from './option';
import { OptionSheet } from './OptionSheet';
import { Row } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** The line above a list: how many at the left, and usually a `SortButton` at the right. */
export function CountLine({ text, children }: { text: string; children?: ReactNode }) {
  return (
    <Row gap="sm" style={styles.line}>
      <Text aria-live="polite" fill>
        {text}
      </Text>
      {children}
    </Row>
  );
}

interface SortProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SortButton<Value>({ options, value, onChange }: SortProps<Value>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const current = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Tappable
        aria-label={`${t('common.sortBy')}: ${current}`}
        onPress={() => setOpen(true)}
        style={styles.sort}
      >
        <Text variant="small">{current}</Text>
        <Icon name="chevron-down" size={14} color="dim" />
      </Tappable>
      {open && (
        <OptionSheet
          title={t('common.sortBy')}
          options={options}
          value={value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, paddingHorizontal: space.lg },
  sort: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
});
