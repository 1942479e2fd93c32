import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { getAuth } from 'firebase-admin/auth';
import { API_KEY, HOST, PORTS, PROJECT_ID } from '../../dev/addresses';
import { FUNCTIONS_FOLDER } from '../../dev/emulators';
import { openBar, PASSWORD, type Bar } from '../../dev/harness';
import { launchOptions, newPhone } from '../../dev/harness/browser';
import { callerWith } from '../../dev/harness/callers';
import { startFunctionServer, type FunctionServer } from '../../dev/harness/servers';
import { paymentFor, place, serve } from '../../dev/harness/service';
import buildWeb, { WEB_FOLDER } from '../../dev/harness/webBuild';
import { ANDROID_CERT_SHA256, CONTROLS_HEADER } from '../../dev/server/controls';
import { appOf } from '../../dev/server/firestores';
import type { Role } from '../../domain/account/records';
import { HOUR } from '../../domain/time';
import { filesIn } from '../../scripts/files';
import { run } from '../../scripts/processes';

const RELEASE = '.cache/release';
const SETTINGS = {
  FIREBASE_API_KEY: 'trial-key',
  FIREBASE_PROJECT_ID: 'trial',
  FIREBASE_APP_ID: 'trial-app',
  FUNCTIONS_URL: 'https://functions.invalid',
  SITE_URL: 'https://bar.invalid',
  SENTRY_DSN: 'https://key@sentry.invalid/1',
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERT_SHA256,
};
const DEV_TRACES = [
  '@mokkiri.test',
  PASSWORD,
  PROJECT_ID,
  API_KEY,
  'dev-gateway',
  'localPush',
  'MOKKIRI_DEV',
  CONTROLS_HEADER,
];
const EMULATOR_ADDRESSES = [PORTS.auth, PORTS.firestore, PORTS.functions].map((port) => `${HOST}:${port}`);

// The first build transforms every module for three platforms.
jest.setTimeout(1_200_000);

function tracesIn(...folders: string[]): string[] {
  const contents = folders.flatMap(filesIn).map((file) => readFileSync(file));
  return [...DEV_TRACES, ...EMULATOR_ADDRESSES].filter((trace) =>
    contents.some((bytes) => bytes.includes(trace)),
  );
}

beforeAll(() =>
  run('npm', ['run', 'build', '--', '--trial'], { env: SETTINGS, stdio: ['ignore', 'ignore', 'inherit'] }),
);

test('missing settings stop the build, by name', () => {
  const env = { ...process.env, ...SETTINGS, FIREBASE_API_KEY: '', FIREBASE_APP_ID: '' };
  const { status, stderr } = spawnSync('npm', ['run', '--silent', 'build', '--', '--trial'], {
    env,
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([1, expect.stringContaining('Set FIREBASE_API_KEY, FIREBASE_APP_ID')]);
});

test.each(['ios', 'android'])('the %s bundle is Hermes bytecode of the app', (platform) => {
  const bundle = readFileSync(filesIn(`${RELEASE}/${platform}`).find((file) => file.endsWith('.hbc'))!);
  expect(bundle.toString('hex', 0, 8)).toBe('c61fbc03c103191f');
  expect(bundle.includes('Passcode not valid')).toBe(true);
});

test('the functions are locked to versions that the tests ran on', () => {
  const lockedIn = (folder: string) =>
    Object.entries<{ version: string }>(
      JSON.parse(readFileSync(`${folder}/package-lock.json`, 'utf8')).packages,
    )
      .filter(([path]) => path)
      .map(([path, { version }]) => `${path.split('node_modules/').at(-1)}@${version}`);
  const [deployed, tested] = [lockedIn(`${RELEASE}/functions`), lockedIn('.')];
  expect(deployed.filter((entry) => !tested.includes(entry))).toEqual([]);
  expect(deployed.filter((entry) => /^(firebase-admin|react-native)@/.test(entry))).toHaveLength(1);
});

test('no output holds a test login, an emulator address, the dev gateway or the local channel', async () => {
  expect(tracesIn(RELEASE)).toEqual([]);
  // The same search does find them in the development builds.
  await buildWeb();
  expect(tracesIn(FUNCTIONS_FOLDER, WEB_FOLDER, 'dev/harness')).toEqual(expect.arrayContaining(DEV_TRACES));
});

describe('the functions package, installed outside the checkout', () => {
  const folder = mkdtempSync(join(tmpdir(), 'mokkiri-release-'));
  const projectId = `demo-release-${randomUUID().slice(0, 8)}`;
  let server: FunctionServer;
  let bar: Bar;

  beforeAll(async () => {
    cpSync(`${RELEASE}/functions`, folder, { recursive: true });
    await run('npm', ['ci', '--prefix', folder, '--ignore-scripts', '--no-audit', '--loglevel=error'], {
      cwd: folder,
    });
    server = await startFunctionServer({ folder, env: { GCLOUD_PROJECT: projectId } });
    bar = await openBar({ projectId, functionsUrl: server.url });
  });

  afterAll(async () => {
    await Promise.all([server.stop(), bar.close()]);
    rmSync(folder, { recursive: true });
  });

  /** The emulator signs people in to its default project only, so its unsigned token is readdressed to this one. */
  async function member(role: Role) {
    const { userId, idToken } = await bar.member(role);
    await getAuth(appOf(projectId)).createUser({ uid: userId });
    const [header, payload] = idToken.split('.');
    const claims = JSON.parse(
      Buffer.from(payload!, 'base64url').toString().replaceAll(PROJECT_ID, projectId),
    );
    const readdressed = Buffer.from(JSON.stringify({ ...claims, auth_time: Math.ceil(Date.now() / 1000) }));
    return callerWith(bar.route, `${header}.${readdressed.toString('base64url')}.`);
  }

  test('takes an order to a receipt at the counter, and never says paid by itself', async () => {
    const [guest, staff, { item }] = await Promise.all([member('guest'), member('staff'), bar.addSake()]);
    await staff.ok('setPasscode', {
      passcodeId: 'tonight',
      code: '482913',
      validFrom: Date.now(),
      validTo: Date.now() + HOUR,
    });
    await guest.ok('checkIn', { code: '482913' });
    const order = await serve(staff, await place(guest, [item, 2]));

    bar.setGateway('approve');
    expect(await guest.ok('pay', { orderId: order.id })).toEqual({ status: 'failed', reason: 'no_gateway' });
    await guest.ok('payAtCounter', { orderIds: [order.id] });
    await staff.ok('recordPayment', paymentFor([order]));
    expect(await bar.db.get('orders', order.id)).toMatchObject({
      paymentStatus: 'paid',
      totalJpy: 1760,
      receipt: { methods: ['cash'] },
    });
  });

  test('sends a sake’s words with its page', async () => {
    const { sake } = await bar.addSake({ notesJa: '梨と米の香り。' });
    const page = await (await fetch(`${server.url}/site/s/${sake.qrToken}`)).text();
    for (const words of [sake.notesJa, '¥880', '税込']) expect(page).toContain(words);
  });

  test.each(['/', '/s/0123456789abcdef', '/delete-account'])('serves the browser app at %s', async (path) => {
    const page = await (await fetch(`${server.url}/site${path}`)).text();
    expect(page).toContain(SETTINGS.FUNCTIONS_URL);
    const script = await fetch(`${server.url}/site${/<script src="([^"]+)"/.exec(page)![1]}`, {
      headers: { 'accept-encoding': 'br' },
    });
    expect(script.headers.get('content-encoding')).toBe('br');
    expect(await script.text()).toContain('__d');
  });

  test('serves an app that starts under the site’s own security policy, and fetches Sentry at its first error', async () => {
    const browser = await chromium.launch(launchOptions());
    try {
      const page = await newPhone(browser, SETTINGS.SITE_URL, null);
      const complaints: string[] = [];
      page.on('pageerror', (error) => complaints.push(error.message));
      page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
      await page.route(`${SETTINGS.SITE_URL}/**`, async (route) => {
        const url = route.request().url().replace(SETTINGS.SITE_URL, `${server.url}/site`);
        await route.fulfill({ response: await route.fetch({ url }) });
      });
      await page.route(`${SETTINGS.FUNCTIONS_URL}/**`, async (route) => {
        const url = route.request().url().replace(SETTINGS.FUNCTIONS_URL, server.url);
        await route.fulfill({ response: await route.fetch({ url }) });
      });
      await page.route('https://sentry.invalid/**', (route) => route.fulfill({ json: {} }));
      const fetched: string[] = [];
      page.on('request', (request) => fetched.push(request.url()));
      await Promise.all([page.waitForResponse(/noto-sans-jp-latin-400/), page.goto('/s/0123456789abcdef')]);
      await page.getByRole('button', { name: 'Open menu' }).click();
      expect(complaints).toEqual([]);
      expect(fetched.filter((url) => /sentry|firebase|Chunk|wasm|\.ttf/.test(url))).toEqual([]);

      const [report] = await Promise.all([
        page.waitForRequest((request) => request.postData()?.includes('"RangeError"') ?? false),
        page.evaluate('setTimeout(() => { throw new RangeError("typed by a guest") })'),
      ]);
      expect(report.postData()).not.toContain('typed by a guest');
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    } finally {
      await browser.close();
    }
  });

  test.each([
    ['apple-app-site-association', 'TEAM123456.jp.mokkiri.app'],
    ['assetlinks.json', ANDROID_CERT_SHA256],
  ])('serves %s as JSON', async (name, identity) => {
    const reply = await fetch(`${server.url}/site/.well-known/${name}`);
    expect(reply.headers.get('content-type')).toMatch(/^application\/json/);
    expect(await reply.text()).toContain(identity);
  });
});
