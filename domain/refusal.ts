import type { AccountRefusal } from './account/operations';
import type { BarRefusal } from './bar/operations';
import type { CatalogueRefusal } from './catalogue/operations';
import type { CommunityRefusal } from './community/operations';
import type { JournalRefusal } from './journal/operations';
import type { MenuRefusal } from './menu/operations';
import type { NoticeRefusal } from './notices/operations';
import type { OrderRefusal } from './orders/operations';
import type { TillRefusal } from './till/operations';
import type { VisitRefusal } from './visits/operations';

/** No verdict was reached, so the same request may be sent again. */
const TEMPORARY_REFUSALS = [
  'offline',
  'timeout',
  'unavailable',
  'rate_limited',
  'upgrading',
  'update_required',
] as const;

export type CommonRefusal =
  | (typeof TEMPORARY_REFUSALS)[number]
  | 'signed_out'
  | 'no_profile'
  | 'forbidden'
  | 'invalid_input'
  | 'too_large'
  | 'not_found';

export type RefusalCode =
  | CommonRefusal
  | AccountRefusal
  | BarRefusal
  | CatalogueRefusal
  | CommunityRefusal
  | JournalRefusal
  | MenuRefusal
  | NoticeRefusal
  | OrderRefusal
  | TillRefusal
  | VisitRefusal;

/** Why something was not done. The phone turns the code and its details into words. */
export interface Refusal {
  code: RefusalCode;
  details?: Record<string, string | number>;
}

export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusal.code);
    this.refusal = refusal;
  }
}

export function refuse(code: RefusalCode, details?: Refusal['details']): never {
  throw new Refused(details ? { code, details } : { code });
}

export const isTemporary = ({ code }: Refusal): boolean =>
  TEMPORARY_REFUSALS.some((temporary) => temporary === code);
