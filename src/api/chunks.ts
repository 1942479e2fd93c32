import { builtIn } from '../utils/chunks';
import * as calls from './firebaseCalls';

export const FIREBASE = builtIn(() => calls);
