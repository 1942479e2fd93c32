import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { sendRequest } from '../../../src/api/operations';
import { shareFile } from '../../../src/device/share';
import { BUSY_BAR_IDS, BUSY_BAR_REPLIES, busyBarStore } from '../../support/busyBar';
import { renderApp } from '../../support/renderApp';

jest.mock('../../../src/api/operations');
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.useFakeTimers();

const CONTENTS: Record<string, string> = { 'application/pdf': '%PDF', 'image/png': 'PNG', 'text/csv': 'a,b' };
const CSV = { fileName: 'list.csv', mimeType: 'text/csv', base64: btoa('a,b') };
const REPLIES = { ...BUSY_BAR_REPLIES, poll: [], monthReport: CSV, exportCatalogue: CSV };
const FAILED = 'The file couldn’t be shared';

const SHARES = {
  Receipt: ['Share as PDF', /\/receipt-20270108-001\.pdf$/, 'application/pdf'],
  PaymentReceipt: ['Share as PDF', /\/receipt-P20270108-001\.pdf$/, 'application/pdf'],
  SeatCards: ['Print 2 cards', /\/mokkiri-seat-cards\.pdf$/, 'application/pdf'],
  Labels: ['Make a PDF', /\/mokkiri-labels\.pdf$/, 'application/pdf'],
  BottleQr: ['Share or print the image', /\/Dassai[^/]*\.png$/, 'image/png'],
  TastingPicture: ['Share picture', /\/mokkiri-2027-01-08\.png$/, 'image/png'],
  Closing: ['Share the CSV', /\/list\.csv$/, 'text/csv'],
  Import: ['Export your list', /\/list\.csv$/, 'text/csv'],
} as const;
type Route = keyof typeof SHARES;

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
const button = (name: string) => screen.getByRole('button', { name: new RegExp(name) });

async function press(name: string) {
  fireEvent.press(button(name));
  await settle();
}

async function shareFrom(route: Route) {
  renderApp(busyBarStore(), { name: route, params: BUSY_BAR_IDS });
  await settle();
  if (route === 'Labels') await press('Select all');
  await press(SHARES[route][0]);
}

beforeEach(() => {
  jest.mocked(Share.open).mockReset();
  jest.mocked(generatePDF).mockResolvedValue({ filePath: '/cache/random.pdf', base64: btoa('%PDF') });
  jest.mocked(captureRef).mockResolvedValue(btoa('PNG'));
  jest
    .mocked(sendRequest)
    .mockImplementation(async (name) => ({ ok: true, result: REPLIES[name]!, serverTime: Date.now() }));
});

test.each(Object.keys(SHARES) as Route[])(
  '%s says when the share sheet fails, and hands it a named file at the next try',
  async (route) => {
    const [label, name, type] = SHARES[route];
    jest.mocked(Share.open).mockRejectedValueOnce(new Error('not_available'));
    await shareFrom(route);
    expect(screen.getByText(FAILED)).toBeOnTheScreen();

    await press('^OK$');
    await press(label);
    const [options] = jest.mocked(Share.open).mock.calls[1]!;
    // The library would otherwise reject when the sheet is merely dismissed.
    expect(options).toEqual({ url: expect.stringMatching(name), type, failOnCancel: false });
    expect(await new File(options.url!).text()).toBe(CONTENTS[type]);
    expect(screen.queryByText(FAILED)).toBeNull();
  },
);

test('a PDF is asked for as the bytes of a white A4 page, with no inset and no backgrounds', async () => {
  await shareFrom('SeatCards');
  expect(generatePDF).toHaveBeenLastCalledWith({
    html: expect.stringContaining('Counter 1'),
    width: 595,
    height: 842,
    padding: 0,
    bgColor: '#ffffff',
    base64: true,
  });
});

test.each(['BottleQr', 'TastingPicture'] as const)('%s pictures a view that Android keeps', async (route) => {
  await shareFrom(route);
  const [view, options] = (captureRef as jest.Mock).mock.lastCall;
  expect([view.current.props.collapsable, options]).toEqual([false, { format: 'png', result: 'base64' }]);
});

const noSpace = () => {
  throw new Error('No space left');
};

test.each<[string, Route, () => void]>([
  ['a PDF that cannot be made', 'Receipt', () => jest.mocked(generatePDF).mockRejectedValue(new Error())],
  ['an empty PDF', 'Labels', () => jest.mocked(generatePDF).mockResolvedValue({ filePath: '' })],
  [
    'a view that cannot be drawn',
    'TastingPicture',
    () => jest.mocked(captureRef).mockRejectedValue(new Error()),
  ],
  ['a full phone', 'Closing', () => jest.spyOn(File.prototype, 'write').mockImplementationOnce(noSpace)],
])('%s is reported, and no share sheet opens', async (_, route, breakIt) => {
  breakIt();
  await shareFrom(route);
  expect(screen.getByText(FAILED)).toBeOnTheScreen();
  expect(Share.open).not.toHaveBeenCalled();
});

test.each(['Receipt', 'Closing'] as const)('%s opens no second share sheet over the first', async (route) => {
  jest.mocked(Share.open).mockReturnValue(new Promise(() => undefined));
  await shareFrom(route);
  await press(SHARES[route][0]);
  expect(Share.open).toHaveBeenCalledTimes(1);
});

test('a file named after any sake gets an address that Android accepts', async () => {
  await shareFile({ fileName: 'No.6[S/type].png', mimeType: 'image/png', base64: btoa('picture') });
  expect(jest.mocked(Share.open).mock.lastCall![0].url).toMatch(/\/No\.6_S_type_\.png$/);
});
