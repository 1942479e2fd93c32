import { rmSync, watchFile, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { watchFunctions } from '../scripts/bundleFunctions';
import { Advice, beforeExit } from '../scripts/processes';
import { APP_URL, AUTH_URL, FUNCTIONS_URL, HUB_URL, PORT_OFFSET, PORTS, PROJECT_ID } from './addresses';
import { accountsIn, isExport, keepExport } from './dataFolder';
import { EMULATORS_FOLDER, EMULATORS_LOG, FUNCTIONS_ENTRY, startEmulators } from './emulators';
import { openBar, PASSWORD } from './harness';
import { seedSampleBar } from './sample/seed';
import { admitTesters } from './sample/testers';
import type { StartOptions } from './startOptions';

/** The CLI empties the folder that it exports to, so it is never given the user's. */
const EXPORTED = `${EMULATORS_FOLDER}/export`;
const FUNCTIONS = `${EMULATORS_FOLDER}/functions`;

/** Importing accounts revokes their tokens, which would sign every phone out. */
async function reviveSessions(folder: string): Promise<void> {
  for (const { localId, validSince = '1' } of accountsIn(folder)) {
    const reply = await fetch(
      `${AUTH_URL}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`,
      {
        method: 'POST',
        headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
        body: JSON.stringify({ localId, validSince }),
      },
    );
    const answer = await reply.text();
    if (!reply.ok) throw new Error(answer);
  }
}

/** The emulator's own watcher skips hidden folders, but this request has it load the functions again. */
function reloadFunctions(): void {
  fetch(`${HUB_URL}/functions/enableBackgroundTriggers`, { method: 'PUT' }).catch(console.error);
}

async function saveBar(stopEmulators: () => Promise<void>, folder: string): Promise<void> {
  console.log('\nSaving the bar…');
  await stopEmulators();
  if (!isExport(EXPORTED))
    throw new Advice(`The bar could not be saved, and ${folder} is as it was: see ${EMULATORS_LOG}`);
  keepExport(EXPORTED, folder);
  console.log(`The bar is saved in ${resolve(folder)}`);
}

/** Opens the kept bar or a new sample one on the emulators, until the command ends. */
export async function openLocalBar({ data, isKept, catalogue, gateway }: StartOptions) {
  const emulators = await startEmulators(['auth', 'firestore', 'functions'], {
    flags: data ? ['--export-on-exit', EXPORTED, ...(isKept ? ['--import', resolve(data)] : [])] : [],
    async prepare() {
      rmSync(EXPORTED, { recursive: true, force: true });
      await watchFunctions(FUNCTIONS_ENTRY, FUNCTIONS);
      writeFileSync(
        `${FUNCTIONS}/.env.local`,
        `DEV_GATEWAY=${gateway}\nEXPO_PUBLIC_PORT_OFFSET=${PORT_OFFSET}\n`,
      );
    },
  });
  watchFile(`${FUNCTIONS}/index.js`, { interval: 200 }, reloadFunctions);

  const bar = await openBar({ projectId: PROJECT_ID, functionsUrl: FUNCTIONS_URL, settings: null });
  if (data && isKept) await Promise.all([bar.db.upgrade(), reviveSessions(data)]);
  const testers = await admitTesters(bar);
  if (!isKept) await seedSampleBar(bar, catalogue);

  // Only now, so that a bar that is half seeded or half upgraded never replaces what the folder holds.
  if (data) beforeExit(() => saveBar(emulators.stop, data));
  return { ...testers, untilFailure: emulators.untilFailure };
}

export function greeting({ emails, passcode }: { emails: string[]; passcode: string }): string {
  const phonePorts = [PORTS.metro, PORTS.auth, PORTS.firestore, PORTS.functions].join(' ');
  const bundlerHint = PORT_OFFSET
    ? `  On either, set the bundler's port to ${PORTS.metro} in the Dev Menu.\n`
    : '';
  return `
Mokkiri is open. Ctrl-C closes it.

  Browser    ${APP_URL}  (use a private window for a second person)
  Passcode   ${passcode}
  Logins     ${emails.join(', ')}
  Password   ${PASSWORD}
  Mail       ${AUTH_URL}/emulator/v1/projects/${PROJECT_ID}/oobCodes

  iOS        npx expo run:ios --no-bundler  (simulator)
  Android    for port in ${phonePorts}; do adb reverse tcp:$port tcp:$port; done; npx expo run:android --no-bundler
${bundlerHint}`;
}
