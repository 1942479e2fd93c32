import { BLANK_SAKE, changesIn } from './fields';
import type { Sake } from './records';

/** Two records of one sake. The duplicate stays, archived, only so that its id and its label lead to the other. */
export interface SakeMerge {
  keptId: string;
  duplicateId: string;
}

/** The id that a sake goes by now. A merge re-points earlier ones, so it is never more than one step away. */
export const currentIdOf = (sakes: Readonly<Record<string, Sake>>, sakeId: string): string =>
  sakes[sakeId]?.mergedInto ?? sakeId;

export const currentIdsOf = (sakes: Readonly<Record<string, Sake>>, sakeIds: readonly string[]): string[] => [
  ...new Set(sakeIds.map((sakeId) => currentIdOf(sakes, sakeId))),
];

/** The kept sake, with whatever it lacks filled in from the duplicate. */
export const mergedSake = (kept: Sake, duplicate: Sake): Sake => ({
  ...duplicate,
  ...changesIn<Sake>({ ...BLANK_SAKE, photoId: null }, kept),
  archived: kept.archived && duplicate.archived,
});
