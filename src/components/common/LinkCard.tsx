import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  line?: string;
  /** Drawn on a disc, where there is no `picture`. */
  icon?: IconName;
  picture?: ReactNode;
  /** Takes the chevron's place. */
  right?: ReactNode;
  children?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

/** A card that is one large button. */
export function LinkCard({ title, line, icon, picture, right, children, disabled, onPress }: Props) {
  return (
    <Tappable disabled={disabled} onPress={onPress} style={styles.card}>
      <Stack aria-hidden style={[styles.picture, icon && styles.disc]}>
        {icon ? <Icon name={icon} color="lavender" /> : picture}
      </Stack>
      <Stack fill gap="xxs">
        <Text variant="strong">{title}</Text>
        {line ? (
          <Text variant="small" numberOfLines={2}>
            {line}
          </Text>
        ) : null}
        {children}
      </Stack>
      {right ?? <Icon name="chevron-forward" size={18} color="dim" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
  },
  picture: { minWidth: 40, minHeight: 40, alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radius.round, backgroundColor: colors.plum },
});
