import { useEffect, useEffectEvent } from 'react';
import { MINUTE } from '../../domain/time';
import { Loadable, Screen, Spinner, TopBar } from '../components/common';
import { useOpenMenu } from '../components/menu/useOpenMenu';
import { selectRole } from '../store/account/session';
import { useAppDispatch, useAppSelector, useFeedLoading, useNow } from '../store/hooks';
import { useActiveVisit } from '../store/visits/ownVisit';
import { seatCardScanned } from '../store/visits/seatCard';
import type { ScreenProps } from '../types/routes';

/** Where a seat card's QR leads. It gives way to the Menu, or asks a guest who sits elsewhere whether they have moved. */
export default function SeatCardScreen({ navigation, route }: ScreenProps<'SeatCard'>) {
  const dispatch = useAppDispatch();
  const openMenu = useOpenMenu();
  const now = useNow(MINUTE);
  const visit = useActiveVisit();
  const loading = useFeedLoading(useAppSelector(selectRole) ? 'visit' : 'settings');
  const seat = route.params?.seat;

  const leave = useEffectEvent(() => {
    openMenu();
    if (!seat) return;
    if (!visit) dispatch(seatCardScanned({ seat, scannedAt: now }));
    else if (visit.seat !== seat) navigation.navigate('ChooseSeat', { seat });
  });
  useEffect(() => {
    if (loading.status === 'ready') leave();
  }, [loading.status]);

  return (
    <Screen scroll header={<TopBar />}>
      <Loadable {...loading}>
        <Spinner />
      </Loadable>
    </Screen>
  );
}
