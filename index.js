import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { buildSettings } from './src/device/config';
import { readConfig } from './src/utils/readConfig';

registerRootComponent(createApp(readConfig(buildSettings)));
