import { blockedWordIn, foldWording, STARTER_WORDS } from '../../../domain/community/wordFilter';

const isBlocked = (word: string, text: string) => blockedWordIn(text, [foldWording(word)]) !== null;

test.each([
  ['swill', 'SWILL'],
  ['swill', 'Pure ｓｗｉｌｌ!'],
  ['swill', 'sw\u200bill'],
  ['swill', 'これはswillです'],
  ['Ｄｉｓｈ Water', 'like dish\n water, really'],
  ['ass', 'A glass of Dassai for an ass'],
  ['ばか', '店員はバカだ'],
  ['バカ', '店員はﾊﾞｶだ'],
  ['死ね', 'お前なんか死ねばいい'],
  ['a.c', 'a.c'],
])('%s catches %j', (word, text) => expect(isBlocked(word, text)).toBe(true));

test.each([
  ['ass', 'A classic glass of Dassai'],
  ['shit', 'Lovely with shitake'],
  ['カス', 'カスタードのような香り'],
  ['バカ', '開けたばかりの一本'],
  ['a.c', 'abc'],
  ['swill', ''],
])('%s spares %j', (word, text) => expect(isBlocked(word, text)).toBe(false));

test('every starter word catches itself', () => {
  expect(STARTER_WORDS.map((word) => blockedWordIn(word, STARTER_WORDS))).toEqual(STARTER_WORDS);
});
