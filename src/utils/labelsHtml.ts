import QRCode from 'qrcode';
import { bottleLink } from '../../domain/catalogue/links';
import { namesOf } from '../../domain/catalogue/names';
import type { Sake } from '../../domain/catalogue/records';
import { DESIGNATION_TERMS } from '../../domain/catalogue/vocabulary';
import { chunksOf } from '../../domain/lists';
import { joinFacts } from './format';
import { html, printablePage, type Html } from './html';

/** The common A4 sticker sheet of three by eight labels, each 66 by 33.9 mm. */
export const LABELS_PER_PAGE = 24;

/** A phone draws the whole PDF in memory. */
export const MAX_LABELS = 20 * LABELS_PER_PAGE;

// In shares of the page's width rather than millimetres, which iOS rescales when it prints.
const CSS = `
  .page { display: flex; flex-wrap: wrap; padding: 6.143% 2.857% 0; }
  .page + .page { break-before: page; }
  .label { position: relative; width: 33.33%; aspect-ratio: 66 / 33.9; overflow: hidden; }
  .label svg { position: absolute; top: 4%; left: 1%; width: 47%; height: 92%; }
  .wording { position: absolute; inset: 6% 4% 6% 48%; display: flex; flex-direction: column; justify-content: center; gap: 2pt; }
  .wording p { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; flex: none; overflow: hidden; overflow-wrap: anywhere; font-size: 6.5pt; line-height: 1.25; }
  .wording .name { -webkit-line-clamp: 4; font-size: 9pt; font-weight: bold; }
`;

async function label(sake: Sake, siteUrl: string): Promise<Html> {
  const { primary, secondary } = namesOf(sake, 'ja');
  const code = await QRCode.toString(bottleLink(siteUrl, sake.qrToken), { type: 'svg' });
  // These tell two bottles of one name apart.
  const facts = joinFacts(
    sake.designation && DESIGNATION_TERMS[sake.designation].nameJa,
    sake.polishingRatio !== null && `精米${sake.polishingRatio}%`,
  );
  return html`<div class="label">
    ${{ markup: code }}
    <div class="wording">
      <p class="name">${primary}</p>
      <p>${secondary}</p>
      <p>${facts}</p>
    </div>
  </div>`;
}

export async function labelsHtml(sakes: readonly Sake[], siteUrl: string, title: string): Promise<string> {
  const pages: Html[] = [];
  for (const page of chunksOf(sakes, LABELS_PER_PAGE)) {
    // Lets the screen draw between pages.
    await new Promise((resolve) => setTimeout(resolve));
    const labels = await Promise.all(page.map((sake) => label(sake, siteUrl)));
    pages.push(html`<section class="page">${labels}</section>`);
  }
  return printablePage({ locale: 'ja', title, css: CSS, body: html`${pages}` });
}
