import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { bundleFunctions } from '../scripts/bundleFunctions';
import { Advice, beforeExit, QUIET_TOOLS, stopProcess } from '../scripts/processes';
import { HOST, HUB_URL, PORT_OFFSET, PORTS, PROJECT_ID } from './addresses';
import { requireFreePorts } from './ports';

export const EMULATORS_FOLDER = resolve(`.cache/emulators/${PORT_OFFSET}`);
export const EMULATORS_LOG = `${EMULATORS_FOLDER}/emulators.log`;
/** The CLI finds a project's emulators through a temporary file, and every bar has the same project id. */
const TEMPORARY_FOLDER = resolve(tmpdir(), `mokkiri-${PORT_OFFSET}`);
const PINNED_CLI = 'firebase-tools@14.27.0';

export const FUNCTIONS_ENTRY = 'dev/server/index.ts';
/** The functions that tests and benchmarks serve. They are this checkout's, whoever started the emulators. */
export const FUNCTIONS_FOLDER = resolve('.cache/functions');

/** Points Firebase's server libraries at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  ...QUIET_TOOLS,
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
};

type Emulator = 'auth' | 'firestore' | 'functions';

/** Tests serve the functions themselves. */
export const TEST_EMULATORS: Emulator[] = ['auth', 'firestore'];

/** The names of the emulators that are up, as their hub lists them. */
export async function runningEmulators(): Promise<string[]> {
  const reply = await fetch(`${HUB_URL}/emulators`).catch(() => undefined);
  return reply?.ok ? Object.keys((await reply.json()) as object) : [];
}

function writeCliFiles(): void {
  const at = (port: number) => ({ host: HOST, port });
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: at(PORTS.auth),
      firestore: { ...at(PORTS.firestore), websocketPort: PORTS.websocket },
      functions: at(PORTS.functions),
      hub: at(PORTS.hub),
      logging: at(PORTS.logging),
      eventarc: at(PORTS.eventarc),
      tasks: at(PORTS.tasks),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  mkdirSync(`${EMULATORS_FOLDER}/configstore`, { recursive: true });
  mkdirSync(TEMPORARY_FOLDER, { recursive: true });
  writeFileSync(`${EMULATORS_FOLDER}/firebase.json`, JSON.stringify(config));
  copyFileSync('firestore.rules', `${EMULATORS_FOLDER}/firestore.rules`);
  writeFileSync(EMULATORS_LOG, '');
}

function spawnFirebase(...args: string[]): ChildProcess {
  // A fresh stamp stops the CLI from fetching its message of the day.
  writeFileSync(
    `${EMULATORS_FOLDER}/configstore/firebase-tools.json`,
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  const env = {
    ...process.env,
    ...QUIET_TOOLS,
    XDG_CONFIG_HOME: EMULATORS_FOLDER,
    TMPDIR: TEMPORARY_FOLDER,
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  };
  const log = openSync(EMULATORS_LOG, 'a');
  // In its own process group, so that Ctrl-C reaches it once, from us: a second signal abandons Java.
  const options = { cwd: EMULATORS_FOLDER, detached: true, stdio: ['ignore' as const, log, log] };
  const command = [...args, '--project', PROJECT_ID];
  return spawnSync('sh', ['-c', 'command -v firebase']).status === 0
    ? spawn('firebase', command, { ...options, env: { ...env, npm_config_offline: 'true' } })
    : spawn('npx', ['--yes', PINNED_CLI, ...command], { ...options, env });
}

interface CliOptions {
  flags?: string[];
  /** Writes to the emulators' folder, once it is known that no others are running from it. */
  prepare?: () => Promise<void>;
}

/** Starts emulators on loopback. They stop when the command ends, if not before. */
export async function startEmulators(names: Emulator[], { flags = [], prepare }: CliOptions = {}) {
  await requireFreePorts([...names.map((name) => PORTS[name]), PORTS.hub]);
  writeCliFiles();
  await prepare?.();

  const cli = spawnFirebase('emulators:start', '--only', names.join(), ...flags);
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= stopProcess(cli, 'SIGINT'));
  beforeExit(stop);

  while (!readFileSync(EMULATORS_LOG, 'utf8').includes('All emulators ready')) {
    if (cli.exitCode !== null) throw new Advice(`The emulators did not start: see ${EMULATORS_LOG}`);
    await pause(100);
  }
  const exited = once(cli, 'exit');
  const untilFailure = () =>
    exited.then(() => Promise.reject(new Advice(`The emulators stopped: see ${EMULATORS_LOG}`)));
  return { stop, untilFailure };
}

/** Bundles the functions, and starts Auth and Firestore unless they are up. Resolves to what undoes that. */
export default async function prepareEmulators(): Promise<() => Promise<void>> {
  const [running] = await Promise.all([
    runningEmulators(),
    bundleFunctions(FUNCTIONS_ENTRY, FUNCTIONS_FOLDER),
  ]);
  // Auth has one list of users, so the tests' own would be saved with the bar.
  if (running.includes('functions'))
    throw new Advice('A bar is open on these ports: close it, or give one of the two a --port-offset.');
  return running.includes('auth') ? () => Promise.resolve() : (await startEmulators(TEST_EMULATORS)).stop;
}

export async function withEmulators<Result>(task: () => Promise<Result>): Promise<Result> {
  const stop = await prepareEmulators();
  try {
    return await task();
  } finally {
    await stop();
  }
}
