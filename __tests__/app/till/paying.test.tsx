import { act, fireEvent, screen } from '@testing-library/react-native';
import { byId } from '../../../domain/lists';
import type { Order } from '../../../domain/orders/records';
import { DAY } from '../../../domain/time';
import { sendRequest } from '../../../src/api/operations';
import { PaymentSheet } from '../../../src/components/till/PaymentSheet';
import TonightScreen from '../../../src/screens/TonightScreen';
import { placedOrder, served } from '../../support/orders';
import { deliver, memberStore, renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/api/operations');

const order = served(placedOrder());

test('a retry that is declined after choosing the counter says so', async () => {
  const result = { status: 'failed', reason: 'declined' } as const;
  const atCounter: Order = { ...order, paymentStatus: 'failed', counterRequestedAt: order.createdAt };
  renderScreen(() => <PaymentSheet order={atCounter} inAppOffered onClose={jest.fn()} />);
  expect(screen.queryByText(/The payment was declined/)).toBeNull();

  jest
    .mocked(sendRequest)
    .mockImplementation(async (name) =>
      name === 'pay'
        ? { ok: true, result, serverTime: Date.now() }
        : { ok: false, refusal: { code: 'forbidden' } },
    );
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Retry payment' })));
  expect(screen.getByText(/The payment was declined/)).toBeOnTheScreen();
  expect(screen.getByText('Please pay at the counter')).toBeOnTheScreen();
});

test.each([
  [0, 'Your tab is paid'],
  [DAY, 'You’re not checked in'],
])('after the visit has ended, a tab paid %d ms ago says “%s”', (ago, title) => {
  const store = renderScreen(TonightScreen, { store: memberStore({ visit: {}, orders: byId([order]) }) });
  const paid: Order = { ...order, open: false, paymentStatus: 'paid', paidAt: Date.now() - ago };
  act(() => deliver(store, { orders: byId([paid]) }));
  expect(screen.getByText(title)).toBeOnTheScreen();
});
