import type { Visit } from '../../../domain/visits/records';
import type { Transaction } from '../database';

/** Writes nothing if there is no such visit, or if the change returns it as it was. */
export async function changeVisit(
  tx: Transaction,
  holderId: string,
  change: (visit: Visit) => Visit,
): Promise<null> {
  const visit = await tx.get('visits', holderId);
  const changed = visit && change(visit);
  if (changed && changed !== visit) tx.set('visits', holderId, changed);
  return null;
}
