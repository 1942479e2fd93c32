import type { TFunction } from 'i18next';
import type { Locale } from '../../domain/language';
import { html, printablePage } from './html';
import type { Fact } from './orderText';
import type { ReceiptWords } from './receiptText';

const css = `
  @page { margin: 16mm 0; }
  main { width: 64%; margin: 0 auto; padding-top: 8mm; font-size: 10.5pt; line-height: 1.6; overflow-wrap: anywhere; }
  header, .thanks { text-align: center; }
  h1 { font-size: 22pt; letter-spacing: 0.2em; text-indent: 0.2em; }
  h2 { font-size: 13pt; }
  .addressee { margin-top: 8mm; border-bottom: 0.5pt solid; font-size: 15pt; }
  .amount { display: flex; align-items: center; gap: 4mm; margin: 8mm 0 4mm; }
  .amount > strong { flex: 1; font-size: 28pt; }
  .stamp { padding: 1mm 3mm; border: 2pt solid; border-radius: 2mm; font-size: 8pt; line-height: 1.3; text-align: center; transform: rotate(-6deg); }
  .stamp strong { display: block; font-size: 14pt; }
  section { padding: 3mm 0; border-top: 0.5pt solid; }
  .row { display: flex; justify-content: space-between; gap: 8mm; padding: 0.8mm 0; break-inside: avoid; }
  .row > :last-child { flex-shrink: 0; max-width: 65%; text-align: right; }
  .total { font-size: 13pt; font-weight: bold; }
  small { display: block; font-size: 9pt; }
  footer { padding-top: 4mm; border-top: 0.5pt solid; text-align: right; break-inside: avoid; }
  .thanks { margin-bottom: 8mm; }
`;

const row = ({ label, value }: Fact) => html`<p class="row"><span>${label}</span> <span>${value}</span></p>`;

export function receiptHtml(words: ReceiptWords, t: TFunction, locale: Locale): string {
  const { before, total, after } = words.totals;
  const stamps = [words.paidStamp, words.voidStamp, words.refundStamp].map(
    (stamp) => stamp && html`<p class="stamp"><strong>${stamp.label}</strong>${stamp.date}</p>`,
  );
  const lines = words.lines.map(
    ({ name, serving, amount }) =>
      html`<p class="row">
        <span>${name}<small>${serving}</small></span> <span>${amount}</span>
      </p>`,
  );
  const body = html`<main>
    <header>
      <h1>${t('till.receipt.title')}</h1>
      <p>${words.kind}</p>
    </header>
    ${words.addressee && html`<p class="addressee">${words.addressee}</p>`}
    <div class="amount"><strong>${total.value}</strong>${stamps}</div>
    <section>${words.facts.map(row)}</section>
    <section>${lines}</section>
    <section>
      ${before.map(row)}
      <div class="total">${row(total)}</div>
      ${[words.ratedTotal, ...after].map(row)}
    </section>
    <footer>
      <p class="thanks">${t('till.receipt.thanks')}</p>
      <h2>${words.issuer}</h2>
      ${words.issuerDetails.map((detail) => html`<p>${detail}</p>`)}
    </footer>
  </main>`;
  return printablePage({ locale, title: `${t('till.receipt.title')} ${words.number}`, css, body });
}
