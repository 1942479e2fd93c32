import { ANY_POLISHING, type PolishingRange } from '../../../domain/search/filters';
import { useTranslation } from '../../i18n';
import { ChipChoice, Row, Stepper, Text } from '../common';
import { polishingLabel } from './filterLabels';

const STEP = 5;

/** 50 and 60 are the limits for daiginjo and ginjo. */
const PRESETS = [{ max: 50 }, { max: 60 }, { min: 70 }].map((end) => ({
  ...ANY_POLISHING,
  ...end,
}));

const isSame = (a: PolishingRange, b: PolishingRange): boolean => a.min === b.min && a.max === b.max;

interface Props {
  value: PolishingRange | null;
  onChange: (range: PolishingRange | null) => void;
}

export function PolishingPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const range = value ?? ANY_POLISHING;
  const limits = { min: { ...ANY_POLISHING, max: range.max }, max: { ...ANY_POLISHING, min: range.min } };
  const change = (next: PolishingRange) => onChange(isSame(next, ANY_POLISHING) ? null : next);
  return (
    <>
      <Text color="dim">{t('search.filters.polishingHint')}</Text>
      <ChipChoice
        options={PRESETS.map((preset) => ({ value: preset, label: polishingLabel(t, preset) }))}
        value={PRESETS.find((preset) => isSame(preset, range)) ?? null}
        onChange={change}
      />
      {(['min', 'max'] as const).map((end) => (
        <Row key={end} gap="md">
          <Text variant="lead" fill>
            {t(`search.filters.${end}`)}
          </Text>
          <Stepper
            name={t(`search.filters.${end}`)}
            value={range[end]}
            {...limits[end]}
            onStep={(step) => change({ ...range, [end]: range[end] + step * STEP })}
          />
        </Row>
      ))}
    </>
  );
}
