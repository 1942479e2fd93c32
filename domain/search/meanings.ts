import { PLACES, PREFECTURES, REGIONS, type Prefecture, type Region } from '../catalogue/places';
import type { MethodTag } from '../catalogue/vocabulary';
import { plainRomaji } from './romaji';

export const FLAVOURS = ['sweet', 'dry', 'light', 'rich', 'fruity'] as const;
export type FlavourMeaning = (typeof FLAVOURS)[number];
export const OPPOSITES: Partial<Record<Meaning, Meaning>> = {
  sweet: 'dry',
  dry: 'sweet',
  light: 'rich',
  rich: 'light',
};

export const GRADES = ['junmai', 'ginjo', 'daiginjo', 'honjozo', 'tokubetsu'] as const;

/** What a word asks for, however it is spelt. */
export type Meaning = (typeof GRADES)[number] | MethodTag | FlavourMeaning | Prefecture | Region;

/**
 * Kana is written in romaji and kanji in today's forms, as `fold` leaves them, because folding all of these would
 * hold up the first search. A record's key holds the first two, which a half-typed or mistyped word can then find.
 */
const SPELLINGS: Partial<Record<Meaning, string>> = {
  ...Object.fromEntries(PREFECTURES.map((code) => [code, `${PLACES[code].nameJa} ${code}`])),
  tohoku: '東北 tohoku',
  kanto: '関東 kanto',
  chubu: '中部 chubu',
  kinki: '近畿 kansai 関西 kinki',
  chugoku: '中国 chugoku',
  shikoku: '四国 shikoku',
  kyushu: '九州 kyushu',

  junmai: '純米 junmai',
  ginjo: '吟醸 ginjo',
  daiginjo: '大吟醸 daiginjo 大吟 daigin',
  honjozo: '本醸造 honjozo',
  tokubetsu: '特別 tokubetsu',

  nama: '生酒 namazake 生 nama 本生 honnama unpasteurized unpasteurised',
  namachozo: '生貯蔵 namachozo 生貯 namacho',
  namazume: '生詰 namazume 生詰me',
  genshu: '原酒 genshu undiluted',
  muroka: '無濾過 muroka 無ro過 unfiltered',
  nigori: 'nigori cloudy 濁ri 濁酒',
  kimoto: '生moto kimoto',
  yamahai: '山廃 yamahai',
  sparkling: '発泡 sparkling supakuringu happo 発泡性 発泡清酒 微発泡 bihappo 活性 kassei fizzy bubbly',
  koshu: '古酒 koshu aged 熟成 jukusei',
  taru: '樽酒 taruzake 樽 taru cask barrel',
  kijoshu: '貴醸酒 kijoshu',
  shiboritate: 'shiboritate 搾ritate 搾ri立te',
  hiyaoroshi: 'hiyaoroshi 冷yaoroshi 冷卸 冷卸shi',

  sweet: '甘口 sweet amakuchi 甘i 甘me amai amame suito',
  dry: '辛口 dry karakuchi 辛i 辛me karai karame dorai chokara',
  light: '淡麗 light tanrei 軽i 軽快 karui sukkiri raito',
  rich: '濃醇 rich nojun 濃厚 濃i 芳醇 hojun 旨口 umakuchi fullbodied',
  fruity: 'furutei fruity 華yaka hanayaka fragrant aromatic',
};

const SHORT_FORMS: Record<string, Meaning[]> = {
  '純吟 jungin': ['junmai', 'ginjo'],
  '純大 jundai': ['junmai', 'daiginjo'],
  '特純 tokujun': ['tokubetsu', 'junmai'],
};

/** These add nothing to a meaning beside them, as in 新潟県の日本酒, 山廃仕込み or "sweet sake". */
const FILLERS =
  '酒 shu sake zake o酒 osake 日本酒 nihonshu no na yaya 県 府 都 ken fu to 産 地方 prefecture from very extra ' +
  '造ri zukuri 仕込 仕込mi jikomi shikomi';

const spelt = (list: string): string[] => list.split(' ').map(plainRomaji);

const FOLDED = new Map(Object.entries(SPELLINGS).map(([meaning, list]) => [meaning as Meaning, spelt(list)]));

export const spellingsOf = (meaning: Meaning): string[] => FOLDED.get(meaning) ?? [];

const MEANINGS = new Map<string, Meaning[]>();
const define = (words: string[], meanings: Meaning[]) =>
  words.forEach((word) => MEANINGS.set(word, meanings));
for (const [meaning, words] of FOLDED) define(words, [meaning]);
for (const [list, meanings] of Object.entries(SHORT_FORMS)) define(spelt(list), meanings);
define(spelt(FILLERS), []);

const LONGEST_SPELLING = 14;

/** The meanings of a folded word that is made of nothing else, such as 純米生原酒. Null for any other word. */
function meaningsOf(word: string): Meaning[] | null {
  if (!word) return [];
  for (let length = Math.min(word.length, LONGEST_SPELLING); length > 0; length--) {
    const first = MEANINGS.get(word.slice(0, length));
    const rest = first && meaningsOf(word.slice(length));
    if (rest) return [...first, ...rest];
  }
  return null;
}

/** Gives each folded word its meanings. Two words that spell one meaning, as "nama chozo" does, become one. */
export function interpret(words: readonly string[]): { word: string; meanings: Meaning[] | null }[] {
  const [first, second, ...rest] = words;
  if (!first) return [];
  if (second && MEANINGS.has(first + second)) return interpret([first + second, ...rest]);
  return [{ word: first, meanings: meaningsOf(first) }, ...interpret(words.slice(1))];
}

export const isPlace = (meaning: Meaning): boolean =>
  meaning in PLACES || REGIONS.some((region) => region === meaning);
