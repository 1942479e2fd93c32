import { toHalfWidth } from '../../text';
import { plain, tidy, unescaped } from '../sheet/words';

/** Two names are the same whatever their spacing, width or case. */
export const nameKey = (name = ''): string => plain(name).replaceAll(' ', '');

/** A value as a sheet would give it back, so that tidying alone never counts as a change. */
export function asWritten(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(String).sort().join();
  return typeof value === 'string' ? unescaped(tidy(toHalfWidth(value))) : value;
}
