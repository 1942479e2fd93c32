import { NOT_EMULATED, type Check, type Deployment } from './check';
import {
  formatIsCurrent,
  indexesAreBuilt,
  rulesAreOurs,
  strangerIsRefused,
  thereIsAnAdmin,
} from './firestore';
import { functionAnswers, tokensCanBeSigned } from './functions';
import { associationsAgree, siteAgrees } from './site';

// In order: the first request to a new release upgrades the database.
const CHECKS: Record<string, Check> = {
  'The api function answers': functionAnswers('api'),
  'The imports function answers': functionAnswers('imports'),
  'The format is current': formatIsCurrent,
  'The rules refuse a stranger': strangerIsRefused,
  'The rules are this release’s': rulesAreOurs,
  'The indexes are built': indexesAreBuilt,
  'Custom tokens can be signed': tokensCanBeSigned,
  'The site agrees with the settings': siteAgrees,
  'The association files agree with the settings': associationsAgree,
  'Someone is an admin': thereIsAnAdmin,
};

const asFinding = (error: unknown) => `Could not tell: ${(error as Error).message.split('\n')[0]}`;

/** One line for each check. */
export async function examine(deployment: Deployment): Promise<{ lines: string[]; healthy: boolean }> {
  const lines = [];
  let healthy = true;
  for (const [title, check] of Object.entries(CHECKS)) {
    const finding = await check(deployment).catch(asFinding);
    if (finding === NOT_EMULATED) lines.push(`skip  ${title}? The emulators cannot tell.`);
    else lines.push(finding ? `FAIL  ${title}? ${finding}` : `ok    ${title}`);
    healthy &&= typeof finding !== 'string';
  }
  return { lines, healthy };
}
