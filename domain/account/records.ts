import type { Locale } from '../language';
import type { Instant, PlainDate } from '../time';

export const ROLES = ['guest', 'staff', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const asRole = (claim: unknown): Role | null => ROLES.find((role) => role === claim) ?? null;

export const hasRole = (held: Role, needed: Role): boolean => ROLES.indexOf(held) >= ROLES.indexOf(needed);

export interface User {
  id: string;
  authSubject: string;
  /** What other guests see in place of `id`. */
  authorId: string;
  displayName: string;
  birthDate: PlainDate;
  role: Role;
  locale: Locale;
  notifyOrders: boolean;
  notifyContent: boolean;
  /** When the guest accepted the rules for posting reviews. */
  termsAcceptedAt: Instant | null;
  createdAt: Instant;
  /** Set as deletion begins, so that an interrupted deletion leaves an account that can only finish it. */
  deletedAt: Instant | null;
}

export interface AccountCollections {
  users: User;
}
