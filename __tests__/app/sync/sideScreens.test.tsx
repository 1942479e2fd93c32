import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { devConfig } from '../../../dev/app/config';
import { Navigation } from '../../../src/navigation/Navigation';
import { Providers } from '../../../src/navigation/Providers';
import { selectListened } from '../../../src/store/sync/listened';
import { busyBarStore } from '../../support/busyBar';

jest.useFakeTimers();

const settled = () => act(() => jest.advanceTimersByTimeAsync(1000));

test.each([
  ['Home', false],
  ['My sake', true],
])('Settings, opened from %s, leaves the listeners as they were', async (tab, listened) => {
  const store = busyBarStore();
  render(
    <Providers store={store} config={devConfig}>
      <Navigation />
    </Providers>,
  );
  await settled();
  fireEvent.press(screen.getByLabelText(new RegExp(`^${tab}, tab`)));
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  await settled();

  expect(screen.getByText('Delete my data')).toBeOnTheScreen();
  expect(selectListened(store.getState(), 'journal')).toBe(listened);
});
