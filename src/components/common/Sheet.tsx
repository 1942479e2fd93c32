import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { animation, MovingView, useReducedMotion } from '../../device/motion';
import { useTranslation } from '../../i18n';
import { colors, COLUMN_WIDTH, radius, space } from '../../theme';
import { DialogOutlet } from './DialogOutlet';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useSingleTap } from './useSingleTap';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** A fixed, tall sheet whose content scrolls by itself, for long lists. */
  tall?: boolean;
}

const RISE = animation({
  animationName: { from: { opacity: 0, transform: [{ translateY: 120 }] } },
  animationDuration: 220,
  animationTimingFunction: 'ease-out',
});

/** A bottom sheet. It is open while it is mounted, so its state starts afresh each time. */
export function Sheet({ title, onClose, children, footer, tall }: Props) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  const tapOutside = useSingleTap(onClose);
  // A notification or a link can open another screen, which the sheet would cover.
  if (!useIsFocused()) return null;
  return (
    <Overlay label={title} onDismiss={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable accessible={false} tabIndex={-1} onPress={tapOutside} style={StyleSheet.absoluteFill} />
        <MovingView style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }, !still && RISE]}>
          <Row style={styles.header}>
            <Text role="heading" variant="heading" fill>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {tall ? (
            <Stack fill>{children}</Stack>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
              tabIndex={0}
            >
              {children}
            </ScrollView>
          )}
          {footer ? (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </MovingView>
      </KeyboardAvoidingView>
      <DialogOutlet />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '88%',
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.page,
  },
  tall: { height: '80%' },
  header: { paddingTop: space.md, paddingLeft: space.xl, paddingRight: space.sm },
  content: { gap: space.lg, padding: space.xl, paddingTop: space.sm },
  footer: {
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
});
