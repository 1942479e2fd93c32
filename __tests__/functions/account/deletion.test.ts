import { randomUUID } from 'node:crypto';
import { openBar, signIn, type Bar, type Member } from '../../../dev/harness';
import { readDay, refundOf } from '../../../dev/harness/till';
import { HOUR } from '../../../domain/time';
import { deleteAccount } from '../../../functions/src/account/deletion';
import { createProfile } from '../../../functions/src/account/profile';
import { renameProfile } from '../../../functions/src/account/rename';
import type { Database } from '../../../functions/src/database';
import { importJournal } from '../../../functions/src/journal/spreadsheets';
import { ADULT, newAuthenticator, passkeyMember, redeem } from '../../support/authenticator';
import { spendEvening } from '../../support/evening';
import { instanceOn, RecordingGateway } from '../../support/gateway';
import { journalOf } from '../../support/journal';
import { tracesOf } from '../../support/traces';

let bar: Bar;
let admin: Member;
beforeAll(async () => {
  bar = await openBar();
  admin = await bar.member('admin');
});
afterAll(() => bar.close());

async function reviewAndReact(sakeId: string, leaver: Member, other: Member) {
  const review = { sakeId, text: 'Pear and fresh snow.', editedAt: bar.now(), acceptsTerms: true };
  await Promise.all([
    leaver.ok('saveRating', { ...review, stars: 1 }),
    other.ok('saveRating', { ...review, stars: 5 }),
  ]);
  const { reviews } = await admin.ok('sakeReviews', { sakeId, order: 'highest', after: null });
  for (const [index, reader] of [leaver, other].entries()) {
    const reviewId = reviews[index]!.id;
    await reader.ok('setKanpai', { reviewId, raised: true });
    await reader.ok('reportReview', { reviewId, reason: 'spam' });
  }
}

/** Someone who has used everything, on both sides of the counter. */
async function regular() {
  const displayName = `常連${randomUUID().slice(0, 8)}`;
  const authorId = randomUUID();
  const [leaver, other] = await Promise.all([bar.member('staff', { displayName, authorId }), bar.member()]);
  const { userId } = leaver;
  const validity = { validFrom: bar.now() - HOUR, validTo: bar.now() + HOUR };
  await leaver.ok('setPasscode', { passcodeId: randomUUID(), code: '482913', ...validity });
  await leaver.call('checkIn', { code: '000000' });
  const [evening] = await Promise.all([spendEvening(bar, leaver, admin), spendEvening(bar, other, leaver)]);
  await leaver.ok('logScan', { sakeId: evening.sake.id, scannedAt: null });
  await journalOf(bar).daysAgo(2, () => reviewAndReact(evening.sake.id, leaver, other));
  await other.ok('communityFeed', { authorId: null, after: null });
  await leaver.ok('saveLine', { text: 'Warm junmai, please' });
  const noticeId = randomUUID();
  const notice = { id: noticeId, titleJa: '試飲会', titleEn: '', bodyJa: '7時から', bodyEn: '' };
  await leaver.ok('publishNotice', { ...notice, event: { date: '2099-01-15', places: null } });
  await leaver.ok('setComing', { noticeId, coming: true });
  const options = await leaver.ok('beginAddingPasskey', {});
  await leaver.ok('finishAddingPasskey', newAuthenticator(bar.controls.siteUrl).create(options));
  await bar.db.atomically((tx) => {
    const id = `${userId}_phone`;
    tx.set('notebooks', userId, { userId, notes: { glass: 'With Ren, by the window' } });
    tx.set('lists', userId, { wantToTry: [evening.sake.id] });
    tx.set('lists', other.userId, { followedAuthors: ['mio', authorId], blockedAuthors: [authorId] });
    tx.set('deviceTokens', id, { id, userId, channelId: 'phone', platform: 'ios', updatedAt: bar.now() });
  });
  const traces = () => tracesOf(bar, userId, displayName, leaver.email, authorId);
  return { leaver, other, evening, traces };
}

const servicesOn = (db: Database) => ({ ...instanceOn(bar, new RecordingGateway()), db });

/** Runs a deletion on a server that fails after the given number of commits. True if it got to the end. */
function deleteWithin(commits: number, { userId }: { userId: string }): Promise<boolean> {
  let left = commits;
  const services = servicesOn({
    ...bar.db,
    atomically: (work) => (left-- > 0 ? bar.db.atomically(work) : Promise.reject(new Error('down'))),
  });
  return deleteAccount({}, { userId, role: null, signedInAt: Date.now() }, services).then(
    () => true,
    () => false,
  );
}

describe('after a deletion', () => {
  let gone: Awaited<ReturnType<typeof regular>>;
  let tracesBefore: string[];
  const dayReport = () => readDay(admin, gone.evening.businessDay);
  let reportBefore: Awaited<ReturnType<typeof dayReport>>['report'];

  beforeAll(async () => {
    gone = await regular();
    tracesBefore = await gone.traces();
    reportBefore = (await dayReport()).report;
    await gone.leaver.ok('deleteAccount', {});
  });

  test('the id, name and address are in no collection and not in Auth', async () => {
    const used =
      'auth checkInLocks communityPack deviceTokens eventPlaces journals kanpais lists notebooks orders passcode passkeys ratings reports reviewPacks reviewers reviews tastings till users visits';
    expect(tracesBefore).toEqual(expect.arrayContaining(used.split(' ')));
    expect(await gone.traces()).toEqual([]);
  });

  test('a follower keeps their other follows', async () => {
    expect(await bar.db.get('lists', gone.other.userId)).toEqual({
      followedAuthors: ['mio'],
      blockedAuthors: [],
    });
  });

  test('the day’s takings are unchanged', async () => {
    expect(reportBefore.takings.totalJpy).toBe(1760);
    expect((await dayReport()).report.takings).toEqual(reportBefore.takings);
  });

  test('a debt stays on the board by seat, and what was not poured is cancelled and restocked', async () => {
    const { sake, unpaid, preparing } = gone.evening;
    expect(await bar.db.get('orders', unpaid)).toMatchObject({
      open: true,
      seat: 'Counter 3',
      guestName: null,
    });
    expect(await bar.db.get('orders', preparing)).toMatchObject({ open: false, status: 'cancelled' });
    expect((await bar.db.get('menu', 'current'))?.offers[sake.id]?.items).toMatchObject([
      { stockServings: 8 },
    ]);
  });

  test('averages and kanpai counts are those of the guests who remain', async () => {
    const { id: sakeId, packId } = gone.evening.sake;
    expect((await bar.db.get('scores', packId))?.sakes[sakeId]).toMatchObject({
      ratingAvg: 5,
      ratingCount: 1,
    });
    const { reviews } = await admin.ok('sakeReviews', { sakeId, order: 'newest', after: null });
    expect(reviews).toMatchObject([{ stars: 5, kanpaiCount: 0 }]);
  });

  test('staff can open, refund and export the guest’s order, with no name', async () => {
    const { paid, businessDay } = gone.evening;
    await admin.ok('refund', refundOf({ id: paid }));
    const order = (await dayReport()).orders.find(({ id }) => id === paid)!;
    expect(order).toMatchObject({ paymentStatus: 'refunded', userId: null, guestName: null });
    const { base64 } = await admin.ok('monthReport', { month: businessDay.slice(0, 7), locale: 'en' });
    const sheet = Buffer.from(base64, 'base64').toString();
    expect(sheet).toContain(order.receipt!.number);
    expect(sheet).not.toContain('常連');
  });

  test('the old token can repeat the deletion, and bring nothing back', async () => {
    const { leaver, traces } = gone;
    // Production lets a deleted user's token through for an hour and the emulator does not, so this calls the handlers.
    const caller = { userId: leaver.userId, role: 'staff' } as const;
    await deleteAccount({}, caller, servicesOn(bar.db));
    await expect(createProfile(ADULT, caller, servicesOn(bar.db))).rejects.toThrow('signed_out');
    await expect(renameProfile(ADULT, caller, servicesOn(bar.db))).rejects.toThrow('no_profile');
    expect(await traces()).toEqual([]);
  });
});

test('an import that was under way on another phone leaves nothing behind the deletion', async () => {
  const leaver = await bar.member();
  const overtaken = servicesOn({
    ...bar.db,
    atomically: (work) => leaver.ok('deleteAccount', {}).then(() => bar.db.atomically(work)),
  });
  const upload = {
    file: { name: 'journal.csv', base64: btoa('Name\nJikon') },
    dateOrder: null,
    importedAt: 1,
  };
  await expect(importJournal(upload, { userId: leaver.userId, role: 'guest' }, overtaken)).rejects.toThrow(
    'no_profile',
  );
  expect(await bar.db.get('notebooks', leaver.userId)).toBeUndefined();
});

describe('an interrupted deletion', () => {
  test('closes the account at once, and finishes however often it is cut short', async () => {
    const { leaver, evening, traces } = await regular();
    expect(await deleteWithin(1, leaver)).toBe(false);
    expect(await leaver.call('checkIn', { code: '482913' })).toMatchObject({
      refusal: { code: 'no_profile' },
    });

    for (let commits = 2; !(await deleteWithin(commits, leaver)); commits++) expect(commits).toBeLessThan(30);
    expect(await traces()).toEqual([]);
    const { id, packId } = evening.sake;
    expect((await bar.db.get('scores', packId))?.sakes[id]).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  test('can be finished by someone with only a passkey, after signing in again', async () => {
    const member = await passkeyMember(bar);
    await deleteWithin(1, member);
    const assertion = member.device.present(await bar.visitor.ok('beginPasskeySignIn', {}));
    const returning = await redeem(bar, await bar.visitor.ok('finishPasskeySignIn', assertion));
    expect(await returning.ok('resumeAccount', {})).toBe('leaving');
    await returning.ok('deleteAccount', {});
    expect(await tracesOf(bar, member.userId)).toEqual([]);
  });

  test('is not mistaken for a sign-up when only the Auth user is left', async () => {
    const member = await bar.member();
    jest.spyOn(bar.auth, 'deleteUser').mockRejectedValueOnce(new Error('down'));
    await deleteWithin(Infinity, member);
    const returning = bar.as(await signIn(member.email));
    expect(await returning.ok('resumeAccount', {})).toBe('leaving');
    expect(await returning.call('createProfile', ADULT)).toMatchObject({
      refusal: { code: 'being_deleted' },
    });
  });
});
