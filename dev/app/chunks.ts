import { FIREBASE } from '../../src/api/chunks';
import type { Chunk } from '../../src/utils/chunks';
import type * as calls from './firebaseCalls';

/** See dev/metro.config.js. */
export const DEV_FIREBASE = FIREBASE as Chunk<typeof calls>;
