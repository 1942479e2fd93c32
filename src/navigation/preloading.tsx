import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { selectRole } from '../store/account/session';
import { useAppSelector } from '../store/hooks';
import { selectLink } from '../store/sync/records';
import type { TabRoutes } from '../types/routes';
import { useChunk } from './awaited';
import { MEMBER } from './chunks';

/** Readies what is most often opened next, once someone has the first tab before them and it is up to date. */
export function Preloading() {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const isMember = useAppSelector(selectRole) !== null;
  const upToDate = useAppSelector((state) => selectLink(state, 'menu') !== 'waiting');
  const [due, setDue] = useState(false);
  if (useIsFocused() && upToDate && !due) setDue(true);

  useChunk(MEMBER, due);
  useEffect(() => {
    if (due) navigation.preload('Menu');
    if (due && isMember) navigation.preload('Search');
  }, [due, isMember, navigation]);
  return null;
}

/** A preloaded tab is drawn in the background, where it holds up no touch. */
export function PreloadableTab({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  return (useDeferredValue(true, focused) || focused) && children;
}
