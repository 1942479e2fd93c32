import { spawn, spawnSync } from 'node:child_process';
import { copyFileSync, mkdirSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { bundleFunctions } from '../scripts/bundleFunctions';
import { Advice, QUIET_TOOLS, stopProcess } from '../scripts/processes';
import { HOST, PORTS, PROJECT_ID } from './addresses';
import { requireFreePorts } from './ports';

const FOLDER = resolve('.cache/emulators');
const LOG = `${FOLDER}/emulators.log`;
const PINNED_CLI = 'firebase-tools@14.27.0';

export const FUNCTIONS_FOLDER = `${FOLDER}/functions`;

/** Points Firebase's server libraries at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  ...QUIET_TOOLS,
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
};

const bundleDevFunctions = () => bundleFunctions('dev/server/index.ts', FUNCTIONS_FOLDER);

/** The names of the emulators that are up, as their hub lists them. */
export async function runningEmulators(): Promise<string[]> {
  const reply = await fetch(`http://${HOST}:${PORTS.hub}/emulators`).catch(() => undefined);
  return reply?.ok ? Object.keys((await reply.json()) as object) : [];
}

function writeCliFiles(functionSettings: Record<string, string>): void {
  const at = (port: number) => ({ host: HOST, port });
  const { auth, firestore, functions, hub, logging } = PORTS;
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: at(auth),
      firestore: at(firestore),
      functions: at(functions),
      hub: at(hub),
      logging: at(logging),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(`${FOLDER}/firebase.json`, JSON.stringify(config));
  copyFileSync('firestore.rules', `${FOLDER}/firestore.rules`);
  const settings = Object.entries(functionSettings).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(`${FUNCTIONS_FOLDER}/.env.local`, settings.join(''));
  // A fresh stamp stops the CLI from fetching its message of the day.
  mkdirSync(`${FOLDER}/configstore`, { recursive: true });
  writeFileSync(
    `${FOLDER}/configstore/firebase-tools.json`,
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

function spawnCli() {
  const env = {
    ...process.env,
    ...QUIET_TOOLS,
    XDG_CONFIG_HOME: FOLDER,
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  };
  const log = openSync(LOG, 'w');
  // In its own process group, so that Ctrl-C reaches it once, from us: a second signal abandons Java.
  const options = { cwd: FOLDER, detached: true, stdio: ['ignore' as const, log, log] };
  const start = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  return spawnSync('sh', ['-c', 'command -v firebase']).status === 0
    ? spawn('firebase', start, { ...options, env: { ...env, npm_config_offline: 'true' } })
    : spawn('npx', ['--yes', PINNED_CLI, ...start], { ...options, env });
}

/** Starts Auth, Firestore and Functions on loopback, and resolves to a function that stops them. */
export async function startEmulators(
  functionSettings: Record<string, string> = {},
): Promise<() => Promise<void>> {
  await requireFreePorts([PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.hub, PORTS.logging]);
  await bundleDevFunctions();
  writeCliFiles(functionSettings);

  const cli = spawnCli();
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= stopProcess(cli, 'SIGINT'));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void stop().then(() => process.exit(130)));

  while (!readFileSync(LOG, 'utf8').includes('All emulators ready')) {
    if (cli.exitCode !== null) throw new Advice(`The emulators did not start: see ${LOG}`);
    await pause(250);
  }
  return stop;
}

/** Runs a task with the emulators up, sharing any that are running already. */
export async function withEmulators<Result>(task: () => Promise<Result>): Promise<Result> {
  const shared = (await runningEmulators()).includes('firestore');
  if (shared) await bundleDevFunctions();
  const stop = shared ? undefined : await startEmulators();
  try {
    return await task();
  } finally {
    await stop?.();
  }
}
