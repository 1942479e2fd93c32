import { useState } from 'react';
import { namesOf } from '../../../../domain/catalogue/names';
import type { Sake } from '../../../../domain/catalogue/records';
import { mergedOffer } from '../../../../domain/menu/merge';
import { emptyOffer } from '../../../../domain/menu/offers';
import { isInStock } from '../../../../domain/menu/servings';
import { useDialogs } from '../../../context/dialogs';
import { useOnline } from '../../../context/online';
import { useTranslation } from '../../../i18n';
import { selectBreweries } from '../../../store/catalogue';
import { useAppSelector, useOperation } from '../../../store/hooks';
import { selectAllOffers } from '../../../store/menu/offers';
import { formatNumber, joinFacts } from '../../../utils/format';
import { Button, Chip, FormSheet, Stack, Text } from '../../common';
import { sakeFacts } from '../SakeFacts';

interface Props {
  pair: [Sake, Sake];
  onMerged: () => void;
  onClose: () => void;
}

export function MergeSheet({ pair, onMerged, onClose }: Props) {
  const { t, locale } = useTranslation();
  const online = useOnline();
  const { toast } = useDialogs();
  const breweries = useAppSelector(selectBreweries);
  const offers = useAppSelector(selectAllOffers);
  const { run, busy, refusal } = useOperation('mergeSakes');
  const [[kept, duplicate], setOrder] = useState(pair);
  const [stockAnswer, setStockAnswer] = useState<boolean | null>(null);

  const offerOf = ({ id }: Sake) => offers[id] ?? emptyOffer(id);
  const asksStock = offerOf(kept).items.length > 0 && offerOf(duplicate).items.some(isInStock);
  const addsStock = asksStock ? stockAnswer : false;

  function stockIf(adds: boolean): string {
    const { stockMl, items } = mergedOffer(offerOf(kept), offerOf(duplicate), adds);
    if (stockMl !== null) return t('common.ml', { ml: formatNumber(stockMl) });
    return joinFacts(
      ...items.map((item) => `${t('common.ml', { ml: item.servingMl })} × ${item.stockServings}`),
    );
  }

  async function merge() {
    if (addsStock === null || !(await run({ keptId: kept.id, duplicateId: duplicate.id, addsStock })).ok)
      return;
    onMerged();
    toast(t('catalogue.merge.done', { name: namesOf(kept, locale).primary }));
  }

  return (
    <FormSheet
      title={t('catalogue.merge.title')}
      action={
        <Button
          label={t('catalogue.merge.confirm')}
          busy={busy}
          disabled={!online || addsStock === null}
          onPress={merge}
        />
      }
      refusal={refusal}
      onClose={onClose}
    >
      <Text>{t('catalogue.merge.consequence')}</Text>
      <Stack role="radiogroup" aria-label={t('catalogue.merge.which')} gap="sm">
        <Text variant="strong">{t('catalogue.merge.which')}</Text>
        {pair.map((sake) => (
          <Chip
            key={sake.id}
            label={namesOf(sake, locale).primary}
            detail={sakeFacts(sake, breweries[sake.breweryId], locale)}
            selected={sake.id === kept.id}
            onPress={() => sake.id === duplicate.id && setOrder([duplicate, kept])}
          />
        ))}
      </Stack>
      {asksStock && (
        <Stack role="radiogroup" aria-label={t('catalogue.merge.stock')} gap="sm">
          <Text variant="strong">{t('catalogue.merge.stock')}</Text>
          {[false, true].map((adds) => (
            <Chip
              key={String(adds)}
              label={t(adds ? 'catalogue.merge.addStock' : 'catalogue.merge.sameStock')}
              detail={stockIf(adds)}
              selected={stockAnswer === adds}
              onPress={() => setStockAnswer(adds)}
            />
          ))}
        </Stack>
      )}
    </FormSheet>
  );
}
