// Cuts the characters that a first visit shows out of each font, for browsers. Any other is fetched from the fonts' own
// packages, so slices that are out of date cost only bytes.
import { readFileSync, writeFileSync } from 'node:fs';
import generalSlices from '@fontsource/noto-sans-jp/unicode.json';
import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';
import { filesIn } from './files';
import { runCommand } from './processes';

const FONTS = 'src/assets/fonts';
const LABEL_WORDS = [
  ...['vocabulary', 'places', 'rice'].map((name) => `domain/catalogue/${name}.ts`),
  'src/components/account/languages.ts',
];
const ORDERING_WORDS = ['common', 'account', 'catalogueDetail', 'menu', 'orders', 'visits'].map(
  (name) => `src/i18n/ja/${name}.ts`,
);

const read = (files: string[]) => files.map((file) => readFileSync(file, 'utf8')).join('');

/** Kana and the commonest kanji, which every page fetches anyway. */
const COMMONEST = new RegExp(`[${generalSlices['[119]'].replace(/(?:U\+)?(\w+),?/g, '\\u{$1}')}]`, 'u');

const kanjiIn = (files: string[]) =>
  [...new Set(read(files).match(/\p{sc=Han}/gu))].filter((kanji) => !COMMONEST.test(kanji)).sort();

function iconsInUse(): string[] {
  const quoted = new Set(
    read(filesIn('src').filter((file) => /\.tsx?$/.test(file))).match(/(?<=['"])[a-z-]+(?=['"])/g),
  );
  // Some parts add the suffix themselves.
  return Object.entries(glyphs).flatMap(([name, code]) =>
    quoted.has(name) || quoted.has(name.replace(/-outline$/, '')) ? String.fromCodePoint(code) : [],
  );
}

async function cut(font: string, name: string, characters: string[]): Promise<void> {
  const options = { targetFormat: 'woff2', noLayoutClosure: true } as const;
  writeFileSync(
    `${FONTS}/slices/${name}.woff2`,
    await subsetFont(readFileSync(font), characters.join(''), options),
  );
}

const rangeOf = (characters: string[]) =>
  characters.map((it) => `U+${it.codePointAt(0)?.toString(16)}`).join();

runCommand(async () => {
  const [icons, labels] = [iconsInUse(), kanjiIn(LABEL_WORDS)];
  const ordering = kanjiIn(ORDERING_WORDS).filter((kanji) => !labels.includes(kanji));

  await cut(require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'), 'icons', icons);
  for (const [weight, style] of [
    [400, 'Regular'],
    [700, 'Bold'],
  ]) {
    await cut(`${FONTS}/NotoSansJP-${style}.ttf`, `labels-${weight}`, labels);
    await cut(`${FONTS}/NotoSansJP-${style}.ttf`, `ordering-${weight}`, ordering);
  }
  const ranges = { icons: rangeOf(icons), labels: rangeOf(labels), ordering: rangeOf(ordering) };
  writeFileSync(`${FONTS}/slices/ranges.json`, `${JSON.stringify(ranges, null, 2)}\n`);
});
