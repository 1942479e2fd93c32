import { trigger } from 'react-native-haptic-feedback';

export const hapticTap = (): void => trigger('impactLight');

export const hapticSuccess = (): void => trigger('notificationSuccess');

export const hapticAttention = (): void => trigger('notificationWarning', { enableVibrateFallback: true });
