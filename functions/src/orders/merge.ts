import type { SakeMerge } from '../../../domain/catalogue/merge';
import { sakeIdsOf } from '../../../domain/orders/lines';
import { openOrders } from '../../../domain/orders/queries';
import { refuse } from '../../../domain/refusal';
import type { Reader } from '../database';

/** Orders are records, and are not rewritten. One still to be served needs its sake's own stock to return to. */
export async function checkNoneUnserved(reader: Reader, { duplicateId }: SakeMerge): Promise<void> {
  const unserved = (await reader.list(openOrders({ open: true }))).find(
    ({ status, lines }) => status !== 'served' && sakeIdsOf(lines).includes(duplicateId),
  );
  if (unserved) refuse('merge_unserved', { number: unserved.number });
}
