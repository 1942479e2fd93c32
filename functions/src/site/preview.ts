import { createInstance } from 'i18next';
import { bottleLink, photoLink } from '../../../domain/catalogue/links';
import { namesOf } from '../../../domain/catalogue/names';
import { localised, type Locale } from '../../../domain/language';
import { en } from '../../../src/i18n/en';
import { ja } from '../../../src/i18n/ja';
import { colors } from '../../../src/theme/colors';
import { COLUMN_WIDTH } from '../../../src/theme/metrics';
import { formatYen, joinFacts } from '../../../src/utils/format';
import { html, type Html } from '../../../src/utils/html';
import { factsOf, otherNamesOf } from '../../../src/utils/sakeText';
import type { PublicSake } from '../bar/browse';

/** What a page is about. */
export type Subject = Partial<PublicSake> & Pick<PublicSake, 'barName'>;

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  initAsync: false,
  // The `html` tag escapes.
  interpolation: { escapeValue: false },
});

/** The title, and the tags from which LINE and others draw a shared link. */
export function headOf({ barName, sake, brewery }: Subject, locale: Locale, siteUrl: string): Html {
  const t = i18n.getFixedT(locale);
  const siteName = barName || t('common.appName');
  const title = joinFacts(sake && namesOf(sake, locale).primary, siteName);
  const description = sake
    ? localised(sake, 'notes', locale) ||
      joinFacts(...factsOf(sake, brewery, t, locale).map(({ label }) => label))
    : t('account.welcome.slides.order.line');
  const image = sake?.photoId ? photoLink(siteUrl, sake.photoId) : `${siteUrl}/icon-512.png`;
  return html`
    <title>${title}</title>
    <meta name="description" content="${description}" />
    <meta name="twitter:card" content="summary" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="${siteName}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:image" content="${image}" />
    ${sake && html`<meta property="og:url" content="${bottleLink(siteUrl, sake.qrToken)}" />`}
  `;
}

// Few sizes of type, since setting up each one is much of the time to the first paint.
const STYLES = `<style>
  #preview ~ #root { visibility: hidden; background: none }
  #preview { position: fixed; inset: 0; z-index: 1; display: flex; flex-direction: column; max-width: ${COLUMN_WIDTH}px; margin: auto; padding: env(safe-area-inset-top) 0 env(safe-area-inset-bottom); background: ${colors.page}; color: ${colors.body}; font: 15px/24px sans-serif; word-break: normal; overflow-wrap: anywhere }
  #preview * { margin: 0; padding: 0; list-style: none }
  #preview :is(h1, h2, b) { color: ${colors.heading}; font-size: 16px }
  #preview small { display: block; font-size: 13px; line-height: 18px }
  #preview header { padding: 10px 20px; background: ${colors.selected} }
  #preview main { flex: 1; padding: 24px 20px; overflow-y: auto }
  #preview h1 { margin-bottom: 4px; font-size: 24px; line-height: 32px }
  #preview h2 { margin: 24px 0 8px }
  #preview h2 + p { white-space: pre-line }
  #preview ul { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px }
  #preview .dim { color: ${colors.dim} }
  #preview .facts li { padding: 3px 10px; border: 1px solid ${colors.rule}; border-radius: 8px; background: ${colors.card}; font-size: 13px }
  #preview .prices { align-items: center; padding: 8px; border-radius: 12px; background: ${colors.tile}; text-align: center }
  #preview .prices li { flex-grow: 1 }
  #preview .prices li:first-child b { color: ${colors.accentText} }
  #preview footer { padding: 28px 16px; border-top: 1px solid ${colors.rule}; text-align: center }
</style>`;

const passage = (title: string, text: string) =>
  text &&
  html`<h2>${title}</h2>
    <p>${text}</p>`;

/** A sake's page, to read while the app is on its way. The app removes it. */
export function previewOf({ barName, sake, brewery, servings = [] }: Subject, locale: Locale): Html | null {
  if (!sake) return null;
  const t = i18n.getFixedT(locale);
  const breweryName = brewery ? namesOf(brewery, locale).primary : '';
  const prices = servings.map(
    ({ servingMl, shownJpy, inStock }) => html`
      <li>
        <small>${t('common.ml', { ml: servingMl })}</small>
        <b>${formatYen(shownJpy)}</b>
        ${!inStock && html`<small>${t('common.soldOut')}</small>`}
      </li>
    `,
  );
  const offered = t(servings.some(({ inStock }) => inStock) ? 'orders.serving.onItsWay' : 'common.soldOut');
  const notOffered = t(sake.archived ? 'catalogue.detail.archived' : 'catalogue.detail.offMenu');
  return html`
    <div id="preview">
      ${{ markup: STYLES }}
      <header>
        <b>${barName || t('common.appName')}</b><small>${t('account.welcome.ageWarning')}</small>
      </header>
      <main tabindex="0">
        <h1>${namesOf(sake, locale).primary}</h1>
        <p class="dim">${otherNamesOf(sake, locale)}</p>
        <p>${breweryName}</p>
        <ul class="facts">
          ${factsOf(sake, brewery, t, locale).map(({ label }) => html`<li>${label}</li>`)}
        </ul>
        ${
          prices.length > 0 &&
          html`<ul class="prices">
            <li><b>${t('catalogue.detail.tonight')}</b><small>${t('common.taxIncluded')}</small></li>
            ${prices}
          </ul>`
        }
        ${passage(t('catalogue.detail.notes'), localised(sake, 'notes', locale))}
        ${brewery && passage(breweryName, localised(brewery, 'history', locale))}
      </main>
      <footer class="dim">${prices.length > 0 ? offered : notOffered}</footer>
    </div>
  `;
}
