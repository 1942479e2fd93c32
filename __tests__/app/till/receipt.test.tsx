import { act, fireEvent, screen } from '@testing-library/react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import type { Order } from '../../../domain/orders/records';
import { voided } from '../../../domain/till/corrections';
import { withDiscount } from '../../../domain/till/reductions';
import { refunded } from '../../../domain/till/settlement';
import { DAY } from '../../../domain/time';
import { i18n } from '../../../src/i18n';
import CartScreen from '../../../src/screens/CartScreen';
import ReceiptScreen from '../../../src/screens/ReceiptScreen';
import { requestedLines, selectCartTotals } from '../../../src/store/orders/checkout';
import { receiptHtml } from '../../../src/utils/receiptHtml';
import { describePayment, describeReceipt } from '../../../src/utils/receiptText';
import { addToCart, orderFrom, storeAtBar } from '../../support/menu';
import { FRIDAY_EVENING, placedOrder, served } from '../../support/orders';
import { memberStore, renderScreen } from '../../support/renderScreen';
import { paidBill, STAMP } from '../../support/till';

const ISSUER = {
  name: '酒亭 もっきり',
  address: '東京都台東区',
  contact: '',
  registrationNumber: 'T1234567890123',
};
const ja = i18n.getFixedT('ja');

const settled = (order: Order, issuer = {}) =>
  paidBill([order], { issuer: { ...ISSUER, ...issuer } }).orders[0]!;

function settledAndRefunded(order: Order, refund: object, issuer = {}) {
  const bill = paidBill([order], { issuer: { ...ISSUER, ...issuer } });
  return refunded(bill.orders[0]!, bill, { ...STAMP, id: 'refund', ...refund }).order;
}

const openReceipt = (order: Order) =>
  renderScreen(ReceiptScreen, {
    store: memberStore({ orders: { [order.id]: order } }),
    params: { orderId: order.id },
  });

/** The HTML that the PDF is made from. */
async function share() {
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Share as PDF' })));
  return jest.mocked(generatePDF).mock.lastCall![0].html;
}

const wordsOf = (html: string) => html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');

beforeEach(() => {
  jest.mocked(generatePDF).mockResolvedValue({ filePath: '/cache/random.pdf', base64: btoa('%PDF') });
});

test.each([
  { prices: [854], tax: '¥85', total: '¥939' },
  { prices: [855], tax: '¥85', total: '¥940' },
  { prices: [856], tax: '¥86', total: '¥942' },
  { prices: [106, 106], tax: '¥21', total: '¥233' },
])(
  'lines of $prices yen carry $tax of tax in the cart, the receipt and the PDF',
  async ({ prices, tax, total }) => {
    const menu = Object.fromEntries(
      prices.map((priceJpy, index) => [`Sake${index}`, { items: [{ priceJpy }] }]),
    );
    const store = storeAtBar(menu);
    const lines = requestedLines(Object.keys(menu).map((sakeId) => addToCart(store, sakeId)));
    const totals = new RegExp(`Consumption tax 10% ?${tax} ?Total ?${total}`);

    renderScreen(CartScreen, { store });
    expect(screen.root).toHaveTextContent(totals);

    const expectedTotalJpy = selectCartTotals(store.getState()).totalJpy;
    openReceipt(settled(orderFrom(store, { orderId: 'order', lines, note: '', expectedTotalJpy })));
    expect(screen.root).toHaveTextContent(totals);
    expect(wordsOf(await share())).toMatch(totals);
  },
);

test('a sake, a bar and a refund reason named like markup stay text', async () => {
  const name = '<b>&"';
  const store = storeAtBar({ Odd: { nameEn: name } });
  const lines = requestedLines([addToCart(store, 'Odd')]);
  renderScreen(CartScreen, { store });
  expect(screen.getByText(name)).toBeVisible();

  const order = orderFrom(store, { orderId: 'order', lines, note: '', expectedTotalJpy: 880 });
  openReceipt(settledAndRefunded(order, { reason: name }, { name }));
  expect(screen.getAllByText(name)).toHaveLength(3);
  const html = await share();
  expect(html).not.toContain('<b>');
  expect(html.match(/&#60;b&#62;&#38;&#34;/g)).toHaveLength(3);
});

test('a Japanese receipt carries all that a simplified qualified invoice needs', () => {
  const order = settled(placedOrder({ number: 42, qty: 2 }));
  const words = wordsOf(receiptHtml(describeReceipt(order, order.receipt!, ja, 'ja'), ja, 'ja'));
  for (const needed of [
    '適格簡易請求書',
    '酒亭 もっきり',
    '登録番号 T1234567890123',
    '領収書番号 20270108-042',
    '提供日時 2027年1月8日 19:00',
    '川風 90 ml × 2 ¥1,600',
    '10%対象（税込） ¥1,760',
    '消費税（10%） ¥160',
  ]) {
    expect(words).toContain(needed);
  }
});

test('without a registration number, nothing claims to be a qualified invoice', async () => {
  openReceipt(settled(placedOrder(), { registrationNumber: null }));
  expect(screen.getByText('Paid')).toBeVisible();
  expect(screen.queryByText(/qualified|Registration/)).toBeNull();
  expect(await share()).not.toMatch(/qualified|Registration/);
});

test('a refunded receipt is stamped with both dates', async () => {
  openReceipt(settledAndRefunded(placedOrder(), { at: FRIDAY_EVENING + 2 * DAY }));
  const stamps = /Paid ?2027\.01\.08 ?Refunded ?2027\.01\.10/;
  expect(screen.root).toHaveTextContent(stamps);
  expect(wordsOf(await share())).toMatch(stamps);
});

test('a payment’s receipt lists its orders, addressee and methods, with the rate and no sum of tax', () => {
  const { payment, orders } = paidBill(
    [placedOrder({ number: 7, priceJpy: 855 }), placedOrder({ number: 9, priceJpy: 855 })],
    {
      issuer: ISSUER,
      tenders: [
        { method: 'cash', amountJpy: 1000 },
        { method: 'card_terminal', amountJpy: 880 },
      ],
    },
  );
  const html = receiptHtml(
    describePayment({ payment: { ...payment, addressee: '<b>商事' }, orders }, ja, 'ja'),
    ja,
    'ja',
  );
  for (const needed of [
    '適格簡易請求書',
    '&#60;b&#62;商事 様',
    '領収書番号 P20270108-007',
    '注文9番 · 2027年1月8日 19:00 川風 × 1 ¥940',
    '現金 ¥1,000 · カード ¥880',
    '10%対象（税込） ¥1,880',
  ]) {
    expect(wordsOf(html)).toContain(needed);
  }
  expect(html).not.toMatch(/消費税|Aoi/);
});

test('a discount adds up on a receipt whose prices are before tax', () => {
  openReceipt(settled(withDiscount([placedOrder({ qty: 2 })], 100, STAMP)[0]!.order));
  expect(screen.root).toHaveTextContent(
    /¥1,600 ?Discount \(¥100 with tax\) ?−¥91 ?Subtotal ?¥1,509 ?Consumption tax 10% ?¥151 ?Total ?¥1,660/,
  );
});

test('a voided receipt says so, keeps its sum and cannot be shared', () => {
  const dueAgain = voided(paidBill([placedOrder()], { issuer: ISSUER }), STAMP).bookings[0]!.order;
  openReceipt(withDiscount([dueAgain], 80, STAMP)[0]!.order);
  expect(screen.root).toHaveTextContent(/¥880 ?Void ?2027\.01\.08/);
  expect(screen.queryByText(/^Paid$|qualified|Share as PDF/)).toBeNull();
});

test('an unpaid order has no receipt to share', () => {
  openReceipt(served(placedOrder()));
  expect(screen.getByText('No receipt yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Share as PDF' })).toBeNull();
});
