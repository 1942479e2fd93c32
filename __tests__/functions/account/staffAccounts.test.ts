import { spawnSync } from 'node:child_process';
import { getAuth } from 'firebase-admin/auth';
import { EMULATOR_ENVIRONMENT } from '../../../dev/emulators';
import { openBar, signIn, type Bar } from '../../../dev/harness';
import { appOf } from '../../../dev/server/firestores';
import { memberCodeOf } from '../../../domain/account/profile';
import { makeAdmin } from '../../../functions/src/account/makeAdmin';
import { passkeyMember } from '../../support/authenticator';

let bar: Bar;
beforeAll(async () => (bar = await openBar()));
afterEach(() => bar.firestore.recursiveDelete(bar.firestore.collection('users')));
afterAll(() => bar.close());

const codeOf = async ({ userId }: { userId: string }) => memberCodeOf((await bar.db.get('users', userId))!);

/** By the record, then by the claims. */
const rolesOf = async ({ userId }: { userId: string }) => [
  (await bar.db.get('users', userId))?.role,
  (await bar.auth.getUser(userId)).customClaims?.role,
];

test('an admin finds people by the start of a name, an address or a member code', async () => {
  const [admin, haru, haruka] = await Promise.all([
    bar.member('admin'),
    bar.member('guest', { displayName: 'Haru' }),
    passkeyMember(bar, 'Haruka'),
    bar.member('guest', { displayName: '春𠮷' }),
  ]);
  const namesFor = async (query: string) =>
    (await admin.ok('findPeople', { query })).map(({ displayName }) => displayName);
  expect(await namesFor('haru')).toEqual(['Haru', 'Haruka']);
  expect(await namesFor('春')).toEqual(['春𠮷']);
  expect(await namesFor(haru.email)).toEqual(['Haru']);
  expect(await namesFor(await codeOf(haruka))).toEqual(['Haruka']);
  expect(await namesFor('nobody@mokkiri.test')).toEqual([]);
  expect(await namesFor('half@')).toEqual([]);
});

test('people are found by any word of their name, as it is now', async () => {
  const [admin, renamed] = await Promise.all([
    bar.member('admin'),
    bar.member('guest', { displayName: 'Aki Mori' }),
    bar.member('guest', { displayName: 'Natsu Satō' }),
    bar.member('guest', { displayName: '鈴木フユ' }),
  ]);
  await renamed.ok('renameProfile', { displayName: 'Aki McAllister-Hayashi' });
  const namesFor = async (query: string) =>
    (await admin.ok('findPeople', { query })).map(({ displayName }) => displayName);
  expect(await namesFor('sato')).toEqual(['Natsu Satō']);
  expect(await namesFor('ふゆ')).toEqual(['鈴木フユ']);
  expect(await namesFor('ＭＣＡＬＬＩＳＴＥＲ hay')).toEqual(['Aki McAllister-Hayashi']);
  expect([...(await namesFor('mori')), ...(await namesFor('mcallister x'))]).toEqual([]);
});

test('a promotion reaches the record and the claims, and a demotion bites before the token expires', async () => {
  const [admin, { userId, email }] = await Promise.all([bar.member('admin'), bar.member()]);
  await admin.ok('setRole', { userId, role: 'staff' });
  expect(await admin.ok('listStaff', {})).toMatchObject([
    { role: 'admin' },
    { userId, email, role: 'staff' },
  ]);
  const staff = bar.as(await signIn(email));
  expect(await staff.call('filteredWords', {})).toMatchObject({ ok: true });
  expect(await staff.call('setRole', { userId, role: 'admin' })).toMatchObject({
    refusal: { code: 'forbidden' },
  });

  await admin.ok('setRole', { userId, role: 'guest' });
  expect(await rolesOf(staff)).toEqual(['guest', 'guest']);
  expect(await staff.call('filteredWords', {})).toMatchObject({ refusal: { code: 'forbidden' } });
});

test('the last admin can be neither demoted nor deleted', async () => {
  const [admin] = await Promise.all([bar.member('admin'), bar.member('admin', { deletedAt: Date.now() })]);
  const refused = { refusal: { code: 'last_admin' } };
  expect(await admin.call('setRole', { userId: admin.userId, role: 'staff' })).toMatchObject(refused);
  expect(await admin.call('deleteAccount', {})).toMatchObject(refused);
  expect(await rolesOf(admin)).toEqual(['admin', 'admin']);
});

test('when two admins step down at once, one stays', async () => {
  const admins = await Promise.all([bar.member('admin'), bar.member('admin')]);
  await Promise.all(admins.map((admin) => admin.call('setRole', { userId: admin.userId, role: 'guest' })));
  expect((await Promise.all(admins.map(rolesOf))).sort()).toEqual([
    ['admin', 'admin'],
    ['guest', 'guest'],
  ]);
});

describe('the operator’s command', () => {
  test('makes an admin by confirmed address or by member code', async () => {
    const [byEmail, byCode] = await Promise.all([bar.member(), passkeyMember(bar)]);
    await makeAdmin(bar, byEmail.email);
    await makeAdmin(bar, await codeOf(byCode));
    expect([...(await rolesOf(byEmail)), ...(await rolesOf(byCode))]).toEqual(Array(4).fill('admin'));
  });

  test('runs from a terminal, and says how when it is given no project', async () => {
    const run = (...args: string[]) =>
      spawnSync(process.execPath, ['--import', 'tsx', 'scripts/make-admin.ts', ...args], {
        encoding: 'utf8',
        env: { ...process.env, ...EMULATOR_ENVIRONMENT },
      });
    const owner = await bar.member();
    const code = await codeOf(owner);
    expect(run(code)).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage:') });

    // Test bars share one Auth project, but the command takes both services from the project that it is given.
    await getAuth(appOf(bar.projectId)).createUser({ uid: owner.userId });
    expect(run('--project', bar.projectId, code).stdout).toContain(`Aoi (${code}) is now an admin`);
    expect(await bar.db.get('users', owner.userId)).toMatchObject({ role: 'admin' });
  });

  test('turns down an unconfirmed address, and someone who has not finished signing up', async () => {
    const [unconfirmed, unfinished] = await Promise.all([bar.member(), bar.member(null)]);
    await bar.auth.updateUser(unconfirmed.userId, { emailVerified: false });
    await expect(makeAdmin(bar, unconfirmed.email)).rejects.toThrow('not confirmed');
    await expect(makeAdmin(bar, unfinished.email)).rejects.toThrow('sign up in the app first');
    expect(await rolesOf(unconfirmed)).toEqual(['guest', 'guest']);
  });
});
