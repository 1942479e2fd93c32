import { readOut } from '../../../domain/catalogue/drafts';
import { hasKanji } from '../../../domain/catalogue/fields';
import { namesOf, romanise } from '../../../domain/catalogue/names';
import { TRADE_WORDS } from '../../../domain/catalogue/readings/tradeWords';
import { readingsIn } from '../../../domain/catalogue/readings/words';
import { SUGGESTED } from '../../../functions/src/catalogue/readings/lexicon';

function read(nameJa: string, answers = '', own = {}) {
  const names = { nameJa, nameEn: '', reading: '', ...own };
  return { ...names, ...readOut(names, { answered: new Map(readingsIn(answers)), suggested: SUGGESTED }) };
}

test.each([
  ['獺祭 純米大吟醸 磨き二割三分', '', '獺祭 Junmai Daiginjo Migaki Niwari Sanbu'],
  ['獺祭純米大吟醸スパークリング４５', '獺祭=だっさい', 'Dassai Junmai Daiginjo Sparkling 45'],
  ['黒龍 夏の生酒 山田錦', '黒竜=こくりゅう', 'Kokuryu Natsu no Namazake Yamada Nishiki'],
  ['越乃寒梅（無濾過生原酒）', '越の寒梅=こし・の・かんばい', 'Koshi no Kanbai Muroka Nama Genshu'],
  ['久保田萬寿', '久保田=くぼた', 'Kubota 萬寿'],
  ['れいざん ひやおろし', '', 'Reizan Hiyaoroshi'],
  ['黒龍酒造株式会社', '黒龍=こくりゅう', 'Kokuryu Shuzo Co.'],
  // No word is found inside a longer one.
  ['秋鹿 生道井 純米', '', '秋鹿 生道井 Junmai'],
  ['大雪渓 純米', '大雪=たいせつ', '大雪渓 Junmai'],
  ['タクシードライバー', '', 'Takushiidoraibaa'],
])('%s, with the answers “%s”, reads %s', (nameJa, answers, inEnglish) => {
  expect(namesOf(read(nameJa, answers), 'en')).toEqual({ primary: inEnglish, secondary: nameJa });
});

test('a sake’s own reading or English name wins over its words', () => {
  const inEnglish = (own: object) => namesOf(read('大山 純米', '大山=おおやま', own), 'en').primary;
  expect([{}, { reading: 'だいせん' }, { nameEn: 'Big Hill' }].map(inEnglish)).toEqual([
    'Oyama Junmai',
    'Daisen',
    'Big Hill',
  ]);
});

test('a Japanese reader is shown the romanised name only once it is whole', () => {
  expect(namesOf(read('獺祭 純米'), 'ja').secondary).toBe('');
  expect(namesOf(read('獺祭 純米', '獺祭=だっさい'), 'ja').secondary).toBe('Dassai Junmai');
});

test.each([
  ['じゅうよんだい ほんじょうぞう', 'Juyondai Honjozo'],
  ['まつうらいち', 'Matsuuraichi'],
  ['いのうえ', 'Inoue'],
  ['ほうめい おおみね', 'Homei Omine'],
])('%s is romanised as labels do: %s', (reading, romaji) => {
  expect(romanise(reading)).toBe(romaji);
});

test('every listed word has a reading without kanji, and no suggestion is a trade word', () => {
  const trade = readingsIn(TRADE_WORDS);
  expect([...trade, ...SUGGESTED].filter(([, reading]) => hasKanji(reading))).toEqual([]);
  expect(trade.filter(([word]) => SUGGESTED.has(word))).toEqual([]);
});
