import { FIREBASE } from '../api/chunks';
import { fetched } from '../utils/chunks';
import type * as native from './chunks';

// Expo sends whatever two chunks share to every visitor, so there are few of them, with little in common.

const withFirebase = async <Code>(code: Promise<Code>) => (await Promise.all([code, FIREBASE.load()]))[0];

export const READING: typeof native.READING = fetched(() => import('./readingChunk'));
export const MEMBER: typeof native.MEMBER = fetched(() => withFirebase(import('./memberChunk')));
export const STAFF: typeof native.STAFF = fetched(() => withFirebase(import('./staffChunk')));
