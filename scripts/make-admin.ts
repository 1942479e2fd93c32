import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { makeAdmin } from '../functions/src/account/makeAdmin';
import { openDatabase } from '../functions/src/database';

const USAGE = `Usage: npm run admin -- --project PROJECT_ID EMAIL_OR_MEMBER_CODE

Makes an admin of someone who has signed up in the app. The member code is in their Settings.
Needs the project's credentials: run "gcloud auth application-default login" first.`;

async function main(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) return USAGE;
  const [who, ...extra] = positionals;
  if (!values.project || !who || extra.length > 0) throw new Error(USAGE);

  const app = initializeApp({ projectId: values.project });
  const admin = await makeAdmin({ db: openDatabase(getFirestore(app)), auth: getAuth(app) }, who);
  return `${admin.displayName} (${admin.memberCode}) is now an admin of ${values.project}.`;
}

main().then(console.log, (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
