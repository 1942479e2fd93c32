import generalRanges from '@fontsource/noto-sans-jp/unicode.json';
import ownRanges from '../../assets/fonts/slices/ranges.json';

const generalFiles = require.context(
  '../../../node_modules/@fontsource/noto-sans-jp/files',
  false,
  /-(\d+|latin|latin-ext|cyrillic|vietnamese)-[47]00-normal\.woff2$/,
);
const ownFiles = require.context('../../assets/fonts/slices', false, /00\.woff2$/);

/**
 * All of Noto Sans JP in slices of about 10 KiB. A bar's words are scattered over dozens of those, so two slices of our
 * own come last, and are tried first.
 */
export const slicesOf = (weight: 400 | 700) => [
  ...Object.entries(generalRanges).map(([name, range]) => ({
    asset: generalFiles<number>(`./noto-sans-jp-${name.replace(/[[\]]/g, '')}-${weight}-normal.woff2`),
    range,
  })),
  ...(['labels', 'ordering'] as const).map((name) => ({
    asset: ownFiles<number>(`./${name}-${weight}.woff2`),
    range: ownRanges[name],
  })),
];
