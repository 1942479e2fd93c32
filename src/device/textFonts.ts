import ranges from '@fontsource/noto-sans-jp/unicode.json';

const files = require.context(
  '../../node_modules/@fontsource/noto-sans-jp/files',
  false,
  /-(\d+|latin|latin-ext|cyrillic|vietnamese)-[47]00-normal\.woff2$/,
);

/** Noto Sans JP in slices of about 10 KiB, grouped by how common their characters are. */
export const slicesOf = (weight: 400 | 700) =>
  Object.entries(ranges).map(([name, range]) => ({
    asset: files<number>(`./noto-sans-jp-${name.replace(/[[\]]/g, '')}-${weight}-normal.woff2`),
    range,
  }));
