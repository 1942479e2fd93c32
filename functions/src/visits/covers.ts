import { businessDayOf } from '../../../domain/bar/businessDay';
import { coversIn } from '../../../domain/orders/lines';
import type { Order, OrderLine } from '../../../domain/orders/records';
import { holderIdOf } from '../../../domain/orders/tab';
import { withCoversCharged, withHeads } from '../../../domain/visits/covers';
import type { Visit } from '../../../domain/visits/records';
import { readSettings } from '../bar/settings';
import type { Transaction } from '../database';
import { changeVisit } from './changeVisit';

const onCoversRemoved =
  (change: (visit: Visit, covers: number) => Visit) =>
  async (tx: Transaction, order: Order, removed: readonly OrderLine[]): Promise<void> => {
    const covers = coversIn(removed);
    if (covers === 0) return;
    const settings = await readSettings(tx);
    // A later day's visit has covers of its own.
    await changeVisit(tx, holderIdOf(order), (visit) =>
      businessDayOf(visit.checkedInAt, settings) > order.businessDay ? visit : change(visit, covers),
    );
  };

/** The covers of a cancelled order are due again. */
export const reopenCovers = onCoversRemoved((visit, covers) => withCoversCharged(visit, -covers));

/** Those that staff take off an order are not. */
export const waiveCovers = onCoversRemoved((visit, covers) =>
  withHeads(withCoversCharged(visit, -covers), visit.covers.heads - covers),
);
