import notifee, { AuthorizationStatus, type NotificationSettings as Settings } from '@notifee/react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { NotificationSettings } from '../../../src/components/notices/NotificationSettings';
import { renderScreen } from '../../support/renderScreen';

const DENIED = { authorizationStatus: AuthorizationStatus.DENIED } as Settings;
const ALLOWED = { authorizationStatus: AuthorizationStatus.AUTHORIZED } as Settings;

test.each([
  ['is refused', () => Promise.resolve(DENIED)],
  ['cannot be shown', () => Promise.reject(new Error('Failed to request POST_NOTIFICATIONS'))],
])(
  'when the system’s question %s, Settings leads to the phone’s own, and notices the change',
  async (_, ask) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
    jest.mocked(notifee.getNotificationSettings).mockResolvedValue(DENIED);
    jest.mocked(notifee.requestPermission).mockImplementation(ask);
    renderScreen(NotificationSettings);
    const row = await screen.findByText('Notifications are off');
    await act(async () => fireEvent.press(row));
    expect(openSettings).toHaveBeenCalledTimes(1);

    jest.mocked(notifee.getNotificationSettings).mockResolvedValue(ALLOWED);
    await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall![1]('active'));
    expect(screen.queryByText('Notifications are off')).toBeNull();
  },
);
