import { openBar, type Bar } from '../../../dev/harness';
import { spoilLink } from '../../../dev/harness/badLink';
import { atOnce, place } from '../../../dev/harness/service';
import { MINUTE } from '../../../domain/time';
import { browseMenu, browseSake } from '../../../functions/src/bar/browse';
import { instanceOn, RecordingGateway } from '../../support/gateway';

let bar: Bar;
beforeEach(async () => (bar = await openBar()));
afterEach(() => bar.close());

test('a visitor reads the menu with its sakes and averages, and no review', async () => {
  const [{ sake }, guest] = await Promise.all([bar.addSake(), bar.member(), bar.addSake({ onMenu: false })]);
  await guest.ok('saveRating', {
    sakeId: sake.id,
    stars: 4,
    text: 'Melon.',
    editedAt: bar.now(),
    acceptsTerms: true,
  });

  const shown = await bar.visitor.ok('browseMenu', { heldTag: '' });
  expect(shown.settings.name).toBe('酒亭 もっきり');
  expect(shown.pack).toMatchObject({ sakes: [{ id: sake.id }], breweries: [{ id: sake.breweryId }] });
  expect(shown.scores.sakes[sake.id]).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect(JSON.stringify(shown)).not.toMatch(new RegExp(`Melon\\.|${guest.userId}`));
});

test('any sake opens by its id or its QR token, on the menu or not', async () => {
  const { sake } = await bar.addSake({ onMenu: false });
  const found = async (key: string) =>
    (await bar.visitor.ok('browseSake', { key })).pack.sakes.map(({ id }) => id);
  expect([await found(sake.id), await found(sake.qrToken), await found('__proto__')]).toEqual([
    [sake.id],
    [sake.id],
    [],
  ]);
});

test('a sale or a new sake shows within a minute, and sakes that the reader holds are not sent again', async () => {
  const [{ sake, item }, guest] = await Promise.all([bar.addSake(), bar.member()]);
  const { tag: heldTag } = await bar.visitor.ok('browseMenu', { heldTag: '' });
  const aMinuteOn = () => (bar.setClock(bar.now() + MINUTE), bar.visitor.ok('browseMenu', { heldTag }));

  await bar.seat(guest);
  await place(guest, item);
  const { menu, pack } = await aMinuteOn();
  expect([menu.offers[sake.id]!.items[0]!.stockServings, pack]).toEqual([item.stockServings - 1, null]);

  await bar.addSake();
  expect((await aMinuteOn()).pack!.sakes).toHaveLength(2);
});

test('a crowd costs no more reads than one visitor, whatever it asks for', async () => {
  await bar.addSake();
  bar.setClock(bar.now(), { frozen: true });
  const services = instanceOn(bar, new RecordingGateway());
  const calls: string[] = [];
  const mend = spoilLink((kind) => void calls.push(kind));
  await atOnce(100, (index) =>
    Promise.all([
      browseMenu({ heldTag: '' }, null, services),
      browseSake({ key: `guess-${index}` }, null, services),
    ]),
  );
  mend();
  // The head, the menu, and the edition with the settings; the catalogue and the scores.
  expect(calls.sort()).toEqual(['get', 'get', 'get', 'query', 'query']);
});
