import allIcons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { Asset } from 'expo-asset';
import iconsInUse from '../assets/fonts/slices/icons.woff2';
import ranges from '../assets/fonts/slices/ranges.json';
import { fetched, whenLoaded } from '../utils/chunks';
import type * as native from './fonts';
import { previewEnded } from './preview';

const FAMILIES = { 400: 'NotoSansJP-Regular', 700: 'NotoSansJP-Bold' };

// Declared in a style sheet, since a snapshot is drawn from a copy of the page, which would lack `document.fonts`.
const declare = (faces: string[]) =>
  document.head.appendChild(document.createElement('style')).append(faces.join(''));

/** The browser fetches a face when it first needs a character in its range. Of two that have it, the later wins. */
const face = (family: string, display: FontDisplay, { asset, range }: { asset: number; range: string }) =>
  `@font-face { font-family: "${family}"; src: url("${Asset.fromModule(asset).uri}"); font-display: ${display}; unicode-range: ${range} }`;

declare([
  face('Ionicons', 'block', { asset: allIcons, range: 'U+E000-F8FF' }),
  face('Ionicons', 'block', { asset: iconsInUse, range: ranges.icons }),
]);

// The system's font serves until then, so that on a slow link ours never hold up the first order.
void previewEnded.then(async () => {
  const { slicesOf } = await whenLoaded(fetched(() => import('./browser/textFonts')));
  for (const weight of [400, 700] as const)
    declare(slicesOf(weight).map((slice) => face(FAMILIES[weight], 'swap', slice)));
});

export const FONTS: typeof native.FONTS = {
  regular: `${FAMILIES[400]}, sans-serif`,
  bold: `${FAMILIES[700]}, sans-serif`,
};
