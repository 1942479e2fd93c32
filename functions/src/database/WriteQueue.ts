import { setTimeout as pause } from 'node:timers/promises';
import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { GroupCommit, type Staged } from './GroupCommit';
import type { Work } from './types';

/** As many requests as one instance takes at once. */
const MAX_GROUP = 250;
const MAX_ATTEMPTS = 40;
const MAX_BACKOFF_MS = 250;

const CONFLICTS = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

interface Job {
  work: Work<unknown>;
  resolve: (staged: Staged<unknown>) => void;
  reject: (error: unknown) => void;
}

const statusOf = (error: unknown): unknown =>
  error instanceof Error && 'code' in error ? error.code : undefined;
const isConflict = (error: unknown): boolean => CONFLICTS.some((status) => status === statusOf(error));
/** The write was turned down whole, by the client library or by Firestore, so nothing of it was stored. */
const isRejectedWrite = (error: unknown): boolean =>
  statusOf(error) === undefined || statusOf(error) === GrpcStatus.INVALID_ARGUMENT;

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
  private readonly waiting: Job[] = [];
  private draining = false;

  constructor(firestore: Firestore) {
    this.firestore = firestore;
  }

  async run<Result>(work: Work<Result>): Promise<Result> {
    const { result, effects } = await new Promise<Staged<unknown>>((resolve, reject) => {
      this.waiting.push({ work, resolve, reject });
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

  private async settle(jobs: Job[], attempt = 1): Promise<void> {
    try {
      await this.commitTogether(jobs);
    } catch (error) {
      if (isConflict(error) && attempt < MAX_ATTEMPTS) {
        await pause(Math.random() * Math.min(MAX_BACKOFF_MS, 10 * 2 ** attempt));
        await this.settle(jobs, attempt + 1);
      } else if (isRejectedWrite(error) && jobs.length > 1) {
        // One action's bad write must not fail its neighbours.
        for (const job of jobs) await this.settle([job]);
      } else {
        jobs.forEach((job) => job.reject(error));
      }
    }
  }

  private async commitTogether(jobs: Job[]): Promise<void> {
    const group = new GroupCommit(this.firestore);
    if (jobs.length > 1) await Promise.allSettled(jobs.map((job) => group.rehearse(job.work)));
    const answers: (() => void)[] = [];
    for (const job of jobs) {
      answers.push(
        await group.stage(job.work).then(
          (staged) => () => job.resolve(staged),
          (error: unknown) => () => job.reject(error),
        ),
      );
    }
    // Refusals wait for the commit too: "sold out" is only true if the sale before it was stored.
    await group.commit();
    answers.forEach((answer) => answer());
  }
}
