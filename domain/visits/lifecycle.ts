import { visitEndFor } from '../bar/businessDay';
import type { BarSettings } from '../bar/records';
import type { Instant } from '../time';
import { NO_COVERS } from './covers';
import type { Visit } from './records';

type Arrival = Pick<Visit, 'id' | 'userId' | 'guestName' | 'seat' | 'firstVisit'>;

export const startVisit = (arrival: Arrival, settings: BarSettings, now: Instant): Visit => ({
  ...arrival,
  holderId: arrival.userId ?? arrival.id,
  covers: NO_COVERS,
  calls: [],
  checkedInAt: now,
  endsAt: visitEndFor(now, settings),
  status: 'active',
});

export const ended = (visit: Visit, now: Instant): Visit =>
  visit.status === 'ended'
    ? visit
    : { ...visit, status: 'ended', endsAt: Math.min(visit.endsAt, now), calls: [] };
