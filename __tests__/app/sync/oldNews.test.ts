import notifee from '@notifee/react-native';
import type { User } from '../../../domain/account/records';
import { byId } from '../../../domain/lists';
import type { Notice } from '../../../domain/notices/records';
import { SECOND } from '../../../domain/time';
import type { AppStore } from '../../../src/store';
import { keepNotifying } from '../../../src/store/notices/notifications';
import { keepOrders } from '../../../src/store/orders/past';
import { placedOrder } from '../../support/orders';
import { deliver, EDITION, memberStore, USER_ID } from '../../support/renderScreen';

const profile = { [USER_ID]: { id: USER_ID, locale: 'en', notifyOrders: true, notifyContent: true } as User };
const served = (number: number) => ({
  ...placedOrder({ number }),
  userId: USER_ID,
  status: 'served' as const,
});
const notices = byId([{ id: 'old', titleEn: 'Last spring', bodyEn: 'New sake' } as Notice]);

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(notifee.displayNotification).mockClear();
});

test.each<[string, (store: AppStore) => void]>([
  ['a guest looks back at earlier orders', (store) => store.dispatch(keepOrders([served(1)]))],
  [
    'a rebuild makes the phone fetch everything again',
    (store) => {
      deliver(store, { edition: { current: { ...EDITION, id: 'rebuilt' } } });
      deliver(store, { profile, orders: byId([served(1)]), notices });
    },
  ],
])('the past rings no notification when %s', async (_, fetchThePast) => {
  const store = memberStore({ profile, orders: {}, notices: {} });
  const stop = keepNotifying(store);
  await jest.advanceTimersByTimeAsync(SECOND);
  fetchThePast(store);
  await jest.advanceTimersByTimeAsync(SECOND);
  deliver(store, { orders: byId([served(2)]) });
  await jest.advanceTimersByTimeAsync(SECOND);
  stop();
  expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
    [{ title: 'Order 2 has been served' }],
  ]);
});
