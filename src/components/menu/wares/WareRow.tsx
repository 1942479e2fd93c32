import { memo } from 'react';
import { namesOf } from '../../../../domain/catalogue/names';
import type { Ware } from '../../../../domain/menu/records';
import { useLocale, useTranslation } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { useShownPrice } from '../../../store/menu/offers';
import { selectWare, selectWaresLeft } from '../../../store/menu/wares';
import { formatYen } from '../../../utils/format';
import { IconButton, PictureRow, Stack, Text, useCramped } from '../../common';
import { useWareWords } from './useWareWords';
import { WaresLeft } from './WaresLeft';
import { WareThumbnail } from './WareThumbnail';

/** A flight, a dish or another drink on the menu. */
export const WareRow = memo(function WareRow({
  wareId,
  onAdd,
}: {
  wareId: string;
  onAdd: (wareId: string) => void;
}) {
  const ware = useAppSelector((state) => selectWare(state, wareId));
  return ware ? <ListedWare ware={ware} onAdd={() => onAdd(wareId)} /> : null;
});

function ListedWare({ ware, onAdd }: { ware: Ware; onAdd: () => void }) {
  const { t } = useTranslation();
  const cramped = useCramped();
  const shown = useShownPrice();
  const { primary, secondary } = namesOf({ ...ware, reading: '' }, useLocale());
  const { size, contents, allergens } = useWareWords(ware);
  const soldOut = useAppSelector((state) => selectWaresLeft(state, ware.id) === 0);
  const color = soldOut ? 'dim' : 'heading';
  const price = (
    <Stack align={cramped ? 'flex-start' : 'flex-end'}>
      <Text variant="strong" color={color}>
        {formatYen(shown(ware.priceJpy))}
      </Text>
      <WaresLeft wareId={ware.id} />
    </Stack>
  );
  return (
    <PictureRow
      picture={<WareThumbnail ware={ware} size={cramped ? 48 : 64} />}
      muted={soldOut}
      onPress={onAdd}
      aside={!cramped && price}
      action={
        <IconButton
          icon="add"
          label={t('menu.list.add', { name: primary })}
          disc={soldOut ? 'rule' : 'accent'}
          disabled={soldOut}
          onPress={onAdd}
        />
      }
    >
      <Text variant="strong" color={color}>
        {primary}
      </Text>
      {secondary ? (
        <Text variant="small" numberOfLines={1}>
          {secondary}
        </Text>
      ) : null}
      {size ? (
        <Text variant="caption" color="lavender">
          {size}
        </Text>
      ) : null}
      {contents ? (
        <Text variant="caption" numberOfLines={3}>
          {contents}
        </Text>
      ) : null}
      {allergens ? <Text variant="caption">{allergens}</Text> : null}
      {cramped && price}
    </PictureRow>
  );
}
