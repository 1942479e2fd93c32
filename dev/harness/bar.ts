import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { deleteApp } from 'firebase-admin/app';
import { setTimeout as pause } from 'node:timers/promises';
import type { Role } from '../../domain/account/records';
import { visitEndFor } from '../../domain/bar/businessDay';
import { DEFAULT_SETTINGS, type BarSettings } from '../../domain/bar/records';
import { CURRENT } from '../../domain/collections';
import { HOUR, MINUTE, type Instant } from '../../domain/time';
import { NO_COVERS } from '../../domain/visits/covers';
import type { Visit } from '../../domain/visits/records';
import { openDatabase } from '../../functions/src/database';
import { APP_URL, FIRESTORE_URL, PROJECT_ID } from '../addresses';
import { CONTROLS_HEADER, timeOn, type Controls, type GatewayMode } from '../server/controls';
import { appOf, firestoreOf } from '../server/firestores';
import { callerWith, type Route, type TestCaller } from './callers';
import { createLogin, emulatedAuth, type Login, type MemberOptions } from './members';
import { addSake, type SakeOptions } from './sakes';
import { startFunctionServer } from './servers';

export interface BarOptions {
  /** By default a new one. */
  projectId?: string;
  /** How many server processes take turns at the calls. */
  processes?: number;
  /** A server that is running already, in place of new processes. */
  functionsUrl?: string;
  /** Null leaves the database empty. */
  settings?: Partial<BarSettings> | null;
}

export type Member = Login & TestCaller;
export type Bar = Awaited<ReturnType<typeof openBar>>;

const TEST_SETTINGS: BarSettings = {
  ...DEFAULT_SETTINGS,
  name: '酒亭 もっきり',
  address: '東京都台東区架空町1-2-3',
  contact: '03-0000-0000',
  registrationNumber: 'T1234567890123',
};

async function askEmulator(method: string, path: string, body?: object): Promise<void> {
  const reply = await fetch(`${FIRESTORE_URL}/emulator/v1/projects/${path}`, {
    method,
    body: JSON.stringify(body),
  });
  if (!reply.ok) throw new Error(await reply.text());
}

/** Order numbers start again at the cut-off, which would fail whichever test ran across it on the real clock. */
async function letCutOffPass(): Promise<void> {
  const remaining = visitEndFor(Date.now(), DEFAULT_SETTINGS) - Date.now();
  if (remaining < MINUTE) await pause(remaining);
}

/** A bar of one's own on the emulators, for a test or a benchmark. */
export async function openBar({
  projectId = `${PROJECT_ID}-${randomUUID().slice(0, 8)}`,
  processes = 1,
  functionsUrl,
  settings = {},
}: BarOptions = {}) {
  await letCutOffPass();
  const controls: Controls = { projectId, siteUrl: APP_URL, gateway: 'none', clock: { offset: 0 } };
  const firestore = firestoreOf(projectId);
  const db = openDatabase(firestore);
  const now = (): Instant => timeOn(controls.clock);
  const setSettings = (changes: Partial<BarSettings>) =>
    db.atomically((tx) => tx.set('settings', CURRENT, { ...TEST_SETTINGS, ...changes }));

  const [servers] = await Promise.all([
    Promise.all(Array.from({ length: functionsUrl ? 0 : processes }, () => startFunctionServer())),
    askEmulator('PUT', `${projectId}:securityRules`, {
      rules: { files: [{ content: readFileSync('firestore.rules', 'utf8') }] },
    }),
    settings && setSettings(settings),
  ]);

  let turn = 0;
  const route = (): Route => ({
    url: functionsUrl ?? servers[turn++ % servers.length]?.url ?? '',
    // Each bar calls from an address of its own, so bars on one server do not share a rate limit.
    headers: { [CONTROLS_HEADER]: JSON.stringify(controls), 'x-forwarded-for': projectId },
    sentAt: now(),
  });
  const as = (login: Login): Member => ({ ...login, ...callerWith(route, login.idToken) });

  return {
    projectId,
    controls,
    route,
    servers,
    firestore,
    db,
    auth: emulatedAuth,
    now,
    setSettings,
    as,
    visitor: callerWith(route),
    member: async (role: Role | null = 'guest', options?: MemberOptions) =>
      as(await createLogin(db, role, options)),
    addSake: (options?: SakeOptions) => addSake(db, options),

    /** Gives a guest a visit without the passcode. */
    seat: ({ userId }: Pick<Login, 'userId'>, seat: string | null = null) =>
      db.atomically(async (tx) => {
        const visit: Visit = {
          id: randomUUID(),
          holderId: userId,
          userId,
          guestName: (await tx.get('users', userId))?.displayName ?? null,
          seat,
          firstVisit: false,
          covers: NO_COVERS,
          calls: [],
          checkedInAt: now(),
          endsAt: now() + 12 * HOUR,
          status: 'active',
        };
        tx.set('visits', userId, visit);
        return visit;
      }),

    /** The server's clock runs on from this instant, unless it is frozen. */
    setClock(instant: Instant, { frozen = false } = {}): void {
      controls.clock = frozen ? { frozenAt: instant } : { offset: instant - Date.now() };
    },

    setGateway(mode: GatewayMode): void {
      controls.gateway = mode;
    },

    async close(): Promise<void> {
      await Promise.all(servers.map((server) => server.stop()));
      await firestore.terminate();
      await deleteApp(appOf(projectId));
      // Only to spare the emulator's memory. It refuses to clear a very large database at once.
      await askEmulator('DELETE', `${projectId}/databases/(default)/documents`).catch(() => undefined);
    },
  };
}
