import { useTranslation } from 'react-i18next';
import { TEMPERATURE_TERMS, TEMPERATURES, type Temperature } from '../../../domain/catalogue/vocabulary';
import { useLocale } from '../../i18n';
import { temperatureName } from '../../utils/orderText';
import { ChipChoice, Stack, Text } from '../common';

interface Props {
  offered: readonly Temperature[];
  value: Temperature | null;
  onChange: (value: Temperature) => void;
}

/** The temperatures offered, coldest first, and what the chosen one's traditional name means. */
export function TemperaturePicker({ offered, value, onChange }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const options = TEMPERATURES.filter((temperature) => offered.includes(temperature)).map((temperature) => {
    const degrees = t('ordering.serving.celsius', { celsius: TEMPERATURE_TERMS[temperature].celsius });
    return {
      value: temperature,
      label: temperatureName(temperature, locale),
      detail: `${t(`ordering.temperatures.${temperature}.plain`)} ${degrees}`,
    };
  });
  return (
    <Stack gap="sm">
      <ChipChoice options={options} value={value} onChange={onChange} />
      {value && (
        <Text variant="small" aria-live="polite">
          {t(`ordering.temperatures.${value}.story`)}
        </Text>
      )}
    </Stack>
  );
}
