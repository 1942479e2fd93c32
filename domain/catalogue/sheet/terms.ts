import { RANGES } from '../fields';
import { PLACES, PREFECTURES, type Prefecture } from '../places';
import {
  FOODS,
  METHOD_TAGS,
  TEMPERATURE_TERMS,
  TEMPERATURES,
  type Designation,
  type Food,
  type MethodTag,
  type Temperature,
} from '../vocabulary';
import { numberReader, type CellReader } from './numbers';
import { plain, squeezed } from './words';

// The trade's words as sake lists spell them, in Japanese and in English.

const OVERSEAS =
  /海外|国外|北米|南米|欧州|ヨーロッパ|オセアニア|アジア|アメリカ|米国|カナダ|イギリス|英国|フランス|台湾|韓国|\b(overseas|usa?|uk|united (states|kingdom)|america|canada|europe|france|spain|australia|new zealand|taiwan|korea)\b/;

const PREFECTURE_BY_NAME = new Map(
  PREFECTURES.flatMap((code) => [PLACES[code].nameJa, code].map((name) => [name, code] as const)),
);
const PREFECTURE_NAME = new RegExp(
  PREFECTURES.map((code) => `${PLACES[code].nameJa}|\\b${code}(?=\\b|ken|fu|to)`).join('|'),
);

/** Takes the first one named, so an address will do, and 東京都 is not Kyoto. */
export const readPrefecture: CellReader<Prefecture> = (cell) => {
  const text = plain(cell);
  const value = PREFECTURE_BY_NAME.get(PREFECTURE_NAME.exec(text)?.[0] ?? '');
  if (value) return { value };
  return OVERSEAS.test(text) ? { value: 'overseas' } : { problem: 'not_prefecture' };
};

export function designationIn(text: string): Designation | null {
  const letters = squeezed(text);
  const junmai = /純[米吟大]|特純|jy?u[nm]mai/.test(letters);
  const tokubetsu = /特別(純米|本醸造)|特[純本]|tokubetsu|special(?=junmai|honjo)/.test(letters);
  if (/大吟|純大|daigin/.test(letters)) return junmai ? 'junmai_daiginjo' : 'daiginjo';
  if (/吟醸|純吟|ginjy?o/.test(letters)) return junmai ? 'junmai_ginjo' : 'ginjo';
  if (junmai) return tokubetsu ? 'tokubetsu_junmai' : 'junmai';
  if (/本醸|特本|honjy?o/.test(letters)) return tokubetsu ? 'tokubetsu_honjozo' : 'honjozo';
  return null;
}

const UNDESIGNATED =
  /普通|清酒|日本酒|リキュール|どぶろく|醸造酒|その他|なし|無し|futsu|table|ordinary|regular|liqueur|other|none/;

export const readDesignation: CellReader<Designation | null> = (cell) => {
  const value = designationIn(cell);
  if (value || UNDESIGNATED.test(plain(cell))) return { value };
  // "Nigori" is a fair answer to "Type", but says nothing of the designation.
  return readTags(cell) ? null : { problem: 'not_designation' };
};

/** Picks the terms that we know out of free text. */
const termsReader =
  <Term extends string>(terms: Term[], patterns: Record<Term, RegExp>) =>
  (cell: string): { value: Term[] } | null => {
    const text = plain(cell);
    const value = terms.filter((term) => patterns[term].test(text));
    return value.length > 0 ? { value } : null;
  };

export const readTags = termsReader<MethodTag>(METHOD_TAGS, {
  nama: /生(酒|原酒|々)|本生|生(?![\p{L}])|\bnama(zake|genshu)?\b(?!.(chozo|zume))|unpasteuri/u,
  namachozo: /生貯|nama.?chozo/,
  namazume: /生詰|nama.?zume/,
  genshu: /原酒|genshu|undiluted/,
  muroka: /無[濾ろ]過|muroka/,
  nigori: /にごり|濁り|nigori|cloudy/,
  kimoto: /生酛|生もと|きもと|kimoto/,
  yamahai: /山廃|yamahai/,
  sparkling: /発泡|スパークリング|活性|sparkling/,
  koshu: /古酒|熟成酒|長期熟成|koshu|\baged\b/,
  taru: /樽|\btaru/,
  kijoshu: /貴醸酒|kijoshu/,
  shiboritate: /(しぼ|搾)り(たて|立て)|shiboritate/,
  hiyaoroshi: /ひやおろし|冷や?(おろ|卸)し?|hiyaoroshi/,
});

export const readPairings = termsReader<Food>(FOODS, {
  sashimi: /刺し?身|お造り|寿司|鮨|カルパッチョ|sashim|sushi|nigiri|carpaccio|ceviche/,
  seafood: /魚|貝|牡蠣|海老|蟹|seafood|fish|oyster|scallop|lobster|crab|abalone|squid|tuna|\bcod\b|sea b/,
  fried: /天ぷら|天麩羅|揚|フライ|tempura|fried|croquette/,
  chicken: /鶏|鳥|鴨|チキン|chicken|yakitori|poultry|duck/,
  meat: /(?<![鶏鳥鴨])肉|牛|豚|ステーキ|meat|beef|pork|wagyu|veal|lamb|\bham\b/,
  simmered: /煮|鍋|おでん|stew|hot ?pot|braised|simmered/,
  vegetables: /野菜|山菜|豆腐|冷奴|サラダ|vegetable|salad|tofu|edamame|asparagus|mushroom/,
  cheese: /チーズ|cheese/,
  spicy: /辛い|スパイ|エスニック|キムチ|spic[ey]|curry/,
  dessert: /甘味|果物|デザート|フルーツ|菓子|チョコ|dessert|\bfruits?\b|chocolate/,
});

const readNamedTemperatures = termsReader<Temperature>(TEMPERATURES, {
  yukibie: /雪冷|yukibie/,
  hanabie: /花冷|冷酒|冷やして|(?<![雪花涼])冷(?![やえ])|hanabie|chilled|cold|reishu/,
  suzubie: /涼冷|suzubie|cool/,
  hiya: /冷や(?!し)|常温|hiya|room/,
  nurukan: /ぬる燗|(?<![上熱])燗|nurukan|warm/,
  jokan: /上燗|jokan/,
  atsukan: /熱燗|atsukan|\bhot\b/,
});

function nearestTemperature(celsius: number): Temperature {
  const distance = (term: Temperature) => Math.abs(TEMPERATURE_TERMS[term].celsius - celsius);
  return TEMPERATURES.reduce((nearest, term) => (distance(term) < distance(nearest) ? term : nearest));
}

const CELSIUS = { min: 0, max: 60 };

/** By name, or else in degrees. */
export const readTemperatures: CellReader<Temperature[]> = (cell) => {
  const named = readNamedTemperatures(cell);
  const text = plain(cell);
  const figures = text.match(/\d+(\.\d+)?/g)?.map(Number);
  if (named || !figures) return named;
  const degrees = /[\d°] ?f\b/.test(text) ? figures.map((figure) => (figure - 32) / 1.8) : figures;
  if (degrees.some((celsius) => celsius > CELSIUS.max)) return { problem: 'out_of_range', details: CELSIUS };
  return { value: TEMPERATURES.filter((term) => degrees.map(nearestTemperature).includes(term)) };
};

const readLevel = numberReader({ range: RANGES.flavour, whole: 'rounded' });

const scaleReader =
  (low: RegExp, high: RegExp): CellReader<number> =>
  (cell) => {
    const text = plain(cell);
    const leaning = Number(high.test(text)) - Number(low.test(text));
    if (leaning) return { value: 3 + leaning * (/やや|中|slightly|medium|semi|off/.test(text) ? 1 : 2) };
    return /^(中[口間庸]?|普通|ミディアム|medium|neutral|balanced)$/.test(text)
      ? { value: 3 }
      : readLevel(cell);
  };

export const readSweetDry = scaleReader(/甘|sweet/, /辛|dry/);
export const readLightRich = scaleReader(/淡|軽|ライト|light/, /濃|重|芳醇|フル|rich|full/);

export const readYesOrNo: CellReader<boolean> = (cell) => {
  const text = plain(cell);
  if (/^(y|yes|true|on|1|[○◯〇◎●✓✔]|はい|あり|有り?|する|(掲載|提供|販売)中?)$/.test(text))
    return { value: true };
  return /^(n|no|false|off|0|[×✕]|いいえ|なし|無し?|しない|非掲載|終売)$/.test(text)
    ? { value: false }
    : { problem: 'not_yes_or_no' };
};
