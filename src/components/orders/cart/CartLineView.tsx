import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { namesOf } from '../../../../domain/catalogue/names';
import type { Sake } from '../../../../domain/catalogue/records';
import { MAX_QTY, type OrderLine } from '../../../../domain/orders/records';
import { useLocale } from '../../../i18n';
import { formatYen, joinFacts } from '../../../utils/format';
import { temperatureName } from '../../../utils/orderText';
import { SakeThumbnail } from '../../catalogue/SakePicture';
import { IconButton, Pill, Row, Rule, Stack, Stepper, Text } from '../../common';

interface Props {
  sake: Sake;
  line: Pick<OrderLine, 'servingMl' | 'unitPriceJpy' | 'qty' | 'temperature'>;
  disabled: boolean;
  /** Zero removes the line. */
  onQuantity: (qty: number) => void;
  onTemperature: () => void;
  /** Warnings about this line. */
  children: ReactNode;
}

export function CartLineView({ sake, line, disabled, onQuantity, onTemperature, children }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const name = namesOf(sake, locale).primary;
  const temperature = line.temperature
    ? temperatureName(line.temperature, locale)
    : t('orders.serving.barsChoice');
  return (
    <Stack gap="md">
      <Row gap="md">
        <SakeThumbnail sake={sake} size={56} />
        <Stack fill gap="xxs">
          <Text variant="strong">{name}</Text>
          <Text variant="small">
            {joinFacts(
              t('common.ml', { ml: line.servingMl }),
              `${formatYen(line.unitPriceJpy)} ${t('orders.cart.beforeTax')}`,
            )}
          </Text>
        </Stack>
        <Text variant="strong">{formatYen(line.unitPriceJpy * line.qty)}</Text>
      </Row>
      <Row gap="xs" align="flex-start">
        <Row fill wrap gap="sm">
          <Stepper
            name={name}
            value={line.qty}
            min={1}
            max={MAX_QTY}
            disabled={disabled}
            onStep={(step) => onQuantity(line.qty + step)}
          />
          {(line.temperature !== null || sake.temperatures.length > 0) && (
            <Pill
              label={temperature}
              aria-label={t('orders.cart.changeTemperature', { name, temperature })}
              trailingIcon="chevron-down"
              disabled={disabled}
              onPress={onTemperature}
            />
          )}
        </Row>
        <IconButton
          icon="trash-outline"
          size={20}
          color="dim"
          label={t('orders.cart.remove', { name })}
          disabled={disabled}
          onPress={() => onQuantity(0)}
        />
      </Row>
      {children}
      <Rule />
    </Stack>
  );
}
