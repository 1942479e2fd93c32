import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Keeps Expo, Firebase and Google's libraries from calling home or probing for a cloud metadata server. */
export const QUIET_TOOLS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

/** Something that the person at the terminal can put right. It is shown as one line, with no stack. */
export class Advice extends Error {}

type RunOptions = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> };

export async function run(command: string, args: string[], options: RunOptions = {}): Promise<void> {
  const env = { ...process.env, ...QUIET_TOOLS, ...options.env };
  const child = spawn(command, args, { stdio: 'inherit', ...options, env });
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new Advice(`Failed: ${[command, ...args].join(' ')}`);
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}

const cleanups: (() => Promise<void>)[] = [];
let exiting: Promise<void> | undefined;

function fail(error: unknown): void {
  console.error(error instanceof Advice ? error.message : error);
  process.exitCode = 1;
}

function exit(): void {
  exiting ??= (async () => {
    for (let cleanup; (cleanup = cleanups.pop());) await cleanup().catch(fail);
    process.stdout.write('', () => process.exit());
  })();
}

function interrupt(): void {
  process.exitCode ??= 130;
  exit();
}

/** Runs when the command ends, fails or is interrupted, before any cleanup that was asked for earlier. */
export function beforeExit(cleanup: () => Promise<void>): void {
  if (cleanups.length === 0)
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, interrupt);
  cleanups.push(cleanup);
}

/** Runs a command's body and ends the process with its outcome. */
export function runCommand(main: () => Promise<void>): void {
  void main()
    // An interruption pulls the ground from under the body, and that is no news.
    .catch((error: unknown) => exiting ?? fail(error))
    .then(exit);
}
