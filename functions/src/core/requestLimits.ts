import type { Request } from 'firebase-functions/https';
import type { Endpoint } from '../../../domain/operation';

/** Room for a shrunken label photo, and for a 5 MB spreadsheet in base64. */
const MAX_REQUEST_BYTES: Record<Endpoint, number> = { api: 1_000_000, imports: 8_000_000 };
const MAX_DEPTH = 12;
/** The callable library's decoder gives these keys a meaning. */
const SPECIAL_KEYS = ['@type', '__proto__'];

export const isTooLarge = (endpoint: Endpoint, request: Request): boolean =>
  request.rawBody.length > MAX_REQUEST_BYTES[endpoint];

function isPlain(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return (
    depth < MAX_DEPTH &&
    Object.entries(value).every(([key, inner]) => !SPECIAL_KEYS.includes(key) && isPlain(inner, depth + 1))
  );
}

/** Empties a body that is too large or too deep, so that it is refused like any other that names no operation. */
export function screen(endpoint: Endpoint, request: Request): void {
  if (!request.is('json')) return;
  if (isTooLarge(endpoint, request) || !isPlain(request.body, 0)) request.body = { data: null };
}
