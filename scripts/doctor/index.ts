import { applicationDefault } from 'firebase-admin/app';
import { readReleaseSettings } from '../build/settings';
import { runOnProject } from '../operator';
import { visit, type Deployment } from './check';
import { examine } from './examine';

async function signInToGoogle(project: string): Promise<Deployment['askGoogle']> {
  const { access_token } = await applicationDefault().getAccessToken();
  const headers = { authorization: `Bearer ${access_token}`, 'x-goog-user-project': project };
  return async <Answer>(api: string, path: string) => {
    const reply = await visit(`https://${api}.googleapis.com/v1/${path}`, { headers });
    if (!reply?.ok) throw new Error(`${api}.googleapis.com answered ${reply?.status ?? 'nothing'}.`);
    return (await reply.json()) as Answer;
  };
}

runOnProject({
  usage: `Usage: npm run doctor -- --project PROJECT_ID

Checks a deployed bar against this release and its .env, and says how to mend what is wrong.`,
  operands: 0,
  async run({ db }, project) {
    const settings = readReleaseSettings();
    if (settings.FIREBASE_PROJECT_ID !== project)
      throw new Error(`The settings in .env are for ${settings.FIREBASE_PROJECT_ID}, not ${project}.`);
    const emulator = process.env.FIRESTORE_EMULATOR_HOST;
    const { lines, healthy } = await examine({
      settings,
      db,
      firestoreUrl: emulator ? `http://${emulator}` : 'https://firestore.googleapis.com',
      askGoogle: emulator ? null : await signInToGoogle(project),
    });
    if (!healthy) process.exitCode = 1;
    return lines.join('\n');
  },
});
