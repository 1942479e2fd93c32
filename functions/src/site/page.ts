import { readFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import type { RequestHandler } from 'express';
import { LOCALES } from '../../../domain/language';
import { MINUTE, SECOND } from '../../../domain/time';
import { publicSake } from '../bar/browse';
import { readSettings } from '../bar/settings';
import { sendText } from '../core/sendText';
import type { Services } from '../core/services';
import type { Digest } from '../database';
import { headOf, previewOf, type Subject } from './preview';

export type PageServices = Pick<Services, 'db' | 'clock' | 'site'>;

/** After this the page goes without its words: the app can open from the phone's storage, or say what is wrong. */
const PATIENCE = 3 * SECOND;
const UNKNOWN: Subject = { barName: '' };

const BAR_NAME: Digest<string> = {
  lifetime: 5 * MINUTE,
  read: async (db) => (await readSettings(db)).name,
};

async function subjectOf({ db, clock }: PageServices, key: string | undefined): Promise<Subject> {
  return key ? publicSake(db, key, clock()) : { barName: await db.recall(BAR_NAME, clock()) };
}

/** The app's page, with what can be read before any script. Express tags it by its content. */
export const servePage =
  (servicesFor: (request: IncomingMessage) => PageServices, file: string): RequestHandler<{ key?: string }> =>
  async (request, response) => {
    const services = servicesFor(request);
    // A link's preview is often fetched with no language, and then gets the first.
    const locale = request.acceptsLanguages(...LOCALES) === 'ja' ? 'ja' : 'en';
    const [shell, subject] = await Promise.all([
      readFile(file, 'utf8'),
      Promise.race([
        subjectOf(services, request.params.key).catch(() => UNKNOWN),
        pause(PATIENCE, UNKNOWN, { ref: false }),
      ]),
    ]);
    const page = shell
      .replace(/(?<=<html lang=")\w+/, locale)
      .replace(/<title>.*<\/title>/, () => headOf(subject, locale, services.site.url).markup)
      .replace(/(?=<div id="root">)/, () => previewOf(subject, locale)?.markup ?? '');
    response.set({ 'Cache-Control': 'no-cache', Vary: 'Accept-Language, Accept-Encoding' });
    await sendText(response, 'html', page);
  };
