import { act, fireEvent, screen } from '@testing-library/react-native';
import { sendRequest } from '../../../src/api/operations';
import { en } from '../../../src/i18n/en';
import WordFilterScreen from '../../../src/screens/staff/WordFilterScreen';
import { memberStore, renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/api/operations');

test('words typed with a comma between them are filtered one by one', async () => {
  const send = jest.mocked(sendRequest).mockResolvedValue({ ok: true, result: [], serverTime: Date.now() });
  renderScreen(WordFilterScreen, { store: memberStore({}, 'staff') });
  fireEvent.changeText(await screen.findByLabelText(en.community.words.label), 'idiot, stupid');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Add' })));
  expect(send.mock.calls.filter(([name]) => name === 'setWordFiltered').map(([, input]) => input)).toEqual([
    { word: 'idiot', filtered: true },
    { word: 'stupid', filtered: true },
  ]);
});
