import { REGION } from '../../domain/deployment';
import { FORMAT } from '../../domain/format';
import type { Endpoint } from '../../domain/operation';
import type { OperationName, Reply, ResultOf } from '../../domain/operations';
import type { ReleaseSettings } from '../build/settings';
import { deploy, visit, type Check } from './check';

async function ask<Name extends OperationName>(
  settings: ReleaseSettings,
  endpoint: Endpoint,
  operation: Name,
) {
  const response = await visit(`${settings.FUNCTIONS_URL}/${endpoint}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data: { protocol: FORMAT, operation, input: {} } }),
  });
  const body = (await response?.json().catch(() => null)) as { result?: Reply<ResultOf<Name>> } | null;
  return { status: response?.status, reply: body?.result };
}

export const functionAnswers =
  (endpoint: Endpoint): Check =>
  async ({ settings }) => {
    // `imports` refuses a ping, which shows just as well that our code is running.
    const { status, reply } = await ask(settings, endpoint, 'ping');
    if (status === 401 || status === 403)
      return `It is closed to the public. Run "gcloud functions add-invoker-policy-binding ${endpoint} --region ${REGION} --member allUsers".`;
    if (!reply) return `No answer at ${settings.FUNCTIONS_URL}/${endpoint}. ${deploy('functions', settings)}`;
    if (reply.ok) return null;
    switch (reply.refusal.code) {
      case 'update_required':
        return 'A newer release is deployed. Run the doctor from that one.';
      case 'upgrading':
        return `It is upgrading the database, so try again in a minute, or it is an older release. ${deploy('functions', settings)}`;
      case 'unavailable':
        return 'It cannot use Firestore. Give its service account the Cloud Datastore User role, and see its logs.';
      default:
        return null;
    }
  };

export const tokensCanBeSigned: Check = async ({ settings }) => {
  const { reply } = await ask(settings, 'api', 'canSignTokens');
  if (!reply?.ok) return `The api function could not say. ${deploy('functions', settings)}`;
  return reply.result
    ? null
    : 'Nobody can sign in with a passkey. Run the commands under "Permissions" in docs/deploying.md.';
};
