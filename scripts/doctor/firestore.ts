import { readFile } from 'node:fs/promises';
import { usersInRole } from '../../domain/account/queries';
import { isMember } from '../../domain/account/records';
import { CURRENT, HEAD, type CollectionName } from '../../domain/collections';
import { FORMAT } from '../../domain/format';
import wanted from '../../firestore.indexes.json';
import { formatOf } from '../../functions/src/database/format';
import { deploy, NOT_EMULATED, visit, type Check } from './check';

const SECRETS: CollectionName[] = ['users', 'orders', 'passcode', 'passkeys'];

export const formatIsCurrent: Check = async ({ db, settings }) => {
  const format = formatOf(await db.get(HEAD, CURRENT));
  return format === FORMAT
    ? null
    : `It is format ${format}, and this release upgrades it to ${FORMAT}. ${deploy('functions', settings)}`;
};

export const strangerIsRefused: Check = async ({ firestoreUrl, settings }) => {
  const documents = `${firestoreUrl}/v1/projects/${settings.FIREBASE_PROJECT_ID}/databases/(default)/documents`;
  const replies = await Promise.all(SECRETS.map((name) => visit(`${documents}/${name}?pageSize=1`)));
  const open = SECRETS.filter((_, index) => replies[index]?.ok);
  if (open.length > 0) return `Anyone can read ${open.join(', ')}. ${deploy('firestore:rules', settings)}`;
  return replies.every((reply) => reply?.status === 403)
    ? null
    : 'Firestore did not answer. Create its default database in the Firebase console.';
};

/** A new project's own rules refuse a stranger too, and every guest with them. */
export const rulesAreOurs: Check = async ({ askGoogle, settings }) => {
  if (!askGoogle) return NOT_EMULATED;
  const { rulesetName } = await askGoogle<{ rulesetName: string }>(
    'firebaserules',
    `projects/${settings.FIREBASE_PROJECT_ID}/releases/cloud.firestore`,
  );
  const { source } = await askGoogle<{ source: { files: { content: string }[] } }>(
    'firebaserules',
    rulesetName,
  );
  return source.files[0]?.content === (await readFile('firestore.rules', 'utf8'))
    ? null
    : `Other rules are deployed. ${deploy('firestore:rules', settings)}`;
};

interface Index {
  /** Ends in `collectionGroups/COLLECTION/indexes/ID`. */
  name: string;
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
  state: 'CREATING' | 'READY' | 'NEEDS_REPAIR';
}

/** Firestore ends every index with the document's name. */
function describeIndex(collection: string | undefined, fields: Index['fields']): string {
  const own = fields.filter(({ fieldPath }) => fieldPath !== '__name__');
  return `${collection}(${own.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`).join(', ')})`;
}

export const indexesAreBuilt: Check = async ({ askGoogle, settings }) => {
  if (!askGoogle) return NOT_EMULATED;
  const { indexes = [] } = await askGoogle<{ indexes?: Index[] }>(
    'firestore',
    `projects/${settings.FIREBASE_PROJECT_ID}/databases/(default)/collectionGroups/-/indexes`,
  );
  const states = new Map(
    indexes.map(({ name, fields, state }) => [describeIndex(name.split('/').at(-3), fields), state]),
  );
  const ours = wanted.indexes.map(({ collectionGroup, fields }) => describeIndex(collectionGroup, fields));
  const [missing, broken, building] = [undefined, 'NEEDS_REPAIR', 'CREATING'].map((state) =>
    ours.find((index) => states.get(index) === state),
  );
  const mend = deploy('firestore:indexes', settings);
  if (missing) return `${missing} is missing. ${mend}`;
  if (broken) return `${broken} failed to build. Delete it in the Firebase console. ${mend}`;
  return building ? `${building} is still building. Wait a few minutes.` : null;
};

export const thereIsAnAdmin: Check = async ({ db, settings }) =>
  (await db.list(usersInRole({ role: 'admin' }))).some(isMember)
    ? null
    : `Nobody is. Sign up in the app, then run "npm run admin -- --project ${settings.FIREBASE_PROJECT_ID} YOUR_ADDRESS".`;
