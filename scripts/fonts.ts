// Cuts the everyday characters out of each font, so that a browser seldom needs the whole 5.7 MB.
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { runCommand } from './processes';

/** The app's own words use these, though JIS X 0208 lacks them. */
const EXTRAS = '酛﨑髙𠮷–—−〜•';

const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

function everydayCharacters(): string {
  const jisX0208 = range(0xa1, 0xf4).flatMap((row) => range(0xa1, 0xfe).flatMap((cell) => [row, cell]));
  const latinAndWidths = String.fromCodePoint(...range(0x20, 0x17f), ...range(0xff01, 0xff9f));
  return new TextDecoder('euc-jp').decode(Uint8Array.from(jisX0208)) + latinAndWidths + EXTRAS;
}

runCommand(async () => {
  for (const weight of ['Regular', 'Bold']) {
    const font = `src/assets/fonts/NotoSansJP-${weight}`;
    const options = { targetFormat: 'woff2', noLayoutClosure: true } as const;
    await writeFile(
      `${font}-everyday.woff2`,
      await subsetFont(await readFile(`${font}.ttf`), everydayCharacters(), options),
    );
  }
});
