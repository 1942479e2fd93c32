import { servingMl } from '../../menu/offers';
import { sizesIn } from './numbers';
import { isPerSize, isRepeatable, type ColumnField, type ColumnMatch } from './types';
import { isJapanese, plain, squeezed } from './words';

type BilingualTopic = 'name' | 'brewery' | 'notes' | 'history';
type Topic = BilingualTopic | Exclude<ColumnField, `${BilingualTopic}${'Ja' | 'En'}`>;

/** Tried in order on a heading's letters and digits. Loose enough for common slips, such as "alchohol". */
const TOPICS: [Topic, RegExp][] = [
  ['id', /^(mokkiri|sake)?id$/],
  ['breweryReading', /^(蔵|酒蔵|酒造|メーカー|brewery).*(よみ|ヨミ|読み|[かが]な|[カガ]ナ|reading|kana)/],
  ['reading', /(よみ|ヨミ|読み方?|[かが]な|[カガ]ナ名?|仮名|reading|kana|furigana|yomi)$/],
  ['history', /歴史|沿革|蔵元?の?(紹介|説明)|history|brewery(story|description|notes)/],
  ['founded', /創業|創立|設立|founded|established/],
  [
    'rice',
    /^(原料|使用|酒造好適|使用酒|酒|お)?米の?(品種|種類|名)?$|^品種$|^(sake)?rice(variet(y|ies)|type|used)?$/,
  ],
  ['prefecture', /都道府県|^県名?$|^生?産地$|所在地|prefecture|^(pref|origin)$/],
  ['brewery', /^(蔵元?|酒蔵|酒造(会社|元|場)?|醸造[元所]|製造[元者]|メーカー|生産者)名?$/],
  ['brewery', /^(brewer(y|ies)?|kura(moto)?|maker|producer|manufacturer)(name)?$/],
  ['designation', /特定名称|designation|classification|^(class|grade)$/],
  ['polishingRatio', /精米|^磨き$|polish|seimai|milling|^rpr$/],
  ['smv', /酒度|smv|sakemet|nihonshudo/],
  ['abv', /アルコール(?!添加)|度数|^al[ck]|abv/],
  ['acidity', /^(総?酸度?|acid(ity)?|sando)$/],
  ['sweetDry', /甘口?辛|sweet(to)?dry/],
  ['lightRich', /濃淡|ボディ|light(to)?rich|^body$/],
  ['tags', /製法|^造り$|火入|加水|[濾ろ]過|酒母|^タグ$|method|^tags?$/],
  ['temperatures', /温度|飲み方|^(serving|serve)?temp/],
  ['pairings', /ペアリング|料理|つまみ|肴|pairing|^foods?$/],
  ['stockMl', /^(在庫|残量|stock)ml$/],
  ['stock', /在庫|残数|杯数|stock|inventory|^(数量|qty|quantity)$/],
  ['price', /価格|値段|売価|単価|金額|料金|^税[込抜別]|price/],
  ['price', /^(グラス|徳利|glass|carafe)?(\d+(ml|cc|oz)|([半一二]|\d+)合半?)$|^(グラス|glass)$/],
  ['servingMl', /^(内?容量|提供量|サイズ|量|(serving|pour)(size)?|size|volume)(ml)?$|^ml$/],
  ['onMenu', /^(メニュー掲載|掲載|提供中|販売中|on(the)?menu)$/],
  ['archived', /^(アーカイブ|archived?)$/],
  [
    'notes',
    /テイスティング|コメント|説明|特[徴長]|紹介文|^味わい$|notes?$|description|comment|^character|^flavou?r/,
  ],
  ['brand', /^(銘柄|ブランド)名?$|^brand(name)?$/],
  ['name', /^((日本酒|お?酒)の?(名前?)?|[商製]?品名称?|商品|名[称前]|メニュー名)$/],
  ['name', /^(sake|product|item)(name)?$|^(name|title|romaji|ローマ字)$/],
];

/** Vaguer headings, which count only when no column says it better. */
const VAGUE_TOPICS: [Topic, RegExp][] = [
  ['designation', /^(種類|種別|分類|区分|タイプ|酒質|カテゴリー?|(sake)?(type|style)|category)$/],
  ['prefecture', /^(地域|エリア|region|area|location)$/],
  ['brewery', /^(会社名?|company)$/],
];

/** What the bar pays, whole bottles in store and how they are kept must never reach the menu. */
const PRIVATE = /仕入|原価|在庫金額|卸|保[管存]|本数|\(本\)|cost|wholesale|purchase|storage|bottles/;

const ENGLISH = /英[語文字]?|english|romaji|ローマ字|\beng?\b|(?<=name|notes|history|brewery)en$/;
const JAPANESE = /日本語|japanese|kanji|\bj[ap]\b|(?<=name|notes|history|brewery)j[ap]$/;

const spelledOut = (heading: string): string => plain(heading).replaceAll('_', ' ');

function topicOf(heading: string, topics: [Topic, RegExp][]): Topic | undefined {
  const text = spelledOut(heading);
  if (PRIVATE.test(text)) return undefined;
  const unmarked = text.replace(ENGLISH, '').replace(JAPANESE, '');
  // "English" or "英語名" on its own means the sake's name.
  if (unmarked !== text && /^(名|表記)?$/.test(squeezed(unmarked))) return 'name';
  const forms = [unmarked, unmarked.replace(/(?<=.)[([【※].*/, '')].map(squeezed);
  return topics.find(([, pattern]) => forms.some((form) => pattern.test(form)))?.[0];
}

/** An English heading such as "Name" says nothing about the language beneath it. */
function languageOf(heading: string, values: string[]): 'Ja' | 'En' {
  const text = spelledOut(heading);
  if (ENGLISH.test(text)) return 'En';
  if (JAPANESE.test(text) || isJapanese(text)) return 'Ja';
  return values.filter(isJapanese).length * 2 >= values.length ? 'Ja' : 'En';
}

function fieldOf(topic: Topic, heading: string, values: string[]): ColumnField | null {
  if (topic !== 'name' && topic !== 'brewery' && topic !== 'notes' && topic !== 'history') return topic;
  const holdsCodes = values.length > 1 && values.every((value) => /^[\d.]+$/.test(plain(value)));
  return holdsCodes ? null : `${topic}${languageOf(heading, values)}`;
}

/** Matches each heading to a field. `valuesOf` gives some of a column's filled cells. */
export function matchColumns(headings: string[], valuesOf: (column: number) => string[]): ColumnMatch[] {
  const fields = headings.map((): ColumnField | null => null);
  const assign = (column: number, topic: Topic | undefined) => {
    const field = topic ? fieldOf(topic, headings[column] ?? '', valuesOf(column)) : null;
    if (field && (isRepeatable(field) || !fields.includes(field))) fields[column] = field;
  };

  const topics = headings.map((heading) => topicOf(heading, TOPICS));
  const readings = topics.filter((topic) => topic === 'reading').length;
  topics.forEach((topic, column) => {
    const readsBrewery = topic === 'reading' && readings > 1 && topics[column - 1] === 'brewery';
    assign(column, readsBrewery ? 'breweryReading' : topic);
  });
  headings.forEach((heading, column) => topics[column] ?? assign(column, topicOf(heading, VAGUE_TOPICS)));
  // 銘柄 is the whole name, unless another column has the rest of it.
  if (fields.includes('brand')) assign(fields.indexOf('brand'), 'name');

  return fields.map((field, column) => {
    const [ml] = isPerSize(field) ? sizesIn(headings[column] ?? '') : [];
    return { field, servingMl: ml && servingMl().isValidSync(ml) ? ml : null };
  });
}

export function saysTaxIncluded(heading: string): boolean | null {
  if (
    /税[抜別]|本体|外税|\+ ?(税|tax)|excl(?!usive (?!of))|(before|pre|ex|without|plus).?tax/.test(
      plain(heading),
    )
  )
    return false;
  return /税込|内税|incl|(with|after|inc).?tax/.test(plain(heading)) || null;
}
