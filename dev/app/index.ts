import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { createApp } from '../../App';
import { DEV_FIREBASE } from './chunks';
import { devConfig } from './config';
import { forgetEarlierBars } from './forgetEarlierBars';
import { createLocalPushChannel } from './localPushChannel';

const createDevApp = () =>
  createApp(devConfig, {
    prepareFirebase: (client) => DEV_FIREBASE.held()?.connectEmulators(client),
    pushChannel: createLocalPushChannel(),
  });

const barId = process.env.EXPO_PUBLIC_SAMPLE_BAR_ID;

registerRootComponent(
  barId ? lazy(() => forgetEarlierBars(barId).then(() => ({ default: createDevApp() }))) : createDevApp(),
);
