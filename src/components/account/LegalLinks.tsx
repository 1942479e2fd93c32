import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Tappable, Text } from '../common';

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap justify="center" gap="lg">
      {(['Terms', 'Privacy'] as const).map((page) => (
        <Tappable key={page} role="link" onPress={() => navigation.navigate(page)} style={styles.link}>
          <Text variant="caption" color="body" style={styles.text}>
            {t(`account.legal.${page}`)}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
