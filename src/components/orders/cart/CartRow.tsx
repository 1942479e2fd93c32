import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isInStock } from '../../../../domain/menu/servings';
import { withTax } from '../../../../domain/orders/totals';
import { useLocale } from '../../../i18n';
import { selectSake } from '../../../store/catalogue';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { quantityChanged, temperatureChanged } from '../../../store/orders/cart';
import type { CheckedLine } from '../../../store/orders/checkout';
import { formatYen, joinFacts } from '../../../utils/format';
import { plainTemperature, temperatureName } from '../../../utils/orderText';
import { Callout, OptionSheet } from '../../common';
import { CartLineView } from './CartLineView';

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
  return (
    <CartLineView
      sake={sake}
      line={current}
      disabled={placing}
      onQuantity={(qty) => dispatch(quantityChanged({ line, qty }))}
      onTemperature={() => setChoosing(true)}
    >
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
    </CartLineView>
  );
}
