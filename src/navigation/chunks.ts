import { builtIn } from '../utils/chunks';
import * as member from './memberChunk';
import * as reading from './readingChunk';
import * as staff from './staffChunk';

export const READING = builtIn(() => reading);
export const MEMBER = builtIn(() => member);
export const STAFF = builtIn(() => staff);
