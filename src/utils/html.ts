import type { Locale } from '../../domain/language';

/** Markup that is safe as it stands. Only the `html` tag should make it. */
export interface Html {
  readonly markup: string;
}

type Part = Html | string | number | false | null | undefined | readonly Part[];

function toMarkup(part: Part): string {
  if (part === false || part === null || part === undefined) return '';
  if (typeof part === 'object') return 'markup' in part ? part.markup : part.map(toMarkup).join('');
  return String(part).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** A template tag that escapes every value, except what the tag itself made. Lists are joined. */
export const html = (literals: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: literals.map((literal, index) => literal + toMarkup(parts[index])).join(''),
});

interface Page {
  locale: Locale;
  title: string;
  /** The app's own style sheet; never a person's text. */
  css: string;
  body: Html;
}

/** A whole document for `sharePdf`: A4, black on white, with no margins of its own. */
export function printablePage({ locale, title, css, body }: Page): string {
  const styles = `<style>
    @page { size: A4; margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    body { color: #000; font-family: 'Hiragino Sans', 'Noto Sans JP', 'Noto Sans CJK JP', sans-serif; }
    ${css}
  </style>`;
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${{ markup: styles }}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
