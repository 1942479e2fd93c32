import type { Role, User } from '../account/records';
import { businessDayOf } from '../bar/businessDay';
import type { BarSettings } from '../bar/records';
import { addDays, type Instant, type PlainDate } from '../time';
import type { Till, TillStamp } from './records';

/** The day that money counts on: the business day, or the next one once that has been closed. */
export function tillDayOf({ frozenThrough }: Till, settings: BarSettings, now: Instant): PlainDate {
  const today = businessDayOf(now, settings);
  return frozenThrough !== null && frozenThrough >= today ? addDays(frozenThrough, 1) : today;
}

export const staffNumberOf = ({ signers }: Till, userId: string): number | null =>
  signers.findIndex((signer) => signer.userId === userId) + 1 || null;

/** Gives a newcomer the next number, and notes a new name. Returns the very same till if there is neither. */
export function withSigner(
  till: Till,
  { id, displayName }: Pick<User, 'id' | 'displayName'>,
  now: Instant,
): Till {
  const known = till.signers.find(({ userId }) => userId === id);
  if (known?.names.at(-1)?.name === displayName) return till;
  const signer = { userId: id, names: [...(known?.names ?? []), { since: now, name: displayName }] };
  const signers = known
    ? till.signers.map((other) => (other === known ? signer : other))
    : [...till.signers, signer];
  return { ...till, signers };
}

/** The number stays taken, so that it never comes to mean someone else. */
export const withoutSigner = (till: Till, userId: string): Till => ({
  ...till,
  signers: till.signers.map((signer) => (signer.userId === userId ? { userId: null, names: [] } : signer)),
});

type Signed = Pick<TillStamp, 'at' | 'by'>;

/** Their name at the time. Nothing once the account is deleted. */
export const signerName = ({ signers }: Till, { at, by }: Signed): string | undefined =>
  signers[(by ?? 0) - 1]?.names.filter(({ since }, index) => index === 0 || since <= at).at(-1)?.name;

/** Such as `Haru (#2)`, which reads the same in both languages. */
export function signatureOf(till: Till, stamp: Signed): string {
  if (stamp.by === null) return '';
  const name = signerName(till, stamp);
  return name ? `${name} (#${stamp.by})` : `#${stamp.by}`;
}

/** Staff correct their own entries until the day is closed, and an admin any. */
export const mayCorrect = (entry: TillStamp, role: Role, own: Omit<TillStamp, 'at'>): boolean =>
  role === 'admin' || (entry.by !== null && entry.by === own.by && entry.businessDay === own.businessDay);
