import { itemsIn, toHalfWidth } from '../text';

/** Either end may carry the words around its number: `T1-4`, `T1-T4`, `1番〜4番`. */
const RUN = /^(.*\D)?(\d{1,3})(\D*?) ?[-−–ー~〜] ?\1?(\d{1,3})(\D*)$/;

/** Spells out a run such as `Counter 1-8`. Anything else is one seat's name. */
function seatsFrom(typed: string): string[] {
  const text = toHalfWidth(typed);
  const [, prefix = '', first = '', between = '', last = '', suffix = ''] = RUN.exec(text) ?? [];
  const length = Number(last) - Number(first) + 1;
  if (length < 2 || (between && between !== suffix)) return [text];
  return Array.from(
    { length },
    (_, step) => prefix + String(Number(first) + step).padStart(first.length, '0') + suffix,
  );
}

export const withSeats = (seats: readonly string[], typed: string): string[] => [
  ...new Set([...seats, ...itemsIn(typed).flatMap(seatsFrom)]),
];
