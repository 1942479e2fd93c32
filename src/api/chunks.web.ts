import { fetched } from '../utils/chunks';
import type * as native from './chunks';

export const FIREBASE: typeof native.FIREBASE = fetched(() => import('./firebaseCalls'));
