import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { Refused } from '../domain/refusal';
import type { Services } from '../functions/src/core/services';
import { openDatabase } from '../functions/src/database';

const CREDENTIALS = `Needs the project's credentials: run "gcloud auth application-default login" first.`;
const OLD_FORMAT =
  'The database is in an older format. Deploy this release and open the app once, then try again.';

interface Command {
  usage: string;
  /** How many arguments it takes beside `--project`. */
  operands: number;
  /** Resolves to what is printed. */
  run: (bar: Pick<Services, 'db' | 'auth'>, project: string, operands: string[]) => Promise<string>;
}

async function outputOf({ usage, operands, run }: Command): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, help: { type: 'boolean' } },
  });
  const help = `${usage}\n${CREDENTIALS}`;
  if (values.help) return help;
  if (!values.project || positionals.length !== operands) throw new Error(help);

  // Auth answers 403 to a person's own credentials unless they name a project to count against.
  // A service account's key needs none, and may lack the right to name one.
  if (!process.env.GOOGLE_APPLICATION_CREDENTIALS) process.env.GOOGLE_CLOUD_QUOTA_PROJECT ??= values.project;
  const app = initializeApp({ projectId: values.project });
  return run({ db: openDatabase(getFirestore(app)), auth: getAuth(app) }, values.project, positionals);
}

/** Runs a command against a deployed bar, with the operator's own credentials. */
export function runOnProject(command: Command): void {
  outputOf(command).then(console.log, (error: unknown) => {
    if (error instanceof Refused && error.refusal.code === 'upgrading') console.error(OLD_FORMAT);
    else console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
