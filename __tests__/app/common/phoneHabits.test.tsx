import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { devConfig } from '../../../dev/app/config';
import { DEFAULT_SETTINGS } from '../../../domain/bar/records';
import { bottleLink } from '../../../domain/catalogue/links';
import { passcodeLink, seatCardLink } from '../../../domain/visits/links';
import { RefusalNote } from '../../../src/components/common';
import { i18n } from '../../../src/i18n';
import { AppStack } from '../../../src/navigation/AppStack';
import { linkingFor } from '../../../src/navigation/linking';
import { Providers } from '../../../src/navigation/Providers';
import { createStore, type AppStore } from '../../../src/store';
import { BUSY_BAR_IDS, busyBarStore } from '../../support/busyBar';
import { memberStore, renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/api/operations', () => ({
  sendRequest: async (name: string) =>
    name === 'ping' ? { ok: true, result: null, serverTime: Date.now() } : new Promise(() => undefined),
}));
jest.mock('react-native-vision-camera', () => ({}));
jest.useFakeTimers();

const { t } = i18n;
const navigation = createNavigationContainerRef();
const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

/** Starts the app from a link that the phone takes half a second to hand over. */
async function launch(url: string, store: AppStore) {
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 500, url)));
  render(
    <Providers store={store} config={devConfig}>
      <NavigationContainer ref={navigation} linking={linkingFor(devConfig.siteUrl)}>
        <AppStack />
      </NavigationContainer>
    </Providers>,
  );
  await act(() => jest.advanceTimersByTimeAsync(500));
}

test('a bottle scanned with the phone’s own camera opens, however slowly the app starts', async () => {
  await launch(bottleLink(devConfig.siteUrl, BUSY_BAR_IDS.qrToken), busyBarStore());
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'SakeDetail',
    params: { sakeId: BUSY_BAR_IDS.sakeId },
  });
});

test('a seat card starts the app, and the passcode’s QR then reaches the open check-in', async () => {
  const seat = '小上がり A&B+50%';
  const store = memberStore({ visit: {}, settings: { current: { ...DEFAULT_SETTINGS, seats: [seat] } } });
  await launch(seatCardLink(devConfig.siteUrl, seat), store);
  await act(async () => navigation.navigate('CheckIn'));

  const [, onLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => onLink({ url: passcodeLink(devConfig.siteUrl, '048213') }));
  expect(screen.getByText(t('visits.checkIn.toSeat', { seat }))).toBeOnTheScreen();
  expect(screen.getByLabelText(t('visits.checkIn.passcode'))).toHaveDisplayValue('048213');
});

test('the system’s back leads from the age refusal to the date as it was typed', async () => {
  await launch('mokkiri://sign-up', createStore());
  await press(t('common.next'));
  fireEvent.changeText(screen.getByLabelText(t('account.displayName')), 'Aoi');
  await press(t('common.next'));
  const year = String(new Date().getFullYear() - 18);
  for (const [label, text] of Object.entries({ Year: year, Month: '4', Day: '23' }))
    fireEvent.changeText(screen.getByLabelText(label), text);
  await press(t('common.next'));
  expect(screen.getByText(t('account.refusals.under_age'))).toBeOnTheScreen();

  await act(async () => navigation.goBack());
  expect(screen.getByLabelText('Year')).toHaveDisplayValue(year);
});

test('VoiceOver reads a refusal as it appears', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  renderScreen(() => <RefusalNote refusal={{ code: 'offline' }} />);
  expect(announce).toHaveBeenLastCalledWith(t('common.refusals.offline'), { queue: true });
});
