import { randomBytes } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Head } from '../../../domain/format';
import { clamp } from '../../../domain/numbers';
import { SECOND } from '../../../domain/time';
import { copyOf, HEAD_PATH, type Copy } from './Memory';
import { CALL_PATIENCE, within } from './patience';

/** Several times the processes that can run at once. */
const WRITERS_REMEMBERED = 20;
const TURN_MS = { least: 200, most: 8 * SECOND };
const LOOKS_PER_TURN = 10;

const headIn = (head: Copy): Head => head.record ?? {};

/** One process's dealings with the head: knowing its own commits there, and taking turns with the others. */
export class Writer {
  private readonly name = randomBytes(6).toString('base64url');
  private readonly head: DocumentReference;
  private commits = 0;

  constructor(firestore: Firestore) {
    this.head = firestore.doc(HEAD_PATH);
  }

  /** The head's marks after one more commit of ours, whose own mark is first. */
  nextMarks(head: Copy): [string, ...string[]] {
    const others = (headIn(head).marks ?? []).filter((mark) => !mark.startsWith(this.name));
    return [`${this.name}:${++this.commits}`, ...others.slice(0, WRITERS_REMEMBERED - 1)];
  }

  /** The mark of the latest commit of ours that was stored. */
  lastMark(head: Copy): string | undefined {
    return headIn(head).marks?.find((mark) => mark.startsWith(this.name));
  }

  /** Asks the others to wait for our next commit. Unlike a lock, it lapses by itself if this process hangs or dies. */
  async claimTurn(neededMs: number): Promise<void> {
    const turn: Head['turn'] = { writer: this.name, ms: clamp(neededMs, TURN_MS.least, TURN_MS.most) };
    await within(CALL_PATIENCE, this.head.update({ turn }));
  }

  /** Waits out any other process's turn. True if there was one, so that what was read is stale. */
  async giveWay(head: Copy): Promise<boolean> {
    const { turn } = headIn(head);
    const age = head.readTime.toMillis() - (head.updateTime?.toMillis() ?? 0);
    if (!turn || turn.writer === this.name || age > turn.ms) return false;
    await pause(turn.ms / LOOKS_PER_TURN);
    await this.giveWay(copyOf(await within(CALL_PATIENCE, this.head.get())));
    return true;
  }
}
