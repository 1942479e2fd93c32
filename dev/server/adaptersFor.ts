import type { IncomingMessage } from 'node:http';
import type { Services } from '../../functions/src/core/services';
import { openDatabase, type Database } from '../../functions/src/database';
import { APP_URL, PROJECT_ID } from '../addresses';
import { DEV_GATEWAYS, localPushSender } from './adapters';
import { ANDROID_CERT_SHA256, CONTROLS_HEADER, GATEWAY_MODES, timeOn, type Controls } from './controls';
import { firestoreOf } from './firestores';

const SAMPLE_BAR: Controls = {
  projectId: PROJECT_ID,
  siteUrl: APP_URL,
  gateway: GATEWAY_MODES.find((mode) => mode === process.env.DEV_GATEWAY) ?? 'none',
  clock: { offset: 0 },
};

/** Gives each request the services of the bar that it names, or else the sample bar's. */
export function devAdapters(open = openDatabase) {
  const databases: Record<string, Database> = {};
  return (request: IncomingMessage): Partial<Services> => {
    const header = request.headers[CONTROLS_HEADER];
    const { projectId, siteUrl, gateway, clock } =
      typeof header === 'string' ? (JSON.parse(header) as Controls) : SAMPLE_BAR;
    return {
      db: (databases[projectId] ??= open(firestoreOf(projectId))),
      clock: () => timeOn(clock),
      site: { url: siteUrl, androidCertSha256: [ANDROID_CERT_SHA256] },
      paymentGateway: DEV_GATEWAYS[gateway],
      pushSender: localPushSender,
    };
  };
}
