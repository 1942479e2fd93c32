import type { Migration } from '../types';

interface Format1 {
  lessons?: object;
  outbox?: { edits?: Record<string, { call?: object }> };
}

/** The `lessons` slice is `learn`, and a queued edit's `call` is its `request`. */
export const nameByArea: Migration = ({ lessons, outbox, ...others }: Format1) => ({
  ...others,
  learn: lessons,
  outbox: outbox && {
    ...outbox,
    edits: Object.fromEntries(
      Object.entries(outbox.edits ?? {}).map(([key, { call, ...edit }]) => [key, { ...edit, request: call }]),
    ),
  },
});
