import { eachRecord } from '../eachRecord';

/** A notice may announce an event, and none did. */
export const addEvents = eachRecord<{ withdrawn: boolean }>('notices', (notice) =>
  notice.withdrawn ? undefined : { ...notice, event: null },
);
