import './environment';
import { createFunctions } from '../../functions/src/createFunctions';
import { openDatabase, type Database } from '../../functions/src/database';
import { APP_URL, PROJECT_ID } from '../addresses';
import { DEV_GATEWAYS, localPushSender } from './adapters';
import { ANDROID_CERT_SHA256, CONTROLS_HEADER, GATEWAY_MODES, type Controls } from './controls';
import { firestoreOf } from './firestores';

const SAMPLE_BAR: Controls = {
  projectId: PROJECT_ID,
  siteUrl: APP_URL,
  gateway: GATEWAY_MODES.find((mode) => mode === process.env.DEV_GATEWAY) ?? 'none',
  clock: { offset: 0 },
};

const databases: Record<string, Database> = {};

export const { api, imports } = createFunctions((request) => {
  const header = request.headers[CONTROLS_HEADER];
  const { projectId, siteUrl, gateway, clock } =
    typeof header === 'string' ? (JSON.parse(header) as Controls) : SAMPLE_BAR;
  return {
    db: (databases[projectId] ??= openDatabase(firestoreOf(projectId))),
    clock: () => ('frozenAt' in clock ? clock.frozenAt : Date.now() + clock.offset),
    site: { url: siteUrl, androidCertSha256: [ANDROID_CERT_SHA256] },
    paymentGateway: DEV_GATEWAYS[gateway],
    pushSender: localPushSender,
  };
});
