import type { TFunction } from 'i18next';
import type { Locale } from '../../../domain/language';
import type { Order } from '../../../domain/orders/records';
import { HOUR, japanTime, type Instant } from '../../../domain/time';
import type { PasscodeWindow } from '../../../domain/visits/passcodeWindow';
import { formatDateTime } from '../../utils/format';

type Customer = Pick<Order, 'seat' | 'guestName' | 'walkIn'>;

export const guestLabel = ({ guestName, walkIn }: Customer, t: TFunction): string =>
  guestName ?? t(walkIn ? 'visits.walkInGuest' : 'visits.deletedGuest');

/** What staff look for first: the seat, or where there is none, the guest. */
export const placeLabel = (customer: Customer, t: TFunction): string =>
  customer.seat ?? guestLabel(customer, t);

/** The time alone, unless it is too long ago to have been tonight. */
export const whenLabel = (instant: Instant, now: Instant, locale: Locale): string =>
  now - instant < 12 * HOUR ? japanTime(instant) : formatDateTime(instant, locale);

export const windowLabel = ({ validFrom, validTo }: PasscodeWindow, t: TFunction, locale: Locale): string =>
  t('visits.passcode.window', {
    from: formatDateTime(validFrom, locale),
    to: formatDateTime(validTo, locale),
  });
