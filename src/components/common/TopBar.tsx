import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { colors, space, TOUCH_TARGET } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  title?: string;
  right?: ReactNode;
  /** Replaces going back one screen. */
  onBack?: () => void;
  /** A cross in place of the arrow, for forms. */
  closes?: boolean;
}

/** The bar of an inner screen. Without a title it is a bare arrow. */
export function TopBar({ title, right, onBack, closes }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={[styles.inner, title !== undefined && styles.ruled]}>
      <Row style={styles.side}>
        <IconButton
          icon={closes ? 'close' : 'arrow-back'}
          label={t(closes ? 'common.close' : 'common.back')}
          onPress={() => (onBack ? onBack() : navigation.goBack())}
        />
      </Row>
      {title ? (
        <Text role="heading" variant="heading" align="center" numberOfLines={1}>
          {title}
        </Text>
      ) : null}
      <Row justify="flex-end" style={styles.side}>
        <Row justify="flex-end" style={styles.actions}>
          {right}
        </Row>
      </Row>
    </Row>
  );
}

/** The bar of a tab's first screen. */
export function TabTitle({ title, right }: { title: string; right?: ReactNode }) {
  return (
    <Row style={styles.root}>
      <Text role="heading" variant="title" fill>
        {title}
      </Text>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  inner: { minHeight: 52, paddingHorizontal: space.xs },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  side: { flexGrow: 1 },
  actions: { minWidth: TOUCH_TARGET },
  root: { minHeight: 60, paddingLeft: space.xl, paddingRight: space.sm },
});
