import { namesOf } from '../../../../domain/catalogue/names';
import { localised } from '../../../../domain/language';
import type { MenuChoice } from '../../../../domain/menu/portions';
import { useLocale, useTranslation } from '../../../i18n';
import { selectSakes } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { selectWare } from '../../../store/menu/wares';
import { joinSakeNames } from '../../../utils/orderText';

export function useSakeNames(sakeIds: readonly string[]): string {
  const locale = useLocale();
  const sakes = useAppSelector(selectSakes);
  return joinSakeNames(
    sakeIds.flatMap((sakeId) => sakes[sakeId] ?? []).map((sake) => namesOf(sake, locale).primary),
  );
}

/** What a line that is not yet ordered is called, and for a flight, what is in it. */
export function useLineName({ menuItemId, sakeIds }: MenuChoice): { name: string; contents: string } {
  const { t, locale } = useTranslation();
  const ware = useAppSelector((state) => selectWare(state, menuItemId));
  const poured = useSakeNames(sakeIds);
  if (ware) return { name: localised(ware, 'name', locale), contents: poured };
  return { name: poured || t('orders.cart.withdrawn'), contents: '' };
}
