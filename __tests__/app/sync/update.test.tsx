import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FORMAT } from '../../../domain/format';
import { MINUTE } from '../../../domain/time';
import { listen } from '../../../src/api/feeds';
import { sendRequest } from '../../../src/api/operations';
import { writeOwnDocument } from '../../../src/api/ownDocuments';
import UpdateScreen from '../../../src/screens/UpdateScreen';
import { writeNote } from '../../../src/store/journal/notebook';
import { rateSake } from '../../../src/store/journal/ratings';
import { selectUpdateNeeded } from '../../../src/store/sync/edition';
import { keepFeedsLive } from '../../../src/store/sync/live';
import { keepSendingEdits } from '../../../src/store/sync/sendEdits';
import { deliver, EDITION, memberStore, renderScreen, USER_ID } from '../../support/renderScreen';

jest.mock('../../../src/api/feeds');
jest.mock('../../../src/api/operations');
jest.mock('../../../src/api/ownDocuments');
jest.mock('react-native-config', () => ({ APP_STORE_URL: 'https://apps.example/mokkiri' }));

const refuseWith = (code: 'update_required' | 'upgrading') =>
  jest.mocked(sendRequest).mockResolvedValue({ ok: false, refusal: { code } });

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers());

test('a build that the server has left behind asks to be updated, and keeps its outbox', async () => {
  refuseWith('update_required');
  jest.mocked(writeOwnDocument).mockResolvedValue({ ok: false, refusal: { code: 'forbidden' } });
  const store = memberStore();
  const stop = keepSendingEdits(store, USER_ID);
  store.dispatch(rateSake('kawakaze', { stars: 4, text: 'Melon' }));
  store.dispatch(writeNote('entry', 'Pear'));
  await jest.advanceTimersByTimeAsync(MINUTE);
  stop();
  const state = store.getState();
  expect([selectUpdateNeeded(state), Object.keys(state.outbox.edits).length, state.outbox.refusals]).toEqual([
    true,
    2,
    [],
  ]);
});

test.each([
  ['is being upgraded', { upgrading: true }, false],
  ['is still in an older format', { format: FORMAT - 1 }, false],
  ['is in a newer format', { format: FORMAT + 1 }, true],
])(
  'while the database %s, the phone neither listens to it nor writes it',
  async (_, change, updateNeeded) => {
    refuseWith('upgrading');
    jest.mocked(writeOwnDocument).mockResolvedValue({ ok: true, result: null });
    const heard = new Set<string>();
    jest.mocked(listen).mockImplementation(({ collection }) => {
      heard.add(collection);
      return () => heard.delete(collection);
    });
    const store = memberStore({ orders: {} });
    const stops = [keepFeedsLive(store, USER_ID, 'guest'), keepSendingEdits(store, USER_ID)];

    deliver(store, { edition: { current: { ...EDITION, id: 'second', ...change } } });
    store.dispatch(writeNote('entry', 'Pear'));
    await jest.advanceTimersByTimeAsync(MINUTE);
    expect([[...heard], store.getState().feeds.orders.loaded]).toEqual([['edition'], false]);
    expect(selectUpdateNeeded(store.getState())).toBe(updateNeeded);
    expect(writeOwnDocument).not.toHaveBeenCalled();

    deliver(store, { edition: { current: { ...EDITION, id: 'third' } } });
    expect(heard).toContain('visits');
    expect(writeOwnDocument).toHaveBeenCalledTimes(1);
    stops.forEach((stop) => stop());
  },
);

test('on a phone, the update screen leads to the store', () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  renderScreen(UpdateScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Update' }));
  expect(openURL).toHaveBeenCalledWith('https://apps.example/mokkiri');
  expect(screen.getByRole('button', { name: 'Use the browser for now' })).toBeOnTheScreen();
});
