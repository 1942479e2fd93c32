import Papa from 'papaparse';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { noProgress } from '../../../domain/journal/progress';
import { journalOf, UNTAPPD_EXPORT, type Journal } from '../../support/journal';

let bar: Bar, journal: Journal, guest: Member;
beforeAll(async () => {
  bar = await openBar();
  journal = journalOf(bar);
});
beforeEach(async () => (guest = await bar.member()));
afterAll(() => bar.close());

const upload = (text: string | Buffer) => ({
  file: { name: 'journal.csv', base64: Buffer.from(text).toString('base64') },
  dateOrder: null,
});
const bringIn = (member: Member, file: ReturnType<typeof upload>, importedAt = 1) =>
  member.call('importJournal', { ...file, importedAt });
const exported = async (member: Member, locale: 'ja' | 'en') =>
  Buffer.from((await member.ok('exportJournal', { locale })).base64, 'base64');

test.each(['ja', 'en'] as const)(
  'an export in %s adds nothing to its own journal, and all of it, privately, to a new one',
  async (locale) => {
    const [staff, heir, glass, { sake: unserved }] = await Promise.all([
      bar.member('staff'),
      bar.member(),
      bar.addSake(),
      bar.addSake(),
    ]);
    await journal.serve(staff, guest, [glass]);
    await journal.rate(guest, glass.sake, 4, '=Melon, "and" snow\nin two lines');
    await journal.rate(guest, unserved, 2);
    await bringIn(guest, upload('Name,Brewery,Prefecture,Place,Stars\n而今,木屋正酒造,Mie,Kyoto,5'));

    const file = upload(await exported(guest, locale));
    expect(await guest.ok('previewJournal', file)).toMatchObject({
      toAdd: 0,
      alreadyHeld: 3,
      remarks: [],
      ignoredHeadings: [],
    });
    await Promise.all([bringIn(heir, file), bringIn(heir, file)]);
    expect((await journal.ownEntriesOf(heir)).sort((a, b) => a.stars! - b.stars!)).toMatchObject([
      { sakeId: unserved.id, stars: 2 },
      { sakeId: glass.sake.id, stars: 4, note: '=Melon, "and" snow\nin two lines' },
      { sakeId: null, name: '而今', brewery: '木屋正酒造', prefecture: 'mie', place: 'Kyoto', date: null },
    ]);
    expect(await journal.progressOf(heir)).toEqual(noProgress(heir.userId));
    expect(await journal.scoreOf(glass.sake)).toMatchObject({ ratingCount: 1 });
    expect(await journal.reviewsOf(glass.sake, staff)).toHaveLength(1);
  },
);

test('no text in an export can run as a formula', async () => {
  await bringIn(guest, upload('Name,Note\n@risk,=1+1'));
  const { data } = Papa.parse((await exported(guest, 'en')).toString(), { header: true });
  expect(data).toMatchObject([{ Name: "'@risk", Note: "'=1+1" }]);
});

test('of an Untappd export only the sakes are taken, and a listed one is recognised', async () => {
  const { sake } = await bar.addSake({ nameEn: 'Kawakaze Dry', brewery: { nameEn: 'Kawakaze' } });
  expect(await guest.ok('previewJournal', upload(UNTAPPD_EXPORT))).toMatchObject({
    notTasted: 2,
    first: [
      {
        sakeId: null,
        name: 'Hoshizora 45',
        brewery: 'Hoshi Shuzo',
        stars: 4,
        note: 'Pear, then rice',
        date: '2024-03-01',
        place: 'The Cellar',
      },
      { sakeId: sake.id, stars: null },
    ],
  });
});

test('3,000 rows are imported once, two glasses of one sake stay two, and undoing keeps what was there before', async () => {
  await bringIn(guest, upload('Name\nTwice\nTwice'));
  const file = upload(['Name', ...Array.from({ length: 3000 }, (_, row) => `Sake ${row}`)].join('\n'));
  const importedAt = 2;
  await bringIn(guest, file, importedAt);
  // As after a lost reply, and then as on another day.
  expect([await bringIn(guest, file, importedAt), await bringIn(guest, file, 3)]).toMatchObject([
    { result: { added: 3000 } },
    { result: { added: 0 } },
  ]);
  expect(await journal.ownEntriesOf(guest)).toHaveLength(3002);
  await guest.ok('undoJournalImport', { importedAt });
  expect(await journal.ownEntriesOf(guest)).toMatchObject([{ name: 'Twice' }, { name: 'Twice' }]);
});

test('nothing is imported past the limit, or while a date can be read two ways', async () => {
  const tooMany = upload(['Name', ...Array.from({ length: 10_001 }, (_, row) => `Sake ${row}`)].join('\n'));
  expect(await bringIn(guest, tooMany)).toMatchObject({ refusal: { code: 'notebook_full' } });
  expect(await bringIn(guest, upload('Name,Date\nDassai,3/4/2026'))).toMatchObject({
    refusal: { code: 'sheet_unanswered' },
  });
  expect(await journal.ownEntriesOf(guest)).toEqual([]);
});
