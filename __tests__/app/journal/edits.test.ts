import { selectNotes, writeNote } from '../../../src/store/journal/notebook';
import { rateSake, selectRating, selectRatings } from '../../../src/store/journal/ratings';
import { CATALOGUE, SAKES } from '../../support/catalogue';
import { memberStore, USER_ID } from '../../support/renderScreen';

const page = (id: string, glass: string) => [id, { userId: USER_ID, notes: { glass } }] as const;
const [first, second] = [page(USER_ID, 'Melon'), page(`${USER_ID}_1`, 'Pear')];

test.each([
  [first, second],
  [second, first],
])('a note that two phones put on different pages is edited where it is read (order %#)', (...pages) => {
  const store = memberStore({ notebook: Object.fromEntries(pages) });
  expect(selectNotes(store.getState())).toEqual({ glass: 'Melon' });
  store.dispatch(writeNote('glass', 'Rice'));
  expect(Object.values(store.getState().outbox.edits)).toMatchObject([{ id: USER_ID }]);
});

test('a merged sake’s id, as an old order has it, shows and changes the one rating', () => {
  const sakes = Object.values({ ...SAKES, kubota: { ...SAKES.kubota!, mergedInto: 'manju' } });
  const store = memberStore({ catalogue: { pack: { ...CATALOGUE, sakes } } });
  store.dispatch(rateSake('manju', { stars: 3, text: 'Melon' }));
  expect(selectRating(store.getState(), 'kubota')).toMatchObject({ stars: 3 });
  store.dispatch(rateSake('kubota', { stars: 5 }));
  expect(Object.values(selectRatings(store.getState()))).toMatchObject([{ stars: 5, text: 'Melon' }]);
});
