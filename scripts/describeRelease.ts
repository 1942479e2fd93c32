import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies, version } from '../package.json';

const ROOT = join(__dirname, '..');
const FONT_LICENCE = 'src/assets/fonts/OFL.txt';

/** A copy of each licence, and the words with which its terms begin. */
const WORDINGS: Record<string, [file: string, opening: string]> = {
  MIT: ['node_modules/react/LICENSE', 'Permission is hereby granted'],
  'Apache-2.0': ['node_modules/typescript/LICENSE.txt', 'Apache License'],
  ISC: ['node_modules/intl-pluralrules/LICENSE', 'Permission to use'],
  'OFL-1.1': [FONT_LICENCE, 'SIL OPEN FONT LICENSE'],
};

interface Manifest {
  license: string;
  author?: string | { name: string };
}

const read = (path: string) => readFileSync(join(ROOT, path), 'utf8');
const copyrightsIn = (text: string) => (text.match(/^Copyright (\(c\)|©|\d).*/gm) ?? []).join('\n');

function creditOf(name: string) {
  const folder = `node_modules/${name}`;
  const { license, author = name } = JSON.parse(read(`${folder}/package.json`)) as Manifest;
  const file = readdirSync(join(ROOT, folder)).find((entry) => /^licen[cs]e/i.test(entry));
  const authorName = typeof author === 'string' ? author.replace(/ [<(].*/, '') : author.name;
  const stated = file && copyrightsIn(read(`${folder}/${file}`));
  return { name, licence: license, copyright: stated || `Copyright (c) ${authorName}` };
}

function wordingOf(licence: string): string {
  const source = WORDINGS[licence];
  if (!source)
    throw new Error(`A dependency is licensed as ${licence}. Check its terms, then add it to WORDINGS.`);
  const text = read(source[0]);
  // Line breaks made for a terminal would leave ragged lines on a phone.
  const paragraphs = text
    .slice(text.indexOf(source[1]))
    .replace(/-{4,}/g, '')
    .split(/\n\s*\n/);
  return paragraphs
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

/** The app's version, and its direct dependencies and fonts grouped by licence. */
export function describeRelease() {
  const credits = [
    ...Object.keys(dependencies).map(creditOf),
    { name: 'Ionicons', licence: 'MIT', copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)' },
    { name: 'Noto Sans JP', licence: 'OFL-1.1', copyright: copyrightsIn(read(FONT_LICENCE)) },
  ];
  const licences = [...new Set(credits.map(({ licence }) => licence))].map((id) => ({
    id,
    works: credits
      .filter(({ licence }) => licence === id)
      .map(({ name, copyright }) => ({ name, copyright })),
    text: wordingOf(id),
  }));
  return { version, licences };
}
