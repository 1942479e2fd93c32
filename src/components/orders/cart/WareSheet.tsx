import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { FLIGHT_PICKS, type Flight, type Ware } from '../../../../domain/menu/records';
import { pickableIds } from '../../../../domain/menu/wares';
import { useTranslation } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectMenu, useShownPrice } from '../../../store/menu/offers';
import { selectWaresLeft } from '../../../store/menu/wares';
import { formatYen, joinFacts } from '../../../utils/format';
import { Button, Callout, NumberCircles, Row, Sheet, Stack, Text } from '../../common';
import { PourList } from '../../menu/wares/PourList';
import { SakeChecklist } from '../../menu/wares/SakeChecklist';
import { useWareWords } from '../../menu/wares/useWareWords';
import { WareThumbnail } from '../../menu/wares/WareThumbnail';
import { BasketButtons, Choice, type Basket } from './choosing';

interface Props extends Basket {
  onClose: () => void;
}

/** For a ware that leaves only the quantity to choose. */
export function WareSheet({ ware, onClose, ...basket }: Props & { ware: Ware }) {
  const { t } = useTranslation();
  const shown = useShownPrice();
  const { name, description, size, allergens } = useWareWords(ware);
  const left = useAppSelector((state) => selectWaresLeft(state, ware.id));
  const [qty, setQty] = useState(1);
  const sakeIds = ware.kind === 'flight' ? ware.sakeIds : [];
  const wanted = { menuItemId: ware.id, sakeIds, qty, temperature: null };
  return (
    <Sheet title={name} onClose={onClose} footer={<BasketButtons wanted={wanted} {...basket} />}>
      <Row gap="lg">
        <WareThumbnail ware={ware} size={88} />
        <Stack fill gap="xxs">
          <Text variant="title">{formatYen(shown(ware.priceJpy))}</Text>
          <Text variant="small">{joinFacts(size, t('common.taxIncluded'))}</Text>
        </Stack>
      </Row>
      {description ? <Text color="heading">{description}</Text> : null}
      {allergens ? <Callout text={allergens} /> : null}
      {ware.kind === 'flight' && <PourList flight={ware} />}
      <Choice label={t('menu.wares.quantity')}>
        <NumberCircles label={t('menu.wares.quantity')} value={qty} onChange={setQty} />
        {left > 0 && qty > left && <Callout tone="warning" text={t('menu.wares.fewLeft', { count: left })} />}
      </Choice>
    </Sheet>
  );
}

/** For a flight whose sakes the guest picks, starting from those `picked` for them. */
export function PickSheet({
  flight,
  picked = [],
  onClose,
  ...basket
}: Props & { flight: Flight; picked?: string[] }) {
  const { t } = useTranslation();
  const shown = useShownPrice();
  const { name, description, size } = useWareWords(flight);
  const offeredIds = useAppSelector((state) => pickableIds(selectMenu(state), flight), shallowEqual);
  const [sakeIds, setSakeIds] = useState(picked);
  const missing = FLIGHT_PICKS - sakeIds.length;
  const footer =
    missing > 0 && offeredIds.length >= FLIGHT_PICKS ? (
      <Button disabled label={t('menu.flight.pickMore', { missing })} />
    ) : (
      <BasketButtons wanted={{ menuItemId: flight.id, sakeIds, qty: 1, temperature: null }} {...basket} />
    );
  const terms = joinFacts(size, `${formatYen(shown(flight.priceJpy))} ${t('common.taxIncluded')}`);
  return (
    <Sheet tall title={name} onClose={onClose} footer={footer}>
      <SakeChecklist
        lead={`${terms}\n${description || t('menu.flight.pickLead')}`}
        value={sakeIds}
        most={FLIGHT_PICKS}
        offeredIds={offeredIds}
        onChange={setSakeIds}
      />
    </Sheet>
  );
}
