import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { selectSakes } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectMenuSakeIds } from '../../store/menu/sorting';
import { useActiveVisit } from '../../store/visits/ownVisit';
import { Shelf } from './Shelf';
import { useOpenMenu } from './useOpenMenu';

const BOTTLES = 6;

/** The way to the Menu before check-in, after which the hero leads there. */
export function MenuPreview() {
  const { t } = useTranslation();
  const openMenu = useOpenMenu();
  const visit = useActiveVisit();
  const sakes = useAppSelector(selectSakes);
  const sakeIds = useAppSelector((state) => selectMenuSakeIds(state, null, 'rating'), shallowEqual);
  if (visit || sakeIds.length === 0) return null;
  return (
    <Shelf
      title={t('menu.list.title')}
      line={t('menu.preview', { count: sakeIds.length })}
      sakes={sakeIds.slice(0, BOTTLES).flatMap((sakeId) => sakes[sakeId] ?? [])}
      onPress={openMenu}
    />
  );
}
