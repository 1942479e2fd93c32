import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { Row, Stack, Tappable, Text } from '../common';

/** The small print at the foot of a page: one line, and the documents behind it. */
export function LegalLinks({ note }: { note: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack style={styles.foot}>
      <Text variant="caption" align="center">
        {note}
      </Text>
      <Row wrap justify="center" gap="lg">
        {(['Terms', 'Privacy'] as const).map((page) => (
          <Tappable key={page} role="link" onPress={() => navigation.navigate(page)} style={styles.link}>
            <Text variant="caption" color="body" style={styles.text}>
              {t(`account.legal.${page}`)}
            </Text>
          </Tappable>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  foot: { marginTop: 'auto' },
  link: { justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
