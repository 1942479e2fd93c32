import QRCode from 'qrcode';
import type { BarSettings } from '../../domain/bar/records';
import { chunksOf } from '../../domain/lists';
import { seatCardLink } from '../../domain/visits/links';
import { html, printablePage } from './html';

export const CARDS_PER_PAGE = 6;

/** In both languages, because a card is printed for every guest. */
export const SEAT_CARD_WORDS = ['読み取って、メニューとご注文へ', 'Scan for the menu, and to order'];

// In shares of the page's width rather than millimetres, which iOS rescales when it prints.
const CSS = `
  .page { display: flex; flex-wrap: wrap; padding: 4% 6% 0; }
  .page + .page { break-before: page; }
  .card { width: 50%; aspect-ratio: 1; display: flex; flex-direction: column; align-items: center; justify-content: center; padding: 0 2%; overflow: hidden; border: 0.5pt dashed #999; text-align: center; font-size: 9pt; line-height: 1.3; overflow-wrap: anywhere; }
  .card svg { width: 56%; flex: none; }
  .card h1 { font-size: 18pt; line-height: 1.2; }
  .card small { margin-top: 3pt; font-size: 6.5pt; }
`;

export async function seatCardsHtml(
  { name, seats }: BarSettings,
  siteUrl: string,
  title: string,
): Promise<string> {
  const cards = await Promise.all(
    seats.map(
      async (seat) =>
        html`<div class="card">
          <p>${name}</p>
          <h1>${seat}</h1>
          ${{ markup: await QRCode.toString(seatCardLink(siteUrl, seat), { type: 'svg' }) }}
          ${SEAT_CARD_WORDS.map((line) => html`<p>${line}</p>`)}
          <small>お酒は20歳になってから · Ages 20 and over</small>
        </div>`,
    ),
  );
  const pages = chunksOf(cards, CARDS_PER_PAGE).map((page) => html`<section class="page">${page}</section>`);
  return printablePage({ locale: 'ja', title, css: CSS, body: html`${pages}` });
}
