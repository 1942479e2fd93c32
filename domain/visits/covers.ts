import type { Covers, Visit } from './records';

export const NO_COVERS: Covers = { heads: 0, charged: 0 };

export const withCoversCharged = (visit: Visit, more: number): Visit =>
  more === 0 ? visit : { ...visit, covers: { ...visit.covers, charged: visit.covers.charged + more } };
