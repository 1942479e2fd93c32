import type { Bar } from '../../dev/harness';

async function everyDocument({ firestore }: Bar): Promise<[string, unknown][]> {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs.map((doc): [string, unknown] => [doc.ref.path, doc.data()]));
}

async function everyAuthUser(bar: Bar, from?: string): Promise<[string, unknown][]> {
  const { users, pageToken } = await bar.auth.listUsers(1000, from);
  const page = users.map((user): [string, unknown] => [`auth/${user.uid}`, user.toJSON()]);
  return pageToken ? [...page, ...(await everyAuthUser(bar, pageToken))] : page;
}

/** Walks every collection and Auth, and names those in which any of the words appears, in a key or a value. */
export async function tracesOf(bar: Bar, ...words: string[]): Promise<string[]> {
  const entries = (await Promise.all([everyDocument(bar), everyAuthUser(bar)])).flat();
  const found = entries.filter((entry) => words.some((word) => JSON.stringify(entry).includes(word)));
  return [...new Set(found.map(([path]) => path.split('/')[0]!))].sort();
}
