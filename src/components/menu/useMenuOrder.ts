import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Style } from '../../../domain/catalogue/vocabulary';
import { putFirst } from '../../../domain/lists';
import { useAppSelector } from '../../store/hooks';
import { selectSoldOutIds } from '../../store/menu/offers';
import { selectMenuSakeIds, type MenuSort } from '../../store/menu/sorting';
import { selectLink } from '../../store/sync/records';

/**
 * The Menu's sakes, sold-out ones last. They sink when the list is opened, rearranged or first brought up to date,
 * and never on a sale, which would move rows under someone's thumb.
 */
export function useMenuOrder(style: Style | null, sort: MenuSort): string[] {
  const sakeIds = useAppSelector((state) => selectMenuSakeIds(state, style, sort), shallowEqual);
  const soldOut = useAppSelector(selectSoldOutIds, shallowEqual);
  const stale = useAppSelector((state) => selectLink(state, 'menu') === 'waiting');
  const occasion = [style, sort, stale, useIsFocused()].join();

  const [seen, setSeen] = useState({ occasion, soldOut });
  if (seen.occasion !== occasion) setSeen({ occasion, soldOut });

  return useMemo(() => {
    const sunk = new Set(seen.soldOut);
    return putFirst(sakeIds, (id) => !sunk.has(id));
  }, [sakeIds, seen.soldOut]);
}
