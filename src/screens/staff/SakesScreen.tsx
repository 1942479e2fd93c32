import { useState } from 'react';
import { namesOf } from '../../../domain/catalogue/names';
import type { Sake } from '../../../domain/catalogue/records';
import type { Offer } from '../../../domain/menu/records';
import { SakeList } from '../../components/catalogue/editor/SakeList';
import { TextLink } from '../../components/catalogue/editor/TextLink';
import { useSakeList } from '../../components/catalogue/editor/useSakeList';
import { useExport } from '../../components/catalogue/useExport';
import { SakeFacts } from '../../components/catalogue/SakeFacts';
import { SakeRow } from '../../components/catalogue/SakeRow';
import {
  Button,
  IconButton,
  Loadable,
  OptionSheet,
  Row,
  Screen,
  Tag,
  Text,
  TopBar,
} from '../../components/common';
import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { selectUnreadCount } from '../../store/catalogue';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { useShownPrice } from '../../store/menu/offers';
import type { ScreenProps } from '../../types/routes';
import { formatYen } from '../../utils/format';

type Props = ScreenProps<'Sakes'>;

function MoreActions({ navigation }: Pick<Props, 'navigation'>) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const [open, setOpen] = useState(false);
  const { share, sharing } = useExport('exportCatalogue');
  const actions = [
    { value: 'Import', icon: 'download-outline', label: t('catalogue.sakes.import') },
    { value: 'export', icon: 'share-outline', label: t('catalogue.sakes.export') },
    { value: 'Labels', icon: 'print-outline', label: t('catalogue.labels.print') },
    { value: 'MergeSakes', icon: 'git-merge-outline', label: t('catalogue.merge.title') },
    { value: 'Breweries', icon: 'home-outline', label: t('catalogue.breweries.title') },
  ] as const;

  function act(action: (typeof actions)[number]['value']) {
    if (action !== 'export') return navigation.navigate(action);
    toast(t('catalogue.sakes.exporting'));
    void share();
  }

  const title = t('catalogue.sakes.more');
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={title} disabled={sharing} onPress={() => setOpen(true)} />
      {open && <OptionSheet title={title} options={actions} onChoose={act} onClose={() => setOpen(false)} />}
    </>
  );
}

function SaleFacts({ sake, offer }: { sake: Sake; offer: Offer | undefined }) {
  const { t } = useTranslation();
  const shown = useShownPrice();
  const [smallest] = offer?.items ?? [];
  return (
    <>
      <SakeFacts sake={sake} />
      <Row wrap gap="xs">
        {offer?.onMenu && <Tag label={t('catalogue.filters.onMenu')} color="plum" textColor="lavender" />}
        <Text variant="caption">
          {smallest
            ? t('catalogue.sakes.price', {
                ml: smallest.servingMl,
                price: formatYen(shown(smallest.priceJpy)),
              })
            : t('catalogue.filters.unpriced')}
        </Text>
      </Row>
    </>
  );
}

export default function SakesScreen({ navigation }: Props) {
  const { t, locale } = useTranslation();
  const loading = useFeedLoading('catalogue', 'menu', 'cellar');
  const list = useSakeList(['all', 'onMenu', 'unpriced', 'archived']);
  const unread = useAppSelector(selectUnreadCount);

  const renderSake = ({ item: sake }: { item: Sake }) => (
    <SakeRow
      sake={sake}
      muted={sake.archived}
      detail={<SaleFacts sake={sake} offer={list.offers[sake.id]} />}
      onPress={() => navigation.navigate('SakeEditor', { sakeId: sake.id })}
      action={
        <IconButton
          icon="qr-code-outline"
          size={20}
          color="accentText"
          label={t('catalogue.qr.of', { name: namesOf(sake, locale).primary })}
          onPress={() => navigation.navigate('BottleQr', { sakeId: sake.id })}
        />
      }
    />
  );

  return (
    <Screen
      scroll={list.catalogueIsEmpty}
      header={<TopBar title={t('catalogue.sakes.title')} right={<MoreActions navigation={navigation} />} />}
      footer={
        !list.catalogueIsEmpty && (
          <Button
            icon="add"
            label={t('catalogue.sakes.add')}
            onPress={() => navigation.navigate('SakeEditor')}
          />
        )
      }
    >
      <Loadable {...loading}>
        <SakeList list={list} renderSake={renderSake}>
          {unread > 0 && (
            <TextLink
              label={t('catalogue.sakes.unread', { count: unread })}
              onPress={() => navigation.navigate('Readings')}
            />
          )}
        </SakeList>
      </Loadable>
    </Screen>
  );
}
