import { useEffect } from 'react';
import { EmptyState, Loadable, Screen, Spinner, TopBar } from '../components/common';
import { SearchButton } from '../components/search/SearchButton';
import { useOnline } from '../context/online';
import { useTranslation } from '../i18n';
import { selectRole } from '../store/account/session';
import { selectSakeIdsByToken } from '../store/catalogue';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { recordScan } from '../store/journal/scans';
import { selectLink } from '../store/sync/records';
import { useSakeLoading } from '../store/sync/useSakeLoading';
import type { ScreenProps } from '../types/routes';

/** Where a bottle's QR leads when the phone's own camera reads it. It gives way to that sake's detail. */
export default function BottleLinkScreen({ navigation, route }: ScreenProps<'BottleLink'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const isMember = useAppSelector(selectRole) !== null;
  const sakeId = useAppSelector(selectSakeIdsByToken).get(route.params.qrToken);
  // The stored catalogue may be older than the bottle.
  const catchingUp = useAppSelector((state) => selectLink(state, 'catalogue') === 'waiting') && online;

  useEffect(() => {
    if (!sakeId) return;
    if (isMember) dispatch(recordScan(sakeId));
    navigation.replace('SakeDetail', { sakeId });
  }, [sakeId, isMember, dispatch, navigation]);

  return (
    <Screen scroll header={<TopBar />}>
      <Loadable {...useSakeLoading(route.params.qrToken, sakeId !== undefined)}>
        {sakeId || catchingUp ? (
          <Spinner />
        ) : (
          <EmptyState
            pose="sorry"
            title={t('catalogue.scan.unknown.title')}
            hint={t('catalogue.scan.unknown.hint')}
          >
            <SearchButton />
          </EmptyState>
        )}
      </Loadable>
    </Screen>
  );
}
