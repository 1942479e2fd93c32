import { loadDecoder } from './camera/browserDecoder';

// Fetched with the app, so that scanning still works if the connection drops later.
loadDecoder().catch(() => undefined);
