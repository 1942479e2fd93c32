import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { createApp } from '../../App';
import { AUTH_URL, HOST, PORTS } from '../addresses';
import { devConfig } from './config';
import { createLocalPushChannel } from './localPushChannel';

registerRootComponent(
  createApp(devConfig, {
    prepareFirebase({ auth, firestore }) {
      connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });
      connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
    },
    pushChannel: createLocalPushChannel(),
  }),
);
