import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loadable, Screen, Spinner, TopBar } from '../components/common';
import { useOnline } from '../context/online';
import { selectLink } from '../store/feeds/selectors';
import { useAppDispatch, useAppSelector, useFeedLoading } from '../store/hooks';
import { recordScan, selectSakeIdsByToken } from '../store/scans';
import type { ScreenProps } from '../types/routes';
import { SearchButton } from './parts/search/SearchButton';

/** Where a bottle's QR leads when the phone's own camera reads it. It gives way to that sake's detail. */
export default function BottleLinkScreen({ navigation, route }: ScreenProps<'BottleLink'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const sakeId = useAppSelector(selectSakeIdsByToken).get(route.params.qrToken);
  // The stored catalogue may be older than the bottle.
  const catchingUp = useAppSelector((state) => selectLink(state, 'catalogue') === 'waiting') && online;

  useEffect(() => {
    if (!sakeId) return;
    dispatch(recordScan(sakeId));
    navigation.replace('SakeDetail', { sakeId });
  }, [sakeId, dispatch, navigation]);

  return (
    <Screen scroll header={<TopBar />}>
      <Loadable {...useFeedLoading('catalogue')}>
        {sakeId || catchingUp ? (
          <Spinner />
        ) : (
          <EmptyState
            pose="sorry"
            title={t('discover.scan.unknown.title')}
            hint={t('discover.scan.unknown.hint')}
          >
            <SearchButton />
          </EmptyState>
        )}
      </Loadable>
    </Screen>
  );
}
