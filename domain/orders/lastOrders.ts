import { businessDayOf, closingsAround } from '../bar/businessDay';
import type { BarSettings } from '../bar/records';
import type { Menu } from '../menu/records';
import { MINUTE, type Instant } from '../time';

const WARNING = 15 * MINUTE;

/** It goes by the business day and not by the visit, so checking in again after closing reopens nothing. */
function lastOrdersAt(settings: BarSettings, now: Instant): Instant {
  const today = businessDayOf(now, settings);
  // Closing at the very cut-off still belongs to the day that it ends.
  const closings = closingsAround(now, settings).filter((at) => businessDayOf(at - 1, settings) === today);
  if (settings.lastOrdersMinutes === 0 || closings.length === 0) return Infinity;
  return Math.max(...closings) - settings.lastOrdersMinutes * MINUTE;
}

/** The time of last orders, while it is near enough to tell the guests. */
export function lastOrdersAhead(settings: BarSettings, now: Instant): Instant | null {
  const at = lastOrdersAt(settings, now);
  return at - WARNING <= now && now < at ? at : null;
}

/** Why guests cannot order just now. */
export function orderingStop(
  { orderingPaused }: Pick<Menu, 'orderingPaused'>,
  settings: BarSettings,
  now: Instant,
): 'past_last_orders' | 'ordering_paused' | null {
  if (now >= lastOrdersAt(settings, now)) return 'past_last_orders';
  return orderingPaused ? 'ordering_paused' : null;
}
