import type { Recogniser } from './layout';
import { readServingHeadings, sizeInHeading } from './servingHeadings';
import { isPerSize, isRepeatable, namesSakes, type Column, type ColumnField } from './types';
import { isJapanese, plain, squeezed, withoutHints } from './words';

type BilingualTopic = 'name' | 'brewery' | 'notes' | 'history';
type Topic = BilingualTopic | Exclude<ColumnField, `${BilingualTopic}${'Ja' | 'En'}`>;

/** Tried in order on a heading's letters and digits. */
type Topics = [Topic, RegExp][];

/** Guests get these as they are written, so the whole heading must match, brackets and all. */
const WHOLE_HEADINGS: Topics = [
  ['id', /^(mokkiri|sake)id$/],
  ['qrTokens', /^mokkiriqr$/],
  ['stockMl', /^(在庫|残量|stock)ml$/],
  [
    'breweryReading',
    /^(蔵元?|酒蔵|酒造|メーカー|brewery)(名|name)?の?(よみ|ヨミ|読み方?|ふり|フリ)?([かが]な|[カガ]ナ|仮名|reading|kana|(?<=み|ミ|方))$/,
  ],
  [
    'reading',
    /^(銘柄|酒|商?品|sake|brand)?(名前?|name)?の?(よみ|ヨミ|読み方?|ふり|フリ|ひら|カタ)?([かが]な|[カガ]ナ名?|仮名|reading|kana|furigana|yomi|(?<=み|ミ|方))$/,
  ],
  [
    'history',
    /^((酒?蔵元?)の?)?(歴史|沿革)$|^酒?蔵元?の?(紹介|説明)文?$|^(brewery)?history$|^brewery(story|description)$/,
  ],
  ['brewery', /^(蔵元?|酒蔵|酒造(会社|元|場)?|醸造[元所]|製造[元者]|メーカー|生産者)名?$/],
  ['brewery', /^(brewer(y|ies)?|kura(moto)?|maker|producer|manufacturer)(name)?$/],
  ['temperatures', /^(おすすめ|お[勧薦]め|推奨|提供|飲用|飲み頃)?の?(温度帯?|飲み方)c?$/],
  ['temperatures', /^(recommended|best)?(serving|serve)?temp(eratures?)?[cf]?$/],
  ['notes', /^(テイスティング|(特[徴長]|香り)?と?味(わい)?|香味)[のと]?(ノート|コメント|特[徴長]|説明)?$/],
  ['notes', /^(商品|お?酒|メニュー)?の?(説明文?|紹介文?|特[徴長])$/],
  [
    'notes',
    /^(お客様|メニュー|公開)(向け|用)?の?(コメント|説明文?|紹介文?)$|^(コメント|説明文?)(お客様向け|メニュー用|公開用?)$/,
  ],
  ['notes', /^(tasting|taste|flavou?r|menu|public)(notes?|comments?|profile)$|^(tasting|taste|flavou?rs?)$/],
  ['notes', /^(sake|product|menu|short|long|full)?(description|character(istics)?)(short|long|full)?$/],
  ['brand', /^(銘柄|ブランド)名?$|^brand(name)?$/],
  ['name', /^((日本酒|お?酒)の?(名前?)?|[商製]?品名称?|商品|名[称前]|メニュー名)$/],
  ['name', /^(sake|product|item)(name)?$|^(name|title|romaji|ローマ字)$/],
];

/** Each cell of these is checked as a measurement or a term, so a heading may be loose, or misspelt as "alchohol". */
const LOOSE_HEADINGS: Topics = [
  ['founded', /創業|創立|設立|founded|established/],
  [
    'rice',
    /^(原料|使用|酒造好適|使用酒|酒|お)?米の?(品種|種類|名)?$|^品種$|^(sake)?rice(variet(y|ies)|type|used)?$/,
  ],
  ['prefecture', /都道府県|^県名?$|^生?産地$|^(酒?蔵元?の?)?所在地$|prefecture|^(pref|origin)$/],
  ['designation', /特定名称|designation|classification|^(class|grade)$/],
  ['polishingRatio', /精米|^磨き$|polish|seimai|milling|^rpr$/],
  ['smv', /酒度|smv|sakemet|nihonshudo/],
  ['abv', /アルコール(?!添加)|度数|^al[ck]|abv/],
  ['acidity', /^(総?酸度?|acid(ity)?|sando)$/],
  ['sweetDry', /甘口?辛|sweet(to)?dry/],
  ['lightRich', /濃淡|ボディ|light(to)?rich|^body$/],
  ['tags', /製法|^造り$|火入|加水|[濾ろ]過|酒母|^タグ$|^(brewing|production)?methods?$|^tags?$/],
  ['pairings', /ペアリング|料理|つまみ|肴|pairing|^foods?$/],
  ['onMenu', /^((メニュー)?(掲載|公開|表示)(非..)?|(提供|販売)(中|状況)|on(the)?menu)$/],
  ['archived', /^(アーカイブ|archived?)$/],
];

/** Vaguer headings, which count only when no column says it better. */
const VAGUE_HEADINGS: Topics = [
  ['designation', /^(種類|種別|分類|区分|タイプ|酒質|カテゴリー?|(sake)?(type|style)|category)$/],
  ['prefecture', /^(地域|エリア|region|area|location)$/],
];

/** Staff are asked about these: "Notes" is as often for colleagues as for guests, and a company may be the supplier. */
const DOUBTFUL_HEADINGS: Topics = [
  ['history', /歴史|沿革|history/],
  ['notes', /コメント|メモ|備考|説明|紹介|特[徴長]|感想|ノート|note|comment|remark|memo|description/],
  ['brewery', /^(蔵元?|酒蔵|メーカー|会社)名?$|^(brewery|company)(name)?$/],
  ['temperatures', /温度|temp/],
  ['onMenu', /^(状態|状況|ステータス|status|active)$/],
];

const ENGLISH = /英[語文字]?|english|romaji|ローマ字|\beng?\b|(?<=name|notes|history|brewery)en$/;
const JAPANESE = /日本語|漢字|japanese|kanji|\bj[ap]\b|(?<=name|notes|history|brewery)j[ap]$/;

const spelledOut = (heading: string): string => withoutHints(heading).replaceAll('_', ' ');
const unmarked = (heading: string): string => spelledOut(heading).replace(ENGLISH, '').replace(JAPANESE, '');
const unbracketed = (heading: string): string => plain(heading).replace(/(?<=.)[([【※].*/, '');

function topicIn(topics: Topics, ...headings: string[]): Topic | undefined {
  const forms = headings.map((heading) => squeezed(unmarked(heading)));
  return topics.find(([, pattern]) => forms.some((form) => pattern.test(form)))?.[0];
}

function wholeTopicOf(heading: string): Topic | undefined {
  if (unmarked(heading) !== spelledOut(heading)) {
    // "English" on its own means the sake's name, and nobody keeps a private memo in two languages.
    const rest = squeezed(unmarked(heading));
    if (/^(名|表記)?$/.test(rest)) return 'name';
    if (/^(notes?|コメント)$/.test(rest)) return 'notes';
  }
  return topicIn(WHOLE_HEADINGS, heading);
}

/** An English heading such as "Name" says nothing about the language beneath it. */
function languageOf(heading: string, values: string[]): 'Ja' | 'En' {
  const text = spelledOut(heading);
  if (ENGLISH.test(text)) return 'En';
  if (JAPANESE.test(text) || isJapanese(text)) return 'Ja';
  return values.filter(isJapanese).length * 2 >= values.length ? 'Ja' : 'En';
}

function fieldOf(topic: Topic, heading: string, valuesOf: () => string[]): ColumnField | null {
  if (topic !== 'name' && topic !== 'brewery' && topic !== 'notes' && topic !== 'history') return topic;
  const values = valuesOf();
  const holdsCodes = values.length > 1 && values.every((value) => /^[\d.]+$/.test(plain(value)));
  return holdsCodes ? null : `${topic}${languageOf(heading, values)}`;
}

type Match = Pick<Column, 'field' | 'servingMl' | 'perhaps'>;

/** Matches each heading to the field that it plainly is, or perhaps is. `valuesOf` gives a column's filled cells. */
export function matchColumns(headings: string[], valuesOf: (column: number) => string[]): Match[] {
  const columns = headings.map((heading, index) => {
    const match: Match = { field: null, servingMl: null, perhaps: null };
    return { heading, match, values: () => valuesOf(index), isSettled: !heading };
  });
  const isFree = (field: ColumnField) =>
    isRepeatable(field) || !columns.some(({ match }) => match.field === field);

  /** Gives a topic to each column that has none yet. */
  function offer(
    as: 'field' | 'perhaps',
    topicOf: (heading: string, index: number) => Topic | false | undefined,
  ) {
    columns.forEach((column, index) => {
      const topic = !column.isSettled && topicOf(column.heading, index);
      if (!topic) return;
      const field = fieldOf(topic, column.heading, column.values);
      if (field && isFree(field)) column.match[as] = field;
      if (isPerSize(field)) column.match.servingMl = sizeInHeading(column.heading);
      column.isSettled = true;
    });
  }
  const loosely = (topics: Topics) => (heading: string) => topicIn(topics, heading, unbracketed(heading));

  const whole = headings.map(wholeTopicOf);
  const readings = whole.filter((topic) => topic === 'reading').length;
  offer('field', (_, index) =>
    whole[index] === 'reading' && readings > 1 && whole[index - 1] === 'brewery'
      ? 'breweryReading'
      : whole[index],
  );
  offer('field', loosely(LOOSE_HEADINGS));
  const servings = readServingHeadings(
    columns.map((column) => (column.isSettled ? { ...column, heading: '' } : column)),
  );
  offer('field', (_, index) => servings[index]?.isPlain && servings[index].field);
  offer('field', loosely(VAGUE_HEADINGS));
  // A list must have names, so failing a plain heading, 銘柄（50音順） will do.
  if (!whole.includes('name') && !whole.includes('brand'))
    offer('field', loosely(WHOLE_HEADINGS.filter(([topic]) => topic === 'name' || topic === 'brand')));
  offer('perhaps', (_, index) => servings[index]?.field);
  offer('perhaps', loosely(DOUBTFUL_HEADINGS));

  // 銘柄 is the whole name, unless another column has the rest of it.
  const brand = columns.find(({ match }) => match.field === 'brand');
  const name = brand && fieldOf('name', brand.heading, brand.values);
  if (name && isFree(name)) brand.match.field = name;
  return columns.map(({ match }) => match);
}

export const recogniseHeadings: Recogniser = (headings) =>
  matchColumns(headings, () => []).map((match) =>
    namesSakes(match) ? 'name' : (match.field ?? match.perhaps) && 'other',
  );
