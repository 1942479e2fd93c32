import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../context/online';
import { useTranslation } from '../../i18n';
import { colors, COLUMN_WIDTH, space, type Color, type Space } from '../../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
  /** Leave off when the content is a list that scrolls by itself. */
  scroll?: boolean;
  padding?: Space;
  gap?: Space;
  color?: Color;
  /** Uses a tablet's whole width instead of one column. */
  wide?: boolean;
}

/** Shown on every screen beneath it, just above the footer, where its coming and going moves nothing under a thumb. */
export const ScreenStripContext = createContext<ReactNode>(null);

/** The same above the header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** The frame of every route: safe areas, the offline banner, the keyboard and a pinned footer. */
export function Screen({ header, footer, children, scroll, padding, gap, color = 'page', wide }: Props) {
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const strip = use(ScreenStripContext);
  const frame = {
    backgroundColor: colors[color],
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
  };
  const content = { padding: padding && space[padding], gap: gap && space[gap] };
  return (
    <Stack style={[styles.fill, frame]}>
      <OfflineBanner />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, !wide && styles.column]}>
        {use(ScreenBannerContext)}
        {header}
        {scroll ? (
          <ScrollView
            contentContainerStyle={[styles.grow, content]}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
          >
            {children}
          </ScrollView>
        ) : (
          <Stack style={[styles.fill, content]}>{children}</Stack>
        )}
        {strip}
        {footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
      </KeyboardAvoidingView>
    </Stack>
  );
}

function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Row role="alert" gap="sm" justify="center" style={styles.strip}>
      <Icon name="cloud-offline-outline" size={16} />
      <Text variant="small" color="heading">
        {t('common.offlineBanner')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  footer: { gap: space.sm, padding: space.lg, borderTopWidth: 1, borderTopColor: colors.rule },
  strip: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.rule },
});
