import Config from 'react-native-config';
import type { Settings } from '../types/config';

export const buildSettings: Settings = Config;
