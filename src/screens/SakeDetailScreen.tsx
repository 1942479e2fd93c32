import { useEffect, useState } from 'react';
import { namesOf } from '../../domain/catalogue/names';
import type { Sake } from '../../domain/catalogue/records';
import { SignUpToRead } from '../components/account/SignUpToRead';
import { BreweryPanel } from '../components/catalogue/detail/BreweryPanel';
import { FlavourPanel } from '../components/catalogue/detail/FlavourPanel';
import { Overview } from '../components/catalogue/detail/Overview';
import { SakeActions } from '../components/catalogue/detail/SakeActions';
import { TabbedPage } from '../components/catalogue/detail/TabbedPage';
import { EmptyState, Loadable, Screen, TopBar } from '../components/common';
import { SakeReviews } from '../components/community/SakeReviews';
import { WantToTryHeart } from '../components/journal/WantToTryHeart';
import { SearchButton } from '../components/search/SearchButton';
import { endPreview } from '../device/preview';
import { useLocale, useTranslation } from '../i18n';
import { selectRole } from '../store/account/session';
import { selectSake } from '../store/catalogue';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sakeViewed } from '../store/search';
import { useSakeLoading } from '../store/sync/useSakeLoading';
import type { ScreenProps } from '../types/routes';

const TABS = ['flavour', 'brewery', 'reviews'] as const;
type Tab = (typeof TABS)[number];

export default function SakeDetailScreen({ navigation, route }: ScreenProps<'SakeDetail'>) {
  const { t } = useTranslation();
  const sake = useAppSelector((state) => selectSake(state, route.params.sakeId));
  const loading = useSakeLoading(route.params.sakeId, sake !== undefined);
  const isMember = useAppSelector(selectRole) !== null;
  const locale = useLocale();
  const [nameHidden, setNameHidden] = useState(false);
  // Held here, since the page loads afresh when a visitor signs in to read its reviews.
  const [tab, setTab] = useState<Tab>('flavour');
  if (!sake && nameHidden) setNameHidden(false);
  const title = sake && nameHidden ? namesOf(sake, locale).primary : t('catalogue.detail.title');
  return (
    <Screen
      scroll={!sake}
      header={<TopBar title={title} right={sake && isMember && <WantToTryHeart sake={sake} />} />}
      footer={sake && loading.status === 'ready' && <SakeActions sake={sake} />}
    >
      <Loadable {...loading}>
        {sake ? (
          <SakePage
            key={sake.id}
            onScrolled={setNameHidden}
            sake={sake}
            tab={tab}
            onTab={setTab}
            onOpen={(sakeId) => navigation.push('SakeDetail', { sakeId })}
          />
        ) : (
          <EmptyState
            pose="sorry"
            title={t('catalogue.detail.missing.title')}
            hint={t('catalogue.detail.missing.hint')}
          >
            <SearchButton />
          </EmptyState>
        )}
      </Loadable>
    </Screen>
  );
}

interface PageProps {
  sake: Sake;
  tab: Tab;
  onTab: (tab: Tab) => void;
  onScrolled: (pastName: boolean) => void;
  onOpen: (sakeId: string) => void;
}

function SakePage({ sake, tab, onTab, onScrolled, onOpen }: PageProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isMember = useAppSelector(selectRole) !== null;

  useEffect(endPreview, []);
  useEffect(() => {
    dispatch(sakeViewed(sake.id));
  }, [dispatch, sake.id]);

  return (
    <TabbedPage
      top={<Overview sake={sake} />}
      tabs={TABS.map((value) => ({ value, label: t(`catalogue.detail.tabs.${value}`) }))}
      value={tab}
      onChange={onTab}
      onScrolled={onScrolled}
    >
      {tab === 'flavour' && <FlavourPanel sake={sake} />}
      {tab === 'brewery' && <BreweryPanel sake={sake} onOpen={onOpen} />}
      {tab === 'reviews' && (isMember ? <SakeReviews sakeId={sake.id} /> : <SignUpToRead />)}
    </TabbedPage>
  );
}
