import { foldWording, screened, STARTER_WORDS } from '../../../domain/community/wordFilter';

const isBlocked = (word: string, text: string) => screened(text, [foldWording(word)]).blockedWord !== null;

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
  expect(STARTER_WORDS.map((word) => screened(word, STARTER_WORDS).blockedWord)).toEqual(STARTER_WORDS);
});

test.each([
  'これを飲まずには死ねない',
  'この一杯で死ねる',
  'ききちがいでした',
  '聞きちがいかと思う値段',
  '香りもいいしね',
  '燗でもうまいしね。',
  '去年と雰囲気違いますね',
  'さすが南部杜氏ね',
  'シネマの帰りに',
])('the innocent %s passes, and troubles no staff', (text) => {
  expect(screened(text, STARTER_WORDS)).toEqual({ blockedWord: null, doubtfulWord: null });
});

test.each(['しね', '店員はしね', 'シネ！', '死ねよ', 'ころすぞ', 'あの客はきちがいだ', 'キチガイ店主'])(
  '%s is refused',
  (text) => expect(screened(text, STARTER_WORDS).blockedWord).not.toBeNull(),
);

test.each([
  ['店長しね', '死ね'],
  ['まじきちがいすぎ', 'きちがい'],
])('%s is left for staff to judge', (text, doubtfulWord) => {
  expect(screened(text, STARTER_WORDS)).toEqual({ blockedWord: null, doubtfulWord });
});
