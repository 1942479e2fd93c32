import { localised } from '../../../../domain/language';
import { FLIGHT_PICKS, type Ware } from '../../../../domain/menu/records';
import { useTranslation } from '../../../i18n';
import { portionSize } from '../../../utils/orderText';
import { useLineName } from '../../orders/cart/useLineName';

/** What guests are told of a ware. Whatever does not apply to it is empty. */
export function useWareWords(ware: Ware) {
  const { t, locale } = useTranslation();
  const flight = ware.kind === 'flight' ? ware : undefined;
  const allergens = ware.kind === 'item' ? localised(ware, 'allergens', locale) : '';
  return {
    ...useLineName({ menuItemId: ware.id, sakeIds: flight?.sakeIds ?? [] }),
    description: localised(ware, 'description', locale),
    size: flight ? portionSize(flight.sakeIds.length || FLIGHT_PICKS, flight.pourMl, t) : '',
    allergens: allergens && t('menu.wares.allergens', { allergens }),
  };
}
