import { useTranslation } from 'react-i18next';
import { TEMPERATURES, type Temperature } from '../../../../domain/catalogue/vocabulary';
import { useLocale } from '../../../i18n';
import { plainTemperature, temperatureName } from '../../../utils/orderText';
import { ChipGrid, Stack, Text } from '../../common';

interface Props {
  offered: readonly Temperature[];
  value: Temperature | null;
  onChange: (value: Temperature) => void;
}

/** The temperatures offered, coldest first, and what the chosen one's traditional name means. */
export function TemperaturePicker({ offered, value, onChange }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const options = TEMPERATURES.filter((temperature) => offered.includes(temperature)).map((temperature) => ({
    value: temperature,
    label: temperatureName(temperature, locale),
    detail: plainTemperature(temperature, t),
  }));
  return (
    <Stack gap="sm">
      <ChipGrid label={t('orders.serving.temperature')} options={options} value={value} onChange={onChange} />
      {value && (
        <Text variant="small" aria-live="polite">
          {t(`orders.temperatures.${value}.story`)}
        </Text>
      )}
    </Stack>
  );
}
