import Config from 'react-native-config';
import type { Settings } from '../../domain/deployment';

export const buildSettings: Settings = Config;
