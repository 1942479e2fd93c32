import { setTimeout as pause } from 'node:timers/promises';
import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { chunksOf } from '../../../domain/lists';
import { Refused } from '../../../domain/refusal';
import { GroupCommit, type Staged } from './GroupCommit';
import type { Memory } from './Memory';
import { CALL_PATIENCE, Stalled, within } from './patience';
import type { Work } from './types';
import { Writer } from './Writer';

/** As many requests as one instance takes at once. */
const MAX_GROUP = 250;
const MAX_LOSSES = 40;
const MAX_STALLS = 15;
const LOSSES_PER_TURN = 2;
const MAX_BACKOFF_MS = 40;

const CONFLICTS: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

interface Job {
  work: Work<unknown>;
  deadline: number;
  answered: boolean;
  resolve: (staged: Staged<unknown>) => void;
  reject: (error: unknown) => void;
}

/** What each caller is told once the commit is stored. */
type Verdicts = Map<Job, Staged<unknown> | { error: unknown }>;

const isConflict = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && CONFLICTS.includes(error.code);
const isAwaited = (job: Job): boolean => Date.now() < job.deadline;

async function decide(group: GroupCommit, jobs: Job[]): Promise<Verdicts> {
  const verdicts: Verdicts = new Map();
  let rehearsal: Promise<unknown> | undefined;
  group.onMiss = () => {
    group.onMiss = undefined;
    const behind = jobs.slice(verdicts.size + 1).filter(isAwaited);
    rehearsal = Promise.allSettled(behind.map(({ work }) => group.rehearse(work)));
  };
  for (const job of jobs) {
    if (rehearsal) await rehearsal;
    if (isAwaited(job)) verdicts.set(job, await group.stage(job.work).catch((error: unknown) => ({ error })));
    else verdicts.set(job, { error: new Refused({ code: 'timeout' }) });
  }
  await group.stageBulletin();
  return verdicts;
}

async function runLogged(effect: () => Promise<unknown>): Promise<void> {
  try {
    await effect();
  } catch (error) {
    logger.error(error);
  }
}

/**
 * The server's only way to write. Actions that arrive while a commit is under way wait, are decided one after
 * another in memory, and share the next commit. Firestore's own transactions lock the menu that every order needs,
 * and most of a rush then fails on contention.
 */
export class WriteQueue {
  private readonly firestore: Firestore;
  private readonly memory: Memory;
  private readonly writer: Writer;
  private readonly waiting: Job[] = [];
  /**
   * Commits that were sent and not acknowledged, by mark. Even a conflict leaves doubt: the library resends a commit
   * whose reply is lost, and it then conflicts with itself. Any later commit that is stored shuts them all out.
   */
  private readonly doubtful = new Map<string | undefined, Verdicts>();
  private draining = false;

  constructor(firestore: Firestore, memory: Memory) {
    this.firestore = firestore;
    this.memory = memory;
    this.writer = new Writer(firestore);
  }

  async run<Result>(work: Work<Result>, deadline = Infinity): Promise<Result> {
    const { result, effects } = await new Promise<Staged<unknown>>((resolve, reject) => {
      this.waiting.push({ work, deadline, answered: false, resolve, reject });
      if (!this.draining) void this.drain();
    });
    // Awaited, because a function gets no processor time once it has replied.
    await Promise.all(effects.map(runLogged));
    return result as Result;
  }

  private async drain(): Promise<void> {
    this.draining = true;
    while (this.waiting.length > 0) await this.settle(this.waiting.splice(0, MAX_GROUP));
    this.draining = false;
  }

  /** Halves a group that fails until the action at fault stands alone, so that it fails none of its neighbours. */
  private async settle(jobs: Job[]): Promise<void> {
    try {
      await this.persist(jobs);
    } catch (error) {
      this.memory.forget();
      const nobodysFault = isConflict(error) || error instanceof Stalled;
      if (jobs.length > 1 && !nobodysFault) {
        for (const half of chunksOf(jobs, Math.ceil(jobs.length / 2))) await this.settle(half);
        return;
      }
      // Its commit may have been stored all the same, in which case this answers it first.
      if (!nobodysFault) await this.persist([]).catch(logger.error);
      jobs.forEach((job) => job.reject(error));
    }
  }

  /** Tries again after a call that hangs, and after losing the head to another process. */
  private async persist(jobs: Job[]): Promise<void> {
    let losses = 0;
    let stalls = 0;
    // Whatever ends an attempt early also casts doubt on what is remembered.
    for (; ; this.memory.forget()) {
      const left = jobs.filter(({ answered }) => !answered);
      const began = Date.now();
      const group = new GroupCommit(this.firestore, this.memory);
      try {
        // Work that is merely large gets longer each time.
        if (await this.attempt(group, left, CALL_PATIENCE * (left.some(isAwaited) ? stalls + 1 : 1))) return;
      } catch (error) {
        if (error instanceof Stalled && ++stalls < MAX_STALLS) continue;
        if (isConflict(error) && group.presumes) continue;
        if (!isConflict(error) || ++losses === MAX_LOSSES) throw error;
        // By racing alone, an import's slow commit would never get in between a rush's quick ones.
        if (losses % LOSSES_PER_TURN > 0) await pause(Math.random() * MAX_BACKOFF_MS);
        else await this.writer.claimTurn(2 * (Date.now() - began)).catch(logger.error);
      }
    }
  }

  /** False if the decisions were overtaken before they could be sent. */
  private async attempt(group: GroupCommit, jobs: Job[], patience: number): Promise<boolean> {
    const verdicts = await within(patience, decide(group, jobs));
    if (!(await within(patience, group.guessedRight()))) return false;
    if (group.hasWrites || this.doubtful.size > 0) {
      const head = await within(patience, group.readHead());
      const stored = this.doubtful.get(this.writer.lastMark(head));
      if (stored) this.conclude(stored);
      const abandoned = [...verdicts].some(([job, verdict]) => 'result' in verdict && !isAwaited(job));
      if (stored || abandoned || (await this.writer.giveWay(head))) return false;

      const marks = this.writer.nextMarks(head);
      this.doubtful.set(marks[0], verdicts);
      await within(patience, group.commit(marks));
    } else if (!(await within(patience, group.readTruly()))) {
      return false;
    }
    // Refusals wait for the commit too: "sold out" is only true if the sale before it was stored.
    this.conclude(verdicts);
    return true;
  }

  private conclude(verdicts: Verdicts): void {
    this.doubtful.clear();
    for (const [job, verdict] of verdicts) {
      job.answered = true;
      if ('error' in verdict) job.reject(verdict.error);
      else job.resolve(verdict);
    }
  }
}
