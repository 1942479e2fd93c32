import type { Instant } from '../time';

export interface Passcode {
  id: string;
  code: string;
  validFrom: Instant;
  validTo: Instant;
  createdBy: string | null;
}

export interface CheckInLock {
  failures: number;
  lastFailedAt: Instant;
  lockedUntil: Instant | null;
}

export const CALL_REASONS = ['advice', 'water', 'bill'] as const;
export type CallReason = (typeof CALL_REASONS)[number];

export interface StaffCall {
  reason: CallReason;
  calledAt: Instant;
  /** When someone said that they are coming. */
  answeredAt: Instant | null;
}

/** How many of a party pay the cover charge this business day, and for how many it is on an order already. */
export interface Covers {
  heads: number;
  charged: number;
}

export interface Visit {
  id: string;
  /** The document's key: the guest's id, so nobody can hold two visits. A walk-in's is the visit's own id. */
  holderId: string;
  /** Null for a walk-in. */
  userId: string | null;
  guestName: string | null;
  seat: string | null;
  firstVisit: boolean;
  covers: Covers;
  /** At most one for each reason. */
  calls: StaffCall[];
  checkedInAt: Instant;
  endsAt: Instant;
  status: 'active' | 'ended';
}

/** No job ends visits: every reader compares `endsAt` with the clock. */
export const isActive = (visit: Visit, now: Instant): boolean =>
  visit.status === 'active' && now < visit.endsAt;

export interface VisitCollections {
  passcode: Passcode;
  /** By user id. */
  checkInLocks: CheckInLock;
  visits: Visit;
}
