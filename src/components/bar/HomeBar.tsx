import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon, IconButton, Row, Tappable, Text } from '../common';

export function HomeBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.bar}>
      <Tappable onPress={() => navigation.navigate('Search', { focus: true })} style={styles.search}>
        <Icon name="search" color="dim" />
        <Text color="dim" numberOfLines={1}>
          {t('search.placeholder')}
        </Text>
      </Tappable>
      <IconButton
        icon="scan-outline"
        label={t('catalogue.scan.title')}
        onPress={() => navigation.navigate('Scan')}
      />
      <IconButton
        icon="settings-outline"
        label={t('account.settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.xl, paddingRight: space.sm, paddingVertical: space.md },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginRight: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
