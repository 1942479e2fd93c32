import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { Advice, beforeExit, QUIET_TOOLS, stopProcess } from '../scripts/processes';
import { APP_URL, FUNCTIONS_URL, PORTS } from './addresses';
import { DEV_ENTRY } from './harness/webBuild';
import { requireFreePorts } from './ports';

const download = (path: string) =>
  fetch(APP_URL + path)
    .then((reply) => reply.text())
    .catch(() => '');

async function untilBundled(): Promise<void> {
  for (;;) {
    const [, bundle] = /<script src="(\/[^"]+)"/.exec(await download('/')) ?? [];
    if (bundle && (await download(bundle))) return;
    await pause(500);
  }
}

/** Serves the app to phones and browsers until the command ends. */
export async function startBundler({ newBar }: { newBar: boolean }) {
  await requireFreePorts([PORTS.metro]);
  const env = {
    ...process.env,
    ...QUIET_TOOLS,
    ...DEV_ENTRY,
    // Or Expo would download its desktop debugger and announce itself on the local network.
    EXPO_UNSTABLE_HEADLESS: '1',
    DEV_FUNCTIONS_URL: FUNCTIONS_URL,
    EXPO_PUBLIC_SAMPLE_BAR_ID: newBar ? randomUUID() : '',
  };
  const args = ['start', '--dev-client', '--localhost', '--port', String(PORTS.metro)];
  const bundler = spawn('node_modules/.bin/expo', args, { env, stdio: ['ignore', 'ignore', 'inherit'] });
  beforeExit(() => stopProcess(bundler, 'SIGKILL'));

  const exited = once(bundler, 'exit');
  const untilFailure = () =>
    exited.then(() => Promise.reject(new Advice('The bundler stopped: see the error above.')));
  return {
    /** Resolves once the browser's bundle is built, so that the printed address opens at once. */
    untilReady: () => Promise.race([untilBundled(), untilFailure()]),
    untilFailure,
  };
}
