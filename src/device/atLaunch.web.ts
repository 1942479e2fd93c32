import { stayAboveKeyboard } from './browser/keyboard';
import { keepOfflineCopy } from './browser/offlineCopy';
// A tap on a notification can open a new tab, which is told of it before it has any screen.
import './notifications';
import { previewEnded } from './preview';

if (window.visualViewport) stayAboveKeyboard(window.visualViewport);

// Private tabs and browsers inside other apps may have no worker or no room. The app then needs a connection to open.
previewEnded.then(keepOfflineCopy).catch(() => undefined);
