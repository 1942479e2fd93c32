import { openBar, type Bar, type TestCaller } from '../../../dev/harness';
import { callerWith } from '../../../dev/harness/callers';
import type { Role } from '../../../domain/account/records';
import { OPERATIONS, type OperationName } from '../../../domain/operations';
import { sampleInput } from '../../support/sampleInput';

// Written out, not read from the table of operations, so that loosening a row there fails here.
const names = (list: string) => list.trim().split(/\s+/);
const FOR_ANYONE = names(`
  beginPasskeySignUp finishPasskeySignUp beginPasskeySignIn finishPasskeySignIn accountExists canSignTokens
  withdrawDevice browseMenu browseSake ping`);
const FOR_SIGNED_IN = names('createProfile resumeAccount abandonSignUp deleteAccount');
const FOR_GUESTS = names(`
  renameProfile beginAddingPasskey finishAddingPasskey listPasskeys removePasskey registerDevice poll
  checkIn chooseSeat checkOut callStaff withdrawCall
  placeOrder cancelOrder dismissCancellation paymentOptions pay payAtCounter
  paymentReceipt addressReceipt
  logScan saveRating deleteRating sakeReviews communityFeed followedReviews followedReviewers
  exportJournal previewJournal importJournal undoJournalImport attendance setComing earlierOrders ownOrder
  reviewer saveLine checkWording setKanpai reportReview`);
const FOR_STAFF = names(`
  wordQuestions saveReadings
  saveSake mergeSakes saveBrewery deleteBrewery previewImport runImport exportCatalogue
  reviewsToModerate setReviewHidden filteredWords setWordFiltered publishNotice withdrawNotice eventGuests
  saveFlight saveItem setWareOnMenu deleteWare saveCategory deleteCategory setHeadCount chargeCovers markSoldOut
  adjustStock setStockUnit setOnMenu pauseOrdering setPasscode answerCall moveGuest endVisit
  setHousePick openBottle placeTabOrder serveAtOnce guestRecord
  placeWalkInOrder advanceOrder recordPayment writeOff
  cutLine setComp setDiscount correctPayment voidPayment reinstateOrder dayBooks closeDay salesReport monthReport`);
const FOR_ADMINS = names(
  'listStaff findPeople setRole saveSettings saveCover switchPricing saveBadge refund resolveCharge reopenDay',
);

const LEVELS = [FOR_ANYONE, FOR_SIGNED_IN, FOR_GUESTS, FOR_STAFF, FOR_ADMINS];
const upTo = (level: string[]) =>
  LEVELS.slice(0, LEVELS.indexOf(level) + 1)
    .flat()
    .sort();

let bar: Bar;
beforeAll(async () => (bar = await openBar()));
afterAll(() => bar.close());

/** Keeps the token from before the change, as a phone does for up to an hour. */
async function changed(role: Role, fields: object) {
  const member = await bar.member(role);
  await bar.firestore.doc(`users/${member.userId}`).update(fields);
  return member;
}

test.each<[string, () => Promise<TestCaller>, string[]]>([
  ['someone signed out', async () => bar.visitor, FOR_ANYONE],
  ['someone with no profile', () => bar.member(null), FOR_SIGNED_IN],
  ['an admin being deleted', () => changed('admin', { deletedAt: 1 }), FOR_SIGNED_IN],
  ['a guest', () => bar.member('guest'), FOR_GUESTS],
  ['a guest whose record alone says admin', () => changed('guest', { role: 'admin' }), FOR_GUESTS],
  ['a demoted member of staff', () => changed('staff', { role: 'guest' }), FOR_GUESTS],
  ['a member of staff', () => bar.member('staff'), FOR_STAFF],
  ['an admin demoted to staff', () => changed('admin', { role: 'staff' }), FOR_STAFF],
  ['an admin', () => bar.member('admin'), FOR_ADMINS],
])('%s gets through to just the operations meant for them', async (_, newCaller, level) => {
  const caller = await newCaller();
  const reached: string[] = [];
  for (const [name, { input }] of Object.entries(OPERATIONS)) {
    // These change who the caller is.
    const who = FOR_SIGNED_IN.includes(name) ? await newCaller() : caller;
    const outcome = await who.call(name as OperationName, sampleInput(input) as never);
    if (outcome.ok || !['signed_out', 'no_profile', 'forbidden'].includes(outcome.refusal.code))
      reached.push(name);
  }
  expect(reached.sort()).toEqual(upTo(level));
});

test('a token that does not verify counts as signed out', async () => {
  const outcome = await callerWith(bar.route, 'not.a.token').call('paymentOptions', {});
  expect(outcome).toEqual({ ok: false, refusal: { code: 'signed_out' } });
});
