import { Platform } from 'react-native';
import { DEVICE_PLATFORMS, type DevicePlatform } from '../../domain/account/records';

export const devicePlatform: DevicePlatform = DEVICE_PLATFORMS.find((name) => name === Platform.OS) ?? 'web';
