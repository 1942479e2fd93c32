import type { Locale } from '../language';
import type { EventChange } from '../notices/records';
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
  /** What an admin may type to find them. */
  nameKeys: string[];
  birthDate: PlainDate;
  role: Role;
  locale: Locale;
  notifyOrders: boolean;
  notifyContent: boolean;
  /** Of events that they were coming to. Kept here because a phone always hears its profile. */
  eventChanges?: EventChange[];
  /** When the guest accepted the rules for posting reviews. */
  termsAcceptedAt: Instant | null;
  createdAt: Instant;
  /** Set as deletion begins, so that an interrupted deletion leaves an account that can only finish it. */
  deletedAt: Instant | null;
}

export const isMember = (user: User | undefined): user is User => user?.deletedAt === null;

export const DEVICE_PLATFORMS = ['ios', 'android', 'web'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

export interface Passkey {
  /** A hash of `credentialId`, which may not be fit for a document's id. */
  id: string;
  userId: string;
  credentialId: string;
  publicKey: string;
  counter: number;
  /** Where it was made, so that its owner can tell one from another. */
  platform: DevicePlatform;
  createdAt: Instant;
  lastUsedAt: Instant | null;
}

export interface AccountCollections {
  users: User;
  passkeys: Passkey;
  /** The key that signs passkey challenges. */
  challengeKey: { secret: string };
  /** Kept until they would have expired. */
  spentChallenges: { id: string; expiresAt: Instant };
}
