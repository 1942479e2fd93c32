import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { AUTH_URL, FIRESTORE_URL, FUNCTIONS_URL, PROJECT_ID } from '../../dev/addresses';
import { EMULATORS_FOLDER } from '../../dev/emulators';
import { openBar, signIn } from '../../dev/harness';
import { CURRENT, HEAD } from '../../domain/collections';
import { FORMAT } from '../../domain/format';
import { watchFunctions } from '../../scripts/bundleFunctions';
import { stopProcess } from '../../scripts/processes';
import { loadFrozenNight, recorded } from '../upgrade/frozenNight';

const command = (script: string, flags: string[]) => ['--import', 'tsx', script, ...flags];

let folder: string;
let running: ChildProcess | undefined;
const pressCtrlC = async () => running && stopProcess(running, 'SIGINT');

beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'mokkiri-bar-'))));
afterEach(async () => {
  await pressCtrlC();
  rmSync(folder, { recursive: true });
});

function start(...flags: string[]) {
  running = spawn('node', command('__tests__/dev/startWithoutApp.ts', flags), { env: process.env });
  let printed = '';
  return new Promise<string>((resolve, reject) => {
    for (const stream of [running!.stdout!, running!.stderr!])
      stream.on('data', (text) => (printed += text).includes('Android') && resolve(printed));
    running!.on('close', () => reject(new Error(printed)));
  });
}

const valueIn = (greeting: string, label: string) => new RegExp(`${label} +([^\\s,]+)`).exec(greeting)![1]!;

async function expectSoon(read: () => Promise<unknown> | unknown, text: string) {
  for (let tries = 0; tries < 300 && !String(await read()).includes(text); tries++) await pause(200);
  expect(await read()).toContain(text);
}

async function expectNewBundleToBeServed() {
  const bundle = `${EMULATORS_FOLDER}/functions/index.js`;
  writeFileSync(bundle, readFileSync(bundle, 'utf8').replace('Access-Control-Max-Age', 'x-rebuilt'));
  const headers = async () => [
    ...(await fetch(`${FUNCTIONS_URL}/api/pulse`, { method: 'HEAD' })).headers.keys(),
  ];
  await expectSoon(() => headers().catch(() => []), 'x-rebuilt');
}

test('a bar follows its functions, is saved on Ctrl-C, and opens again upgraded with nobody signed out', async () => {
  const data = join(folder, 'new/bar');
  expect(await start('--data', data)).toContain(AUTH_URL);
  const bar = await openBar({ projectId: PROJECT_ID, functionsUrl: FUNCTIONS_URL, settings: null });
  const count = async (name: string) => (await bar.firestore.collection(name).get()).size;
  expect(await count('sakes')).toBeGreaterThan(0);
  await expectNewBundleToBeServed();

  await fetch(`${FIRESTORE_URL}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`, {
    method: 'DELETE',
  });
  await bar.auth.deleteUsers((await bar.auth.listUsers()).users.map(({ uid }) => uid));
  const people = await loadFrozenNight(bar);
  writeFileSync(join(data, 'notes.txt'), 'mine');
  await pressCtrlC();
  expect(readdirSync(data).sort()).toEqual([
    'auth_export',
    'firebase-export-metadata.json',
    'firestore_export',
    'notes.txt',
  ]);

  const greeting = await start('--data', data);
  expect(await bar.db.get(HEAD, CURRENT)).toMatchObject({ format: FORMAT });
  expect(await count('orders')).toBe(recorded.orders.length);
  const tester = bar.as(await signIn(valueIn(greeting, 'Logins'), valueIn(greeting, 'Password')));
  bar.setClock(Date.now());
  for (const guest of [tester, people.aoi])
    expect(await guest.ok('checkIn', { code: valueIn(greeting, 'Passcode') })).toMatchObject({
      status: 'active',
    });
  await bar.close();
}, 300_000);

test.each([
  [['notes.txt'], ['--data', '.'], 'holds other files'],
  [['notes.txt'], ['--data', './notes.txt'], 'cannot be kept'],
  [
    ['firebase-export-metadata.json', 'list.csv'],
    ['--data', '.', '--catalogue', './list.csv'],
    'holds a bar already',
  ],
  [[], ['--port-offset', '1.5'], 'takes a whole number'],
  [[], ['--date', '.'], 'Usage: npm start'],
])('in a folder of %j, %j is refused and touches nothing', (files, flags, advice) => {
  for (const name of files) writeFileSync(join(folder, name), '');
  const inFolder = flags.map((flag) => flag.replace(/^\./, folder));
  const { status, stderr } = spawnSync('node', command('dev/start.ts', inFolder), {
    env: process.env,
    encoding: 'utf8',
    timeout: 60_000,
  });
  expect([status, stderr]).toEqual([1, expect.stringContaining(advice)]);
  expect(readdirSync(folder).sort()).toEqual(files);
});

test('the functions are bundled again when a file that they import is saved', async () => {
  const bundle = () => readFileSync(join(folder, 'out/index.js'), 'utf8');
  writeFileSync(join(folder, 'entry.ts'), `export { toast } from './toast';`);
  writeFileSync(join(folder, 'toast.ts'), `export const toast = 'cheers';`);
  const watcher = await watchFunctions(join(folder, 'entry.ts'), join(folder, 'out'));
  try {
    for (const toast of ['kanpai', 'salud']) {
      writeFileSync(join(folder, 'toast.ts'), `export const toast = '${toast}';`);
      await expectSoon(bundle, toast);
    }
  } finally {
    await watcher.dispose();
  }
});
