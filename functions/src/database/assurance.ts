import { SECOND, type Instant } from '../../../domain/time';
import { HEAD_PATH, type Copy, type Memory } from './Memory';

/** Lets other processes' commits of the last ten seconds be missing, unless the caller has heard of them. */
export interface Lenience {
  now: Instant;
  /** The latest write that the caller knows of. */
  heard?: Instant;
}

const TRUSTED_FOR = 10 * SECOND;

/** Makes sure that the memory is true. Each commit of ours shows that it is, so a busy bar seldom pays for a read. */
export function assuranceOf(memory: Memory, readHead: () => Promise<unknown>) {
  let trueAt = -Infinity;
  let lastLook: { now: Instant; head?: Copy } = { now: trueAt };

  return async (lenience?: Lenience): Promise<unknown> => {
    if (!lenience) return readHead();
    const { now, heard = 0 } = lenience;
    const head = memory.held(HEAD_PATH);
    if (head !== lastLook.head) trueAt = lastLook.now;
    lastLook = { now, head };
    const isTrusted = Math.abs(now - trueAt) < TRUSTED_FOR && heard <= (head?.updateTime?.toMillis() ?? -1);
    return isTrusted || readHead();
  };
}
