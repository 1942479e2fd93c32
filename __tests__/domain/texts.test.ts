import { en } from '../../src/i18n/en';
import { ja } from '../../src/i18n/ja';

const flatten = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const english = new Map(flatten(en));
const japanese = new Map(flatten(ja));

/** A text may take `namesJa` where the other language takes `namesEn`. */
const placeholders = (text = '') => [...text.matchAll(/\{\{(\w+?)(Ja|En)?\}\}/g)].map(([, name]) => name);

test('every text exists in both languages', () => {
  expect([...japanese.keys()].sort()).toEqual(
    [...english.keys()].filter((key) => !key.endsWith('_one')).sort(),
  );
  expect([...english, ...japanese].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('no Japanese text asks for a value that the English is not given', () => {
  const differing = [...japanese].filter(([key, text]) =>
    placeholders(text).some((name) => !placeholders(english.get(key)).includes(name)),
  );
  expect(differing).toEqual([]);
});

test('no Japanese text is an English sentence left untranslated', () => {
  const withoutValues = (text: string) => text.replace(/\{\{.*?\}\}/g, '');
  expect(
    [...japanese].filter(
      ([key, text]) => text === english.get(key) && /[a-z]+ [a-z]+ [a-z]+/i.test(withoutValues(text)),
    ),
  ).toEqual([]);
});

test('every English plural has both forms', () => {
  const stems = (form: string) =>
    [...english.keys()].filter((key) => key.endsWith(form)).map((key) => key.slice(0, -form.length));
  expect(stems('_one')).toEqual(stems('_other'));
});

test('no refusal is worded twice', () => {
  const codes = [...english.keys()]
    .filter((key) => key.split('.')[1] === 'refusals')
    .map((key) => key.split('.')[2]);
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
