import type { Offer } from '../../../domain/menu/records';
import { usualItem } from '../../../domain/menu/servings';
import { useTranslation } from '../../i18n';
import { formatNumber } from '../../utils/format';
import { Button, Row, Stack, Stepper, Text } from '../common';

const BOTTLES_ML = [720, 1800];

interface Props {
  /** The sake's, for screen readers. */
  name: string;
  offer: Offer;
  disabled: boolean;
  /** With no `menuItemId`, `delta` is in millilitres. */
  onAdjust: (menuItemId: string | null, delta: number) => void;
}

export function StockCounter(props: Props) {
  const { stockMl } = props.offer;
  return stockMl === null ? <Servings {...props} /> : <OpenBottle {...props} stockMl={stockMl} />;
}

function Servings({ name, offer, disabled, onAdjust }: Props) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm">
      {offer.items.map(({ id, servingMl, stockServings }) => {
        const size = t('common.ml', { ml: servingMl });
        return (
          <Stack key={id} align="center" gap="xxs">
            <Text variant="caption" color={stockServings === 0 ? 'dangerText' : 'dim'}>
              {size}
            </Text>
            <Stepper
              name={`${name} ${size}`}
              value={stockServings}
              disabled={disabled}
              onStep={(step) => onAdjust(id, step)}
            />
          </Stack>
        );
      })}
    </Row>
  );
}

/** Takes off a spilt or tasted glass, or adds a new bottle. */
function OpenBottle({ name, offer, stockMl, disabled, onAdjust }: Props & { stockMl: number }) {
  const { t } = useTranslation();
  const glassMl = usualItem(offer.items)?.servingMl ?? 0;
  const yields = offer.items.map(
    (item) => `${t('common.ml', { ml: item.servingMl })} × ${item.stockServings}`,
  );
  return (
    <Stack gap="xs">
      <Row wrap gap="sm" align="baseline">
        <Text variant="strong" aria-live="polite">
          {t('common.ml', { ml: formatNumber(stockMl) })}
        </Text>
        <Text variant="caption">{yields.join(' / ')}</Text>
      </Row>
      <Row wrap gap="sm">
        {[-glassMl, ...BOTTLES_ML].map((delta) => {
          const label = t('common.ml', { ml: `${delta < 0 ? '−' : '+'}${formatNumber(Math.abs(delta))}` });
          return (
            <Button
              key={delta}
              repeatable
              kind="secondary"
              size="small"
              label={label}
              aria-label={`${name} ${label}`}
              disabled={disabled || stockMl + delta < 0}
              onPress={() => onAdjust(null, delta)}
            />
          );
        })}
      </Row>
    </Stack>
  );
}
