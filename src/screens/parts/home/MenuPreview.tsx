import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Shelf } from '../../../components/home/Shelf';
import { selectSakes } from '../../../store/bar';
import { useAppSelector } from '../../../store/hooks';
import { selectMenuSakeIds } from '../../../store/menu';
import { useActiveVisit } from '../../../store/visit';
import { useOpenMenu } from '../ordering/useOpenMenu';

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
      title={t('ordering.menu.title')}
      line={t('home.menuPreview', { count: sakeIds.length })}
      sakes={sakeIds.slice(0, BOTTLES).flatMap((sakeId) => sakes[sakeId] ?? [])}
      onPress={openMenu}
    />
  );
}
