import { randomUUID } from 'node:crypto';
import { coverDue } from '../../../domain/orders/lines';
import { totalsOf } from '../../../domain/orders/totals';
import { refuse } from '../../../domain/refusal';
import { hasOrdered, withHeads } from '../../../domain/visits/covers';
import { atomic } from '../core/handler';
import { readMenu } from '../menu/offers';
import { readRunningVisit, readTab } from '../visits/tabs';
import { placeSpoken } from './place';

export const setHeadCount = atomic('setHeadCount', async ({ holderId, heads }, context) => {
  const { tx, now } = context;
  const [before, menu] = await Promise.all([readRunningVisit(tx, holderId, now), readMenu(tx)]);
  if (heads < before.covers.charged) refuse('cover_charged', { charged: before.covers.charged });
  const visit = withHeads(before, heads);
  tx.set('visits', holderId, visit);

  const due = coverDue(menu, visit.covers);
  if (due.length > 0 && hasOrdered(visit, await readTab(tx, visit))) {
    const request = {
      orderId: randomUUID(),
      lines: [],
      note: '',
      expectedTotalJpy: totalsOf(due, menu).totalJpy,
    };
    await placeSpoken(request, context, () => Promise.resolve(visit));
  }
  return null;
});
