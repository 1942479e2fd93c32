import { fireEvent, screen } from '@testing-library/react-native';
import { packOf } from '../../../dev/harness/packs';
import { draftBrewery, draftOffer, draftSake, type OfferOptions } from '../../../dev/harness/sakes';
import type { SakeDraft } from '../../../domain/catalogue/drafts';
import { EMPTY_MENU } from '../../../domain/menu/records';
import SakeDetailScreen from '../../../src/screens/SakeDetailScreen';
import { memberStore, renderScreen } from '../../support/renderScreen';

function show(fields: Partial<SakeDraft>, offer?: OfferOptions) {
  const brewery = draftBrewery({ founded: 1908, historyJa: '雪深い里の蔵です。' });
  const sake = draftSake({ breweryId: brewery.id, ...fields });
  const store = memberStore({
    catalogue: { 'pack-0': packOf([sake], [brewery]) },
    menu: { current: { ...EMPTY_MENU, ...(offer && { offers: { [sake.id]: draftOffer(sake.id, offer) } }) } },
  });
  renderScreen(SakeDetailScreen, { store, params: { sakeId: sake.id } });
}

const gauge = (name: RegExp) => screen.getByRole('img', { name });

test('a flavour that nobody recorded is said to be missing, not drawn as a 3', () => {
  show({ abv: null });
  expect(gauge(/^Sweet to Dry: Not recorded$/)).toBeOnTheScreen();
  expect(gauge(/^Light to Rich: Not recorded$/)).toBeOnTheScreen();
  expect(screen.queryByText(/% ABV/)).toBeNull();
});

test('only the level that was worked out from SMV and acidity is called an estimate', () => {
  show({ smv: 12, acidity: 1.5, lightRich: 2 });
  expect(gauge(/^Sweet to Dry: 5 of 5 .* Estimate$/)).toBeOnTheScreen();
  expect(gauge(/^Light to Rich: 2 of 5 · Light and smooth$/)).toBeOnTheScreen();
  expect(screen.getByText('+12')).toBeOnTheScreen();
});

test('notes and history with no English fall back to the Japanese', () => {
  show({ notesJa: 'メロンの香り。' });
  expect(screen.getByText('メロンの香り。')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('tab', { name: 'Brewery' }));
  for (const text of ['雪深い里の蔵です。', 'Niigata · Chubu', 'Founded 1908'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('an ¥800 serving is offered at ¥880, with its tax', () => {
  show({}, {});
  expect(screen.getByRole('button', { name: 'Add to cart · ¥880' })).toBeEnabled();
  expect(screen.getByText(/tax incl/)).toBeOnTheScreen();
});

test.each([
  ['Sold out', {}, { items: [{ stockServings: 0 }] }],
  ['Not on tonight’s menu', {}, undefined],
  ['No longer stocked', { archived: true }, undefined],
])('“%s” cannot be ordered, and can still be rated', (reason, fields, offer) => {
  show(fields, offer);
  expect(screen.getAllByText(reason).at(-1)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add to cart/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'Rate' })).toBeEnabled();
});
