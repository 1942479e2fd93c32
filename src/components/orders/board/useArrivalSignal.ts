import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../../context/dialogs';
import { hapticAttention } from '../../../device/haptics';
import { showNotification } from '../../../device/notifications';

const MOST_NAMED = 3;

/** Signals each item once, as it first appears. What was there to begin with is no news. */
export function useArrivalSignal<Item extends { id: string }>(
  items: readonly Item[],
  describe: (item: Item) => string,
): void {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const seen = useRef<Set<string>>(undefined);
  useEffect(() => {
    const known = (seen.current ??= new Set(items.map((item) => item.id)));
    const arrivals = items.filter((item) => !known.has(item.id));
    const id = arrivals.at(-1)?.id;
    if (id === undefined) return;
    arrivals.forEach((item) => known.add(item.id));

    const title = t('bar.routes.OrderBoard');
    const body = arrivals.slice(-MOST_NAMED).map(describe).join('\n');
    hapticAttention();
    toast(body);
    // For its sound, since a tablet has no haptics. Where it is refused, the toast has said the same.
    showNotification({ key: id, title, body, target: { kind: 'board', id } }, title).catch(() => undefined);
  });
}
