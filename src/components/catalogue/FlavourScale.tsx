import { FLAVOUR_ENDS } from '../../../domain/catalogue/flavour';
import { useTranslation } from '../../i18n';
import { NumberCircles, Row, Stack, Text } from '../common';

interface Props {
  axis: keyof typeof FLAVOUR_ENDS;
  value: number | null;
  /** What to say while no level is chosen. */
  unset?: string;
  onChange: (level: number | null) => void;
}

export function FlavourScale({ axis, value, unset, onChange }: Props) {
  const { t } = useTranslation();
  const label = t(`catalogue.fields.${axis}`);
  const [low, high] = FLAVOUR_ENDS[axis];
  return (
    <Stack gap="sm">
      <Text aria-hidden>{label}</Text>
      <NumberCircles
        label={label}
        value={value}
        onChange={(level) => onChange(level === value ? null : level)}
      />
      <Row gap="sm" align="flex-start">
        <Text variant="small" color="body">
          {t(`common.flavour.${low}`)}
        </Text>
        <Text variant="caption" align="center" fill>
          {value === null ? (unset ?? t('common.notRecorded')) : t('catalogue.editor.tapToClear')}
        </Text>
        <Text variant="small" color="body">
          {t(`common.flavour.${high}`)}
        </Text>
      </Row>
    </Stack>
  );
}
