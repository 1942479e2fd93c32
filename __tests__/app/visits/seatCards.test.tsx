import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import QRCode from 'qrcode';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { devConfig } from '../../../dev/app/config';
import { DEFAULT_SETTINGS } from '../../../domain/bar/records';
import SeatCardsScreen from '../../../src/screens/staff/SeatCardsScreen';
import { memberStore, renderScreen } from '../../support/renderScreen';

const openWith = (seats: string[]) =>
  renderScreen(SeatCardsScreen, {
    store: memberStore({ settings: { current: { ...DEFAULT_SETTINGS, name: 'Akari', seats } } }, 'staff'),
  });

test('each seat gets a card with its own link, six to a page, and its name stays text', async () => {
  jest.mocked(generatePDF).mockResolvedValue({ filePath: '', base64: 'JVBERg==' });
  openWith(['1', '2', '3', '4', '5', '6', '<b>A&B']);
  fireEvent.press(screen.getByText('Print 7 cards'));
  await waitFor(() => expect(Share.open).toHaveBeenCalled());

  const { html } = jest.mocked(generatePDF).mock.calls[0]![0];
  const [, first, second] = html.split('<section');
  expect([first, second].map((page) => page!.match(/<svg/g)!.length)).toEqual([6, 1]);
  expect(second).toContain('<h1>&#60;b&#62;A&#38;B</h1>');
  const link = `${devConfig.siteUrl}/sit?seat=%3Cb%3EA%26B&openExternalBrowser=1`;
  expect(second).toContain(await QRCode.toString(link, { type: 'svg' }));
});

test('a bar with no seats is told where they are named', () => {
  openWith([]);
  expect(screen.getByText(/named the seats in Bar settings/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Print/)).toBeNull();
});
