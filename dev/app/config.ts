import type { AppConfig } from '../../src/types/config';
import { API_KEY, APP_URL, FUNCTIONS_URL, PROJECT_ID } from '../addresses';

/** A test's web server puts these in the page, to point the app at that test's own bar. */
export interface DevOverrides {
  projectId: string;
  functionsUrl: string;
  siteUrl: string;
  portOffset: number;
}

declare global {
  var MOKKIRI_DEV: DevOverrides | undefined;
}

const { projectId, functionsUrl, siteUrl } = globalThis.MOKKIRI_DEV ?? {
  projectId: PROJECT_ID,
  functionsUrl: FUNCTIONS_URL,
  siteUrl: APP_URL,
};

export const devConfig: AppConfig = {
  firebase: { apiKey: API_KEY, projectId, appId: 'emulator-app' },
  functionsUrl,
  siteUrl,
  sentryDsn: null,
};
