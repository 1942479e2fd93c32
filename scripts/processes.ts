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

/** Runs a command's body and ends the process with its outcome. */
export function runCommand(main: () => Promise<void>): void {
  main().then(
    () => process.stdout.write('', () => process.exit()),
    (error: unknown) => {
      console.error(error instanceof Advice ? error.message : error);
      process.exit(1);
    },
  );
}
