import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useCramped } from './useCramped';

interface Props {
  title: string;
  line?: string;
  picture?: ReactNode;
  selected: boolean;
  onPress: () => void;
}

/** One answer to a step's question. */
export function ChoiceCard({ title, line, picture, selected, onPress }: Props) {
  const cramped = useCramped();
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.card, cramped && styles.tight, selected && styles.selected]}
    >
      {picture}
      <Stack fill gap="xxs">
        <Text variant="heading">{title}</Text>
        {line ? <Text variant="small">{line}</Text> : null}
      </Stack>
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={selected ? 'accentText' : 'outline'}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.xl,
    borderWidth: 1.5,
    borderColor: colors.rule,
    borderRadius: radius.panel,
    backgroundColor: colors.stage,
  },
  tight: { gap: space.sm, padding: space.md },
  selected: { borderColor: colors.accentText, backgroundColor: colors.selected },
});
