import type * as native from './pdf';

let putAway: (() => void) | undefined;

/**
 * A browser makes its PDFs in the print dialog. Phones print the top document, whichever frame asks, so the paper goes
 * into this one, and public/index.html prints it in place of the app.
 */
export const sharePdf: typeof native.sharePdf = async ({ html, fileName }) => {
  putAway?.();
  const source = new DOMParser().parseFromString(html, 'text/html');
  const styles = Array.from(source.querySelectorAll('style'), (style) =>
    Object.assign(style, { media: 'print' }),
  );
  const paper = Object.assign(document.createElement('div'), {
    id: 'printed-page',
    lang: source.documentElement.lang,
  });
  paper.append(...styles, ...Array.from(source.body.childNodes));
  document.body.append(paper);

  const { title } = document;
  document.title = fileName;
  const printing = new AbortController();
  putAway = () => {
    putAway = undefined;
    printing.abort();
    paper.remove();
    document.title = title;
  };
  // A phone returns from `print` and fires `afterprint` while its dialog still needs the paper. A touch means it is done.
  for (const input of ['pointerdown', 'keydown'])
    window.addEventListener(input, putAway, { capture: true, signal: printing.signal });

  await Promise.all(Array.from(paper.querySelectorAll('img'), (image) => image.decode()));
  window.print();
};
