import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TEMPERATURES, type Temperature } from '../../../domain/catalogue/vocabulary';
import { useLocale } from '../../i18n';
import { space } from '../../theme';
import { plainTemperature, temperatureName } from '../../utils/orderText';
import { Chip, Row, Stack, Text } from '../common';

interface Props {
  offered: readonly Temperature[];
  value: Temperature | null;
  onChange: (value: Temperature) => void;
}

/** The temperatures offered, coldest first, and what the chosen one's traditional name means. */
export function TemperaturePicker({ offered, value, onChange }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Stack gap="sm">
      <Row wrap gap="sm" align="stretch">
        {TEMPERATURES.filter((temperature) => offered.includes(temperature)).map((temperature) => (
          <Chip
            key={temperature}
            label={temperatureName(temperature, locale)}
            detail={plainTemperature(temperature, t)}
            selected={temperature === value}
            onPress={() => onChange(temperature)}
            style={styles.third}
          />
        ))}
      </Row>
      {value && (
        <Text variant="small" aria-live="polite">
          {t(`ordering.temperatures.${value}.story`)}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  third: { flexGrow: 1, minWidth: '30%', paddingHorizontal: space.xs },
});
