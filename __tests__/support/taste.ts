import { draftOffer, draftSake } from '../../dev/harness/sakes';
import { sakeFrom } from '../../domain/catalogue/drafts';
import type { Sake } from '../../domain/catalogue/records';
import { byId } from '../../domain/lists';
import { EMPTY_MENU, type Offer } from '../../domain/menu/records';
import { suggest, type Wish } from '../../domain/taste/suggest';

export function sakeWith(fields: Partial<Sake>): Sake {
  const draft = draftSake({ breweryId: 'brewery', designation: null, ...fields });
  return sakeFrom(draft, 'pack');
}

export const suggestFrom = (
  sakes: Sake[],
  wish: Wish,
  offers: Offer[] = sakes.map(({ id }) => draftOffer(id)),
) =>
  suggest(
    { ...EMPTY_MENU, offers: Object.fromEntries(offers.map((offer) => [offer.sakeId, offer])) },
    byId(sakes),
    wish,
  );
