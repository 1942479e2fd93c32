import type { Settings } from '../../domain/deployment';
import { associationFiles } from '../build/associations';
import { deploy, visit, type Check } from './check';

export const siteAgrees: Check = async ({ settings }) => {
  const page = await (await visit(`${settings.SITE_URL}/`))?.text();
  const [, json] = /<script id="settings"[^>]*>(.*?)<\/script>/.exec(page ?? '') ?? [];
  if (!json)
    return `The app is not at ${settings.SITE_URL}. ${deploy('functions', settings)} A domain of your own must lead to the site function.`;
  const deployed = JSON.parse(json) as Settings;
  const changed = Object.entries(settings).flatMap(([name, value]) => (deployed[name] === value ? [] : name));
  return changed.length === 0
    ? null
    : `It was built with another ${changed.join(', ')}. ${deploy('functions', settings)}`;
};

export const associationsAgree: Check = async ({ settings }) => {
  for (const [name, content] of associationFiles(settings)) {
    // Apple and Google take only JSON, with no redirect.
    const reply = await visit(`${settings.SITE_URL}/.well-known/${name}`);
    const isJson = reply?.status === 200 && reply.headers.get('content-type')?.startsWith('application/json');
    if (!isJson || (await reply.text()) !== JSON.stringify(content))
      return `${name} is ${isJson ? 'out of date' : 'not served'}, so that app gets no links or passkeys. ${deploy('functions', settings)}`;
  }
  return null;
};
