import { screen } from '@testing-library/react-native';
import type { Role } from '../../../domain/account/records';
import ConsoleScreen from '../../../src/screens/staff/ConsoleScreen';
import { memberStore, renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/api/operations', () => ({ sendRequest: () => new Promise(() => undefined) }));
jest.useFakeTimers();

const EMPTY_DATABASE = { settings: {}, catalogue: {}, menu: {}, passcode: {} };

test.each<[Role, number]>([
  ['staff', 0],
  ['admin', 4],
])('%s is offered %i of the admin’s rows', (role, count) => {
  renderScreen(ConsoleScreen, { store: memberStore(EMPTY_DATABASE, role) });
  expect(screen.getByRole('button', { name: 'Add your first sake' })).toBeOnTheScreen();
  expect(
    screen.queryAllByRole('button', { name: /Describe your bar|Bar settings|Staff accounts|Badge editor/ }),
  ).toHaveLength(count);
});

test('a catalogue that has not arrived is not taken for an empty one', () => {
  renderScreen(ConsoleScreen, { store: memberStore({}, 'admin') });
  expect(screen.getByRole('button', { name: 'Order board' })).toBeOnTheScreen();
  expect(screen.queryByText('Add your first sake')).toBeNull();
});
