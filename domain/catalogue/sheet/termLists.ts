import {
  FOODS,
  METHOD_TAGS,
  TEMPERATURE_TERMS,
  TEMPERATURES,
  type Food,
  type MethodTag,
  type Temperature,
} from '../vocabulary';
import type { CellReader } from './numbers';
import { excerpt, isNegated, plain } from './words';

// Cells that list several things in free text: methods, dishes and temperatures.

/** The terms that a word stands for, perhaps none. Null if the word is not ours. */
type Glossary<Term> = (word: string) => Term[] | null;

const BETWEEN_PHRASES = /[、。,;/・()&+]|\b(?:and|or|but)\b/;
/** A space parts words in Japanese, but not in "sea bream". */
const BETWEEN_WORDS = /(?<=[^ -~°]) | (?=[^ -~°])/;

/** Takes the terms that we know, and names the words that are left over. */
export const listReader =
  <Term>(terms: Term[], glossary: Glossary<Term>): CellReader<Term[]> =>
  (cell) => {
    const words = plain(cell.replaceAll('\n', ','))
      .split(BETWEEN_PHRASES)
      .flatMap((phrase) => (isNegated(phrase) ? phrase : phrase.split(BETWEEN_WORDS)))
      .filter((word) => /[\p{L}\p{N}]/u.test(word))
      .map((word) => ({ word: word.trim(), meaning: isNegated(word) ? null : glossary(word.trim()) }));
    const value = terms.filter((term) => words.some(({ meaning }) => meaning?.includes(term)));
    const unknown = words.length > 0 ? words.flatMap(({ word, meaning }) => (meaning ? [] : word)) : [cell];
    return {
      ...(value.length > 0 && { value }),
      ...(unknown.length > 0 && {
        adjusted: 'unknown_words',
        details: { words: excerpt(unknown.join(', ')) },
      }),
    };
  };

const glossaryOf =
  <Term extends string>(terms: Term[], patterns: Record<Term, RegExp>): Glossary<Term> =>
  (word) => {
    const found = terms.filter((term) => patterns[term].test(word));
    return found.length > 0 ? found : null;
  };

export const methodsIn = glossaryOf<MethodTag>(METHOD_TAGS, {
  nama: /生(酒|原酒|々)|本生|生(?![\p{L}?])|\bnama(zake|genshu)?\b(?!.(chozo|zume))|unpasteuri/u,
  namachozo: /生貯|nama.?chozo/,
  namazume: /生詰|nama.?zume/,
  genshu: /原酒|genshu|undiluted/,
  muroka: /無[濾ろ]過|muroka/,
  nigori: /にごり|濁り|nigori|cloudy/,
  // Shift_JIS has no 酛, so Japanese Excel saves it in a CSV file as a question mark.
  kimoto: /生[酛?]|生もと|きもと|kimoto/,
  yamahai: /山廃|yamahai/,
  sparkling: /発泡|スパークリング|活性|sparkling/,
  koshu: /古酒|熟成酒|長期熟成|koshu|\baged\b/,
  taru: /樽|\btaru/,
  kijoshu: /貴醸酒|kijoshu/,
  shiboritate: /(しぼ|搾)り(たて|立て)|shiboritate/,
  hiyaoroshi: /ひやおろし|冷や?(おろ|卸)し?|hiyaoroshi/,
});

const foodsIn = glossaryOf<Food>(FOODS, {
  sashimi: /刺し?身|お造り|寿司|鮨|カルパッチョ|sashim|sushi|nigiri|carpaccio|ceviche/,
  seafood: /魚|貝|牡蠣|海老|蟹|seafood|fish|oyster|scallop|lobster|crab|abalone|squid|tuna|\bcod\b|sea b/,
  fried: /天ぷら|天麩羅|揚|フライ|tempura|fried|croquette/,
  chicken: /鶏|鳥(?!貝)|鴨|チキン|chicken|yakitori|poultry|duck/,
  meat: /(?<![鶏鳥鴨])肉|牛(?![乳蒡])|豚|ステーキ|meat|beef|pork|wagyu|veal|lamb|\bham\b/,
  simmered: /煮|鍋|おでん|stew|hot ?pot|braised|simmered/,
  vegetables: /野菜|山菜|豆腐|冷奴|サラダ|vegetable|salad|tofu|edamame|asparagus|mushroom/,
  cheese: /チーズ|cheese/,
  spicy: /辛い|スパイ|エスニック|キムチ|spic[ey]|curry/,
  dessert: /甘味|果物|デザート|フルーツ|菓子|チョコ|dessert|\bfruits?\b|chocolate/,
});

export const readPairings = listReader(FOODS, foodsIn);

const temperaturesIn = glossaryOf<Temperature>(TEMPERATURES, {
  yukibie: /雪冷|yukibie/,
  hanabie: /花冷|冷酒|冷やして|(?<![雪花涼])冷(?![やえ])|hanabie|chilled|cold|reishu/,
  suzubie: /涼冷|suzubie|cool/,
  hiya: /冷や(?!し)|常温|hiya|room/,
  nurukan: /ぬる燗|(?<![上熱切り])燗|nurukan|warm/,
  jokan: /上燗|jokan/,
  atsukan: /熱燗|[飛と]び?[切き]り?燗|atsukan|\bhot\b/,
});

function nearestTemperature(celsius: number): Temperature {
  const distance = (term: Temperature) => Math.abs(TEMPERATURE_TERMS[term].celsius - celsius);
  return TEMPERATURES.reduce((nearest, term) => (distance(term) < distance(nearest) ? term : nearest));
}

const HOTTEST_CELSIUS = 60;

/** By name, or else in degrees. */
export const readTemperatures: CellReader<Temperature[]> = (cell) => {
  const isFahrenheit = /[\d°] ?f\b/.test(plain(cell));
  const celsiusOf = (figure: string) => (isFahrenheit ? (Number(figure) - 32) / 1.8 : Number(figure));
  const degreesIn: Glossary<Temperature> = (word) => {
    const degrees = word.match(/\d+(\.\d+)?/g)?.map(celsiusOf);
    return degrees?.every((celsius) => celsius <= HOTTEST_CELSIUS) ? degrees.map(nearestTemperature) : null;
  };
  return listReader(TEMPERATURES, (word) => temperaturesIn(word) ?? degreesIn(word))(cell);
};
