import type { TFunction } from 'i18next';
import { useState } from 'react';
import { glassOf } from '../../../../domain/menu/portions';
import { MAX_QTY } from '../../../../domain/orders/records';
import { shownPrice } from '../../../../domain/orders/totals';
import { useTranslation } from '../../../i18n';
import { selectSakeAsServed } from '../../../store/catalogue';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { quantityChanged, temperatureChanged } from '../../../store/orders/cart';
import type { CheckedLine } from '../../../store/orders/checkout';
import { formatYen, joinFacts } from '../../../utils/format';
import { plainTemperature, portionSize, temperatureName } from '../../../utils/orderText';
import { Callout, IconButton, OptionSheet, Pill, Row, Rule, Stack, Stepper, Text } from '../../common';
import { LinePicture } from '../LinePicture';
import { useLineName } from './useLineName';

function warningsAbout({ line, current, left, short }: CheckedLine, t: TFunction): string[] {
  if (left === null) return [t('orders.serving.offMenu')];
  if (left === 0) return [t('common.soldOut')];
  const [before, after] = [line, current].map((priced) => formatYen(shownPrice(priced.unitPriceJpy, priced)));
  return [
    short && t(glassOf(line) ? 'orders.serving.fewLeft' : 'menu.wares.fewLeft', { count: left }),
    current.servingMl !== line.servingMl && t('orders.cart.sizeChanged', { ml: current.servingMl }),
    before !== after && t('orders.cart.priceChanged', { before, after }),
  ].filter((warning) => warning !== false);
}

export function CartRow({ checked, placing }: { checked: CheckedLine; placing: boolean }) {
  const { line, current } = checked;
  const { t, locale } = useTranslation();
  const dispatch = useAppDispatch();
  const sakeId = glassOf(line);
  const { name, contents } = useLineName(line);
  const offered = useAppSelector((state) => selectSakeAsServed(state, sakeId ?? ''))?.temperatures ?? [];
  const [choosing, setChoosing] = useState(false);

  const temperatures = offered.map((value) => ({
    value,
    label: joinFacts(temperatureName(value, locale), plainTemperature(value, t)),
  }));
  const setQuantity = (qty: number) => dispatch(quantityChanged({ line, qty }));
  const temperature = current.temperature
    ? temperatureName(current.temperature, locale)
    : t('orders.serving.barsChoice');
  return (
    <Stack gap="md">
      <Row gap="md">
        <LinePicture menuItemId={line.menuItemId} sakeId={sakeId} size={56} />
        <Stack fill gap="xxs">
          <Text variant="strong">{name}</Text>
          {contents ? <Text variant="small">{contents}</Text> : null}
          <Text variant="small">
            {joinFacts(
              portionSize(line.sakeIds.length, current.servingMl, t),
              `${formatYen(current.unitPriceJpy)} ${t(current.pricesIncludeTax ? 'common.taxIncluded' : 'orders.cart.beforeTax')}`,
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
          {(current.temperature !== null || offered.length > 0) && (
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
