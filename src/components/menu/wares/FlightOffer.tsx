import { useState } from 'react';
import { localised } from '../../../../domain/language';
import { flightFor } from '../../../../domain/menu/wares';
import { WarePicture } from '../../../assets/art/WarePicture';
import { useTranslation } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectMenu, useShownPrice } from '../../../store/menu/offers';
import { formatYen, joinFacts } from '../../../utils/format';
import { LinkCard } from '../../common';
import { AddToCartSheet } from '../../orders/cart/AddToCartSheet';

/** Offers suggested sakes as a flight. Nothing unless the bar has one that pours them. */
export function FlightOffer({ sakeIds }: { sakeIds: readonly string[] }) {
  const { t, locale } = useTranslation();
  const shown = useShownPrice();
  const match = flightFor(useAppSelector(selectMenu), sakeIds);
  // Held, so that a sale which changes the suggestions leaves an open sheet alone.
  const [adding, setAdding] = useState<typeof match>();
  return (
    <>
      {match && (
        <LinkCard
          picture={<WarePicture name="flight" size={56} />}
          title={t(
            match.sakeIds.length === sakeIds.length ? 'menu.flight.offerAll' : 'menu.flight.offerSome',
            { sakes: match.sakeIds.length },
          )}
          line={joinFacts(localised(match.flight, 'name', locale), formatYen(shown(match.flight.priceJpy)))}
          onPress={() => setAdding(match)}
        />
      )}
      {adding && (
        <AddToCartSheet id={adding.flight.id} picked={adding.sakeIds} onClose={() => setAdding(undefined)} />
      )}
    </>
  );
}
