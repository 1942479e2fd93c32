import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import { Advice, beforeExit, QUIET_TOOLS, stopProcess } from '../scripts/processes';

export interface Stage {
  name: string;
  /** A program on npm's path and its arguments, separated by spaces. */
  command: string;
  /** An earlier stage that must pass first. */
  after?: string;
  /** Awaited before the command starts. */
  prepare?: () => Promise<unknown>;
}

interface Result {
  name: string;
  verdict: 'passed' | 'FAILED' | 'skipped';
  seconds: number;
}

/** Room for short-lived objects, which the compilers make by the million. */
const NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=32`;

const secondsSince = (start: number) => Math.round((performance.now() - start) / 1000);
const lineOf = ({ name, verdict, seconds }: Result) =>
  `${name.padEnd(10)} ${verdict.padEnd(7)} ${String(seconds).padStart(4)} s`;

async function runStage({ name, command, prepare }: Stage, logs: string): Promise<Result> {
  await prepare?.();
  const start = performance.now();
  const log = openSync(`${logs}/${name}.log`, 'w');
  const [program = '', ...args] = command.split(' ');
  const child = spawn(program, args, {
    env: { ...process.env, ...QUIET_TOOLS, NODE_OPTIONS },
    stdio: ['ignore', log, log],
  });
  beforeExit(() => stopProcess(child, 'SIGINT'));
  await once(child, 'exit');

  const result: Result = {
    name,
    verdict: child.exitCode === 0 ? 'passed' : 'FAILED',
    seconds: secondsSince(start),
  };
  console.log(`── ${lineOf(result)}\n${readFileSync(`${logs}/${name}.log`, 'utf8')}`.trimEnd());
  return result;
}

/** Starts stages in their order as room comes free. Prints each one's output as it ends, and then every time. */
export async function runStages(stages: Stage[], { atOnce = 1, logs = '.cache/logs' }): Promise<void> {
  mkdirSync(logs, { recursive: true });
  console.log(`Running ${stages.map(({ name }) => name).join(', ')}. Follow any of them in ${logs}.`);
  const start = performance.now();
  const waiting = new Set(stages);
  const running = new Map<Stage, Promise<void>>();
  const results = new Map<string, Result>();

  async function finish(stage: Stage): Promise<void> {
    const { name, after } = stage;
    const possible = !after || results.get(after)?.verdict === 'passed';
    const skipped: Result = { name, verdict: 'skipped', seconds: 0 };
    results.set(name, await (possible ? runStage(stage, logs) : skipped));
    running.delete(stage);
  }

  while (results.size < stages.length) {
    const next = [...waiting].find(({ after }) => !after || results.has(after));
    if (next && running.size < atOnce) {
      waiting.delete(next);
      running.set(next, finish(next));
    } else {
      await Promise.race(running.values());
    }
  }

  const failed = [...results.values()].filter(({ verdict }) => verdict === 'FAILED').map(({ name }) => name);
  const whole: Result = {
    name: 'in all',
    verdict: failed.length ? 'FAILED' : 'passed',
    seconds: secondsSince(start),
  };
  console.log(`\n${[...results.values(), whole].map(lineOf).join('\n')}`);
  if (failed.length) throw new Advice(`Failed: ${failed.join(', ')}. The output is above, and in ${logs}.`);
}
