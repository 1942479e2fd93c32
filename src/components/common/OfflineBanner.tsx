import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../context/online';
import { colors, space } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner() {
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
  strip: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.rule },
});
