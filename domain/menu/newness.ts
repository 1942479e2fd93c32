import { businessDayOf } from '../bar/businessDay';
import type { BarSettings } from '../bar/records';
import { DAY, japanInstant, type Instant } from '../time';
import type { Menu, Offer } from './records';

const NEW_FOR = 7 * DAY;

/** Notes when an offer first goes on the menu. Switching it off and on again makes no news. */
export const dated = (offer: Offer, now: Instant): Offer =>
  offer.onMenu && offer.listedAt === null ? { ...offer, listedAt: now } : offer;

/** Whether a sake came this week, unless most did, as in a bar's first week. */
export function isNewOn({ offers }: Pick<Menu, 'offers'>, sakeId: string, now: Instant): boolean {
  const isRecent = (offer: Offer | undefined) => now - (offer?.listedAt ?? 0) < NEW_FOR;
  if (!isRecent(offers[sakeId])) return false;
  const all = Object.values(offers);
  return all.filter(isRecent).length <= all.length / 2;
}

/** In business days, so that a bottle opened at 23:00 is still tonight's at 01:00. */
export function daysOpen({ openedAt }: Offer, settings: BarSettings, now: Instant): number | null {
  const dayOf = (instant: Instant) => japanInstant(businessDayOf(instant, settings));
  return openedAt === null ? null : Math.max(0, (dayOf(now) - dayOf(openedAt)) / DAY);
}
