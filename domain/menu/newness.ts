import { DAY, type Instant } from '../time';
import type { Menu, Offer } from './records';

const NEW_FOR = 7 * DAY;

/** Notes when an offer first goes on the menu. Switching it off and on again makes no news. */
export const dated = (offer: Offer, now: Instant): Offer =>
  offer.onMenu && offer.listedAt === null ? { ...offer, listedAt: now } : offer;

/** The sakes that came this week, unless most did, as in a bar's first week. */
export function newSakeIdsOn({ offers }: Pick<Menu, 'offers'>, now: Instant): string[] {
  const all = Object.values(offers);
  const recent = all.filter(({ listedAt }) => listedAt !== null && now - listedAt < NEW_FOR);
  return recent.length > all.length / 2 ? [] : recent.map(({ sakeId }) => sakeId);
}
