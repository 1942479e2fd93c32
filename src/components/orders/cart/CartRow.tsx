import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { namesOf } from '../../../../domain/catalogue/names';
import { isInStock } from '../../../../domain/menu/servings';
import { MAX_QTY } from '../../../../domain/orders/records';
import { withTax } from '../../../../domain/orders/totals';
import { useLocale } from '../../../i18n';
import { selectSake } from '../../../store/catalogue';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { quantityChanged, temperatureChanged } from '../../../store/orders/cart';
import type { CheckedLine } from '../../../store/orders/checkout';
import { formatYen, joinFacts } from '../../../utils/format';
import { plainTemperature, temperatureName } from '../../../utils/orderText';
import { SakeThumbnail } from '../../catalogue/SakePicture';
import { Callout, IconButton, OptionSheet, Pill, Row, Rule, Stack, Stepper, Text } from '../../common';

function warningsAbout({ line, current, item, short }: CheckedLine, t: TFunction): string[] {
  if (!item) return [t('orders.serving.offMenu')];
  if (!isInStock(item)) return [t('common.soldOut')];
  const [before, after] = [line, current].map(({ unitPriceJpy }) => formatYen(withTax(unitPriceJpy)));
  return [
    short && t('orders.serving.fewLeft', { count: item.stockServings }),
    current.servingMl !== line.servingMl && t('orders.cart.sizeChanged', { ml: current.servingMl }),
    before !== after && t('orders.cart.priceChanged', { before, after }),
  ].filter((warning) => warning !== false);
}

export function CartRow({ checked, placing }: { checked: CheckedLine; placing: boolean }) {
  const { line, current } = checked;
  const { t } = useTranslation();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const sake = useAppSelector((state) => selectSake(state, line.sakeId));
  const [choosing, setChoosing] = useState(false);
  if (!sake) return null;

  const temperatures = sake.temperatures.map((value) => ({
    value,
    label: joinFacts(temperatureName(value, locale), plainTemperature(value, t)),
  }));
  const setQuantity = (qty: number) => dispatch(quantityChanged({ line, qty }));
  const name = namesOf(sake, locale).primary;
  const temperature = current.temperature
    ? temperatureName(current.temperature, locale)
    : t('orders.serving.barsChoice');
  return (
    <Stack gap="md">
      <Row gap="md">
        <SakeThumbnail sake={sake} size={56} />
        <Stack fill gap="xxs">
          <Text variant="strong">{name}</Text>
          <Text variant="small">
            {joinFacts(
              t('common.ml', { ml: current.servingMl }),
              `${formatYen(current.unitPriceJpy)} ${t('orders.cart.beforeTax')}`,
            )}
          </Text>
        </Stack>
        <Text variant="strong">{formatYen(current.unitPriceJpy * current.qty)}</Text>
      </Row>
      <Row gap="xs" align="flex-start">
        <Row fill wrap gap="sm">
          <Stepper
            name={name}
            value={current.qty}
            min={1}
            max={MAX_QTY}
            disabled={placing}
            onStep={(step) => setQuantity(current.qty + step)}
          />
          {(current.temperature !== null || sake.temperatures.length > 0) && (
            <Pill
              label={temperature}
              aria-label={t('orders.cart.changeTemperature', { name, temperature })}
              trailingIcon="chevron-down"
              disabled={placing}
              onPress={() => setChoosing(true)}
            />
          )}
        </Row>
        <IconButton
          icon="trash-outline"
          size={20}
          color="dim"
          label={t('orders.cart.remove', { name })}
          disabled={placing}
          onPress={() => setQuantity(0)}
        />
      </Row>
      {/* While the order is on its way, the stock that it takes is no cause for a warning. */}
      {!placing && warningsAbout(checked, t).map((text) => <Callout key={text} tone="warning" text={text} />)}
      {choosing && (
        <OptionSheet
          title={t('orders.serving.temperature')}
          options={[...temperatures, { value: null, label: t('orders.serving.barsChoice') }]}
          value={line.temperature}
          onChoose={(to) => dispatch(temperatureChanged({ line, to }))}
          onClose={() => setChoosing(false)}
        />
      )}
      <Rule />
    </Stack>
  );
}
