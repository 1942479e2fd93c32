import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import { promisify } from 'node:util';
import express from 'express';
import { FIRESTORE_URL, HOST } from '../../dev/addresses';
import { openBar, type Bar } from '../../dev/harness';
import { postCallable } from '../../dev/harness/callers';
import { listenOnLoopback } from '../../dev/ports';
import { HEAD } from '../../domain/collections';
import wanted from '../../firestore.indexes.json';
import { canSignTokens } from '../../functions/src/account/signing';
import type { Services } from '../../functions/src/core/services';
import { associationFiles } from '../../scripts/build/associations';
import type { ReleaseSettings } from '../../scripts/build/settings';
import { examine } from '../../scripts/doctor/examine';

let bar: Bar;
let server: Server;
let settings: ReleaseSettings;
/** Answers that replace a healthy deployment's, by path. */
let faults: Record<string, (response: express.Response) => unknown>;
/** What Google's admin APIs would say, in the shapes of their REST references. */
let google: { rules: string; indexes: { state: string }[] };

beforeEach(async () => {
  bar = await openBar();
  await bar.member('admin');
  faults = {};
  google = {
    rules: readFileSync('firestore.rules', 'utf8'),
    indexes: wanted.indexes.map(({ collectionGroup, fields }, number) => ({
      name: `projects/p/databases/(default)/collectionGroups/${collectionGroup}/indexes/${number}`,
      fields: [...fields, { fieldPath: '__name__', order: 'ASCENDING' }],
      state: 'READY',
    })),
  };

  const app = express();
  server = createServer(app);
  const url = `http://${HOST}:${await listenOnLoopback(server)}`;
  settings = {
    FIREBASE_API_KEY: 'key',
    FIREBASE_PROJECT_ID: bar.projectId,
    FIREBASE_APP_ID: '1:1:web:1',
    FUNCTIONS_URL: url,
    SITE_URL: url,
    APPLE_TEAM_ID: 'TEAM123456',
    ANDROID_CERT_SHA256: 'AB:CD',
    SENTRY_DSN: '',
  };
  app.use((request, response, next) => (faults[request.path] ?? (() => next()))(response));
  app.post('/:endpoint', express.text({ type: '*/*' }), async ({ params, body }, response) => {
    const route = bar.route();
    response.json(await postCallable(`${route.url}/${params.endpoint}`, route.headers, body));
  });
  const page = `<script id="settings" type="application/json">${JSON.stringify(settings)}</script>`;
  app.get('/', (_, response) => response.send(page));
  for (const [name, content] of associationFiles(settings))
    app.get(`/.well-known/${name}`, (_, response) => response.json(content));
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
  return bar.close();
});

async function askGoogle(api: string, path: string): Promise<never> {
  if (api === 'firestore') return { indexes: google.indexes } as never;
  const ruleset = { source: { files: [{ content: google.rules }] } };
  return (path === 'projects/p/rulesets/1' ? ruleset : { rulesetName: 'projects/p/rulesets/1' }) as never;
}

async function findings() {
  const { lines, healthy } = await examine({ settings, db: bar.db, firestoreUrl: FIRESTORE_URL, askGoogle });
  const found = lines.filter((line) => !line.startsWith('ok'));
  expect(healthy).toBe(found.length === 0);
  return found;
}

const answering = (path: string, result: object) => (faults[path] = (response) => response.json({ result }));
const refusing = (path: string, code: string) => answering(path, { ok: false, refusal: { code } });
const failing = (path: string, status: number) => (faults[path] = (response) => response.sendStatus(status));

function openRules() {
  const content = `rules_version = '2'; service cloud.firestore { match /{all=**} { allow read: if true; } }`;
  return fetch(`${FIRESTORE_URL}/emulator/v1/projects/${bar.projectId}:securityRules`, {
    method: 'PUT',
    body: JSON.stringify({ rules: { files: [{ content }] } }),
  });
}

async function dismissAdmin() {
  const { docs } = await bar.firestore.collection('users').get();
  await docs[0]!.ref.update({ role: 'staff' });
}

test('a healthy bar has no findings', async () => {
  expect(await findings()).toEqual([]);
});

test.each<[string, () => unknown, ...RegExp[]]>([
  ['a function is missing', () => failing('/imports', 404), /imports function.*No answer.*--only functions/],
  ['a function is private', () => failing('/imports', 403), /add-invoker-policy-binding imports/],
  ['a newer release is deployed', () => refusing('/imports', 'update_required'), /newer release/],
  ['an upgrade is under way', () => refusing('/imports', 'upgrading'), /try again in a minute/],
  [
    'the functions cannot use Firestore',
    () => refusing('/api', 'unavailable'),
    /Cloud Datastore User/,
    /could not say/,
  ],
  ['tokens cannot be signed', () => answering('/api', { ok: true, result: false }), /passkey.*Permissions/],
  [
    'the database is in format 1',
    () => answering('/api', { ok: true, result: true }) && bar.firestore.doc(`${HEAD}/current`).set({}),
    /It is format 1/,
  ],
  ['the rules are open', openRules, /Anyone can read users, orders.*--only firestore:rules/],
  ['the rules are another release’s', () => (google.rules += '//'), /Other rules/],
  ['an index is missing', () => google.indexes.pop(), /is missing.*--only firestore:indexes/],
  ['an index is building', () => (google.indexes[0]!.state = 'CREATING'), /still building/],
  ['an index failed', () => (google.indexes[0]!.state = 'NEEDS_REPAIR'), /failed to build/],
  ['the site is elsewhere', () => failing('/', 404), /The app is not at/],
  [
    'a setting changed since the deploy',
    () => (settings = { ...settings, APPLE_TEAM_ID: 'OTHERTEAM1' }),
    /another APPLE_TEAM_ID/,
    /apple-app-site-association is out of date/,
  ],
  [
    'an association file redirects',
    () => (faults['/.well-known/assetlinks.json'] = (response) => response.redirect('/')),
    /assetlinks.json is not served/,
  ],
  ['nobody is an admin', dismissAdmin, /npm run admin -- --project demo-/],
])('the doctor finds that %s, and nothing else', async (_, spoil, ...expected) => {
  await spoil();
  expect(await findings()).toEqual(expected.map((pattern) => expect.stringMatching(pattern)));
});

test('the server says when its account may not sign tokens', async () => {
  const auth = { createCustomToken: () => Promise.reject(new Error('signBlob is denied')) };
  const services = { auth, db: bar.db, clock: Date.now } as unknown as Services;
  expect(await canSignTokens({}, null, services)).toBe(false);
});

test('the command prints a line for each check, and fails when one does', async () => {
  const doctor = () =>
    promisify(execFile)('npm', ['run', '--silent', 'doctor', '--', '--project', bar.projectId], {
      env: { ...process.env, ...settings },
    });
  expect((await doctor()).stdout).toMatch(/^((ok|skip) .+\n){10}$/);
  await dismissAdmin();
  await expect(doctor()).rejects.toMatchObject({ code: 1, stdout: expect.stringContaining('FAIL  Someone') });
});
