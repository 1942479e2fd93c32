import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { lazy } from 'react';
import { createApp } from '../../App';
import { AUTH_URL, HOST, PORTS } from '../addresses';
import { devConfig } from './config';
import { forgetEarlierBars } from './forgetEarlierBars';
import { createLocalPushChannel } from './localPushChannel';

const createDevApp = () =>
  createApp(devConfig, {
    prepareFirebase({ auth, firestore }) {
      connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });
      connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
    },
    pushChannel: createLocalPushChannel(),
  });

const barId = process.env.EXPO_PUBLIC_SAMPLE_BAR_ID;

registerRootComponent(
  barId ? lazy(() => forgetEarlierBars(barId).then(() => ({ default: createDevApp() }))) : createDevApp(),
);
