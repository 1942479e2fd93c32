import { useEffect, useRef } from 'react';
import { useDialogs } from '../../../context/dialogs';
import { hapticAttention } from '../../../device/haptics';

/** Signals each item once, as it first appears. What was there to begin with is no news. */
export function useArrivalSignal<Item extends { id: string }>(
  items: readonly Item[],
  describe: (item: Item) => string,
): void {
  const { toast } = useDialogs();
  const seen = useRef<Set<string>>(undefined);
  useEffect(() => {
    const known = (seen.current ??= new Set(items.map((item) => item.id)));
    const arrivals = items.filter((item) => !known.has(item.id));
    if (arrivals.length === 0) return;
    arrivals.forEach((item) => known.add(item.id));
    hapticAttention();
    toast(arrivals.slice(-3).map(describe).join('\n'));
  });
}
