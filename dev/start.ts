import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { Refused } from '../domain/refusal';
import { bundleFunctions } from '../scripts/bundleFunctions';
import { Advice, QUIET_TOOLS, runCommand, stopProcess } from '../scripts/processes';
import { APP_URL, AUTH_URL, PORTS, PROJECT_ID } from './addresses';
import { EMULATORS_FOLDER, FUNCTIONS_ENTRY, startEmulators } from './emulators';
import { PASSWORD } from './harness';
import { DEV_ENTRY } from './harness/webBuild';
import { requireFreePorts } from './ports';
import { seedSampleBar } from './sample/seed';
import { GATEWAY_MODES } from './server/controls';

const USAGE = `Usage: npm start -- [--catalogue FILE] [--gateway ${GATEWAY_MODES.join('|')}]`;

function readOptions() {
  const options = { catalogue: { type: 'string' }, gateway: { type: 'string', default: 'approve' } } as const;
  try {
    return parseArgs({ options }).values;
  } catch {
    throw new Advice(USAGE);
  }
}

function startBundler(): ChildProcess {
  // Headless, or Expo would download its desktop debugger and announce itself on the local network.
  const env = {
    ...process.env,
    ...QUIET_TOOLS,
    ...DEV_ENTRY,
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_SAMPLE_BAR_ID: randomUUID(),
  };
  const args = ['start', '--dev-client', '--localhost', '--port', String(PORTS.metro)];
  const bundler = spawn('node_modules/.bin/expo', args, { env, stdio: ['ignore', 'ignore', 'inherit'] });
  process.once('exit', () => bundler.kill());
  return bundler;
}

/** Resolves once the browser's bundle is built, so that the printed address opens at once. */
async function warmUp(bundler: ChildProcess): Promise<void> {
  const download = (path: string) =>
    fetch(APP_URL + path)
      .then((reply) => reply.text())
      .catch(() => '');
  while (bundler.exitCode === null) {
    const [, bundle] = /<script src="(\/[^"]+)"/.exec(await download('/')) ?? [];
    if (bundle && (await download(bundle))) return;
    await pause(500);
  }
  throw new Advice('The bundler stopped: see the error above.');
}

function announce({ logins, passcode }: Awaited<ReturnType<typeof seedSampleBar>>): void {
  const phonePorts = [PORTS.metro, PORTS.auth, PORTS.firestore, PORTS.functions].join(' ');
  console.log(`
Mokkiri is open. Ctrl-C closes it.

  Browser    ${APP_URL}  (use a private window for a second person)
  Passcode   ${passcode}
  Logins     ${logins.map(({ email }) => email).join(', ')}
  Password   ${PASSWORD}
  Mail       ${AUTH_URL}/emulator/v1/projects/${PROJECT_ID}/oobCodes

  iOS        npx expo run:ios --no-bundler  (simulator)
  Android    for port in ${phonePorts}; do adb reverse tcp:$port tcp:$port; done; npx expo run:android --no-bundler
`);
}

runCommand(async () => {
  const { catalogue, gateway } = readOptions();
  if (!GATEWAY_MODES.some((mode) => mode === gateway)) throw new Advice(USAGE);
  if (catalogue && !existsSync(catalogue)) throw new Advice(`There is no file at ${catalogue}.`);
  await requireFreePorts([PORTS.metro]);

  console.log('Starting the emulators and the bundler. The first time takes a minute or two.');
  await bundleFunctions(FUNCTIONS_ENTRY, `${EMULATORS_FOLDER}/functions`);
  writeFileSync(`${EMULATORS_FOLDER}/functions/.env.local`, `DEV_GATEWAY=${gateway}\n`);
  const { stop: stopEmulators } = await startEmulators(['auth', 'firestore', 'functions']);
  const bundler = startBundler();
  try {
    const [bar] = await Promise.all([seedSampleBar(catalogue), warmUp(bundler)]);
    announce(bar);
    await once(bundler, 'exit');
  } catch (error) {
    throw error instanceof Refused
      ? new Advice(`${catalogue} cannot be imported: npm run catalogue:check says why.`)
      : error;
  } finally {
    await Promise.all([stopProcess(bundler), stopEmulators()]);
  }
});
