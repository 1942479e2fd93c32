import { useState } from 'react';
import { without } from '../../../../domain/lists';
import { isCoverAlone } from '../../../../domain/orders/lines';
import type { Order } from '../../../../domain/orders/records';
import { grandTotalOf, holderIdOf, tabOf } from '../../../../domain/orders/tab';
import { discountOn } from '../../../../domain/till/reductions';
import { yetToBeCharged } from '../../../../domain/visits/covers';
import { companionsOf, tablesOf, type Party } from '../../../../domain/visits/parties';
import { useParties } from '../../../store/visits/floor';

const beforeDiscount = (orders: readonly Order[]): number => grandTotalOf(orders) + discountOn(orders);

/** Whose orders are being settled. It follows the board, so whatever a ticked party is served joins the bill. */
export function useBill(holderId: string, wholeTable: boolean) {
  const { present, gone } = useParties();
  const parties = [...present, ...gone];
  const open = parties.flatMap((party) => party.orders);
  const table = tablesOf(present)
    .map((sharing) => sharing.map((party) => party.holderId))
    .find((holderIds) => holderIds.includes(holderId)) ?? [holderId];

  const [openAtFirst] = useState(open);
  const [listedIds, setListedIds] = useState(table);
  const [tickedIds, setTickedIds] = useState(wholeTable ? table : [holderId]);
  const [leftOutIds, setLeftOutIds] = useState<string[]>([]);
  const [awaitedIds, setAwaitedIds] = useState<string[]>([]);

  const isTicked = (order: Order) => tickedIds.includes(holderIdOf(order)) && !leftOutIds.includes(order.id);
  const { payable: orders, dueJpy, comingJpy } = tabOf(open.filter(isTicked));
  const unasked = orders.filter((order) => !(isCoverAlone(order) && awaitedIds.includes(holderIdOf(order))));
  const owing = parties.filter(({ tab }) => tab.payable.length > 0);
  const companionIds = companionsOf(present, orders).map((party) => party.holderId);

  /** Leaves just these of the party's orders ticked. */
  function tick(party: Party, wanted: readonly Order[]) {
    const own = party.tab.payable.map(({ id }) => id);
    const others = without(tickedIds, party.holderId);
    setListedIds([...listedIds, party.holderId]);
    setTickedIds(wanted.length > 0 ? [...others, party.holderId] : others);
    setLeftOutIds([...leftOutIds, ...own].filter((id) => !wanted.some((order) => order.id === id)));
  }

  return {
    orders,
    dueJpy,
    comingJpy,
    changed: beforeDiscount(unasked) !== beforeDiscount(tabOf(openAtFirst.filter(isTicked)).payable),
    listed: owing.filter((party) => listedIds.includes(party.holderId)),
    elsewhere: owing.filter((party) => !listedIds.includes(party.holderId)),
    /** Someone who is checked in would owe nothing more. A walk-in's visit ends with their tab anyway. */
    freesSeat:
      companionIds.length > 0 ||
      owing.some(
        (party) => party.visit && !party.walkIn && party.orders.every((order) => orders.includes(order)),
      ),
    companionIds,
    uncharged: yetToBeCharged(
      present.flatMap((party) => (table.includes(party.holderId) && party.visit) || []),
    ),
    tick,
    /** These parties' covers join the bill when they arrive, and are no colleague's change. */
    awaitCovers(holderIds: string[]) {
      setAwaitedIds([...awaitedIds, ...holderIds]);
      setTickedIds([...tickedIds, ...holderIds]);
    },
  };
}

export type OpenBill = ReturnType<typeof useBill>;
