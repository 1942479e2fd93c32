import { toHalfWidth } from '../text';

/** Spells out a run such as `Counter 1-8`. Anything else is one seat's name, and blank is none. */
function seatsFrom(typed: string): string[] {
  const text = toHalfWidth(typed);
  const [, prefix = '', first = '', last = '', suffix = ''] =
    /^(\D*)(\d{1,3}) ?[-−–ー~〜] ?(\d{1,3})(\D*)$/.exec(text) ?? [];
  const length = Number(last) - Number(first) + 1;
  if (length < 2) return text ? [text] : [];
  return Array.from(
    { length },
    (_, step) => prefix + String(Number(first) + step).padStart(first.length, '0') + suffix,
  );
}

export const withSeats = (seats: readonly string[], typed: string): string[] => [
  ...new Set([...seats, ...seatsFrom(typed)]),
];
