// Cuts the icons that the app names out of their font. A browser fetches the whole of it only for any other.
import { readFileSync, writeFileSync } from 'node:fs';
import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';
import { filesIn } from './files';
import { runCommand } from './processes';

const SLICE = 'src/assets/fonts/Ionicons-in-use';

runCommand(async () => {
  const source = filesIn('src')
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('');
  const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
  // Some parts add the suffix themselves.
  const codes = Object.entries(glyphs).flatMap(([name, code]) =>
    quoted.has(name) || quoted.has(name.replace(/-outline$/, '')) ? code : [],
  );

  const font = readFileSync(require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'));
  const slice = await subsetFont(font, String.fromCodePoint(...codes), { targetFormat: 'woff2' });
  const range = codes.map((code) => `U+${code.toString(16)}`).join();
  writeFileSync(`${SLICE}.woff2`, slice);
  writeFileSync(`${SLICE}.json`, `${JSON.stringify({ range }, null, 2)}\n`);
});
