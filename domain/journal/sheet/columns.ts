import { squeezed } from '../../catalogue/sheet/words';
import type { Words } from '../../language';

/** The columns of an exported journal, in order: the heading in each language, then what other sheets call it. */
export const COLUMNS = {
  date: {
    ja: '日付',
    en: 'Date',
    also: /^(date.*|.*date|day|when|createdat|(tasted|drunk)(on|at)?|.*[日時]|日にち)$/,
  },
  time: { ja: '時刻', en: 'Time' },
  name: {
    ja: '酒名',
    en: 'Name',
    also: /^((sake|beer|drink|product|brand)s?(name)?|nameofsake|title|(銘柄|日本酒|お?酒|商?品)(名|の名前)?|名前|名称)$/,
  },
  brewery: {
    ja: '蔵元',
    en: 'Brewery',
    also: /^(brewer(yname)?|producer|maker|(蔵元?|酒蔵|酒造|醸造元|製造元|メーカー)名?)$/,
  },
  prefecture: { ja: '都道府県', en: 'Prefecture', also: /^(brewerystate|origin|region|生?産地|県名?)$/ },
  place: { ja: '場所', en: 'Place', also: /^(venue(name)?|where|location|bar|(飲んだ)?(場所|お?店名?))$/ },
  servingMl: { ja: '容量（ml）', en: 'Serving (ml)' },
  qty: { ja: '杯数', en: 'Glasses' },
  stars: {
    ja: '評価',
    en: 'Stars',
    also: /^((my)?(stars?|(star)?rating(score)?|score)|星(の数)?|点数|評点|採点|(おすすめ|お気に入り|満足)度)$/,
  },
  sweetDry: { ja: '甘辛', en: 'Sweet–dry' },
  lightRich: { ja: '濃淡', en: 'Light–rich' },
  note: {
    ja: 'メモ',
    en: 'Note',
    also: /^((my|tasting)?(notes?|comments?)|memo|remarks?|感想|コメント|備考|ひとこと|(テイスティング)?ノート)$/,
  },
  review: { ja: 'レビュー', en: 'Review' },
  words: { ja: '味わいの言葉', en: 'Tasting words' },
  type: { ja: '記録の種類', en: 'Entry' },
  sakeId: { ja: 'お酒ID', en: 'Sake ID' },
  id: { ja: '記録ID', en: 'Entry ID' },
};
export type Column = keyof typeof COLUMNS;
export const COLUMN_NAMES = Object.keys(COLUMNS) as Column[];

export const ROW_TYPES = {
  served: { ja: 'お店で提供', en: 'Served' },
  scanned: { ja: 'スキャン', en: 'Scanned' },
  own: { ja: '自分で追加', en: 'Added by me' },
  rated: { ja: '評価のみ', en: 'Rated' },
};

const BY_HEADING = new Map(
  COLUMN_NAMES.flatMap((column) =>
    [COLUMNS[column].ja, COLUMNS[column].en].map((heading) => [squeezed(heading), column] as const),
  ),
);

export function columnOf(heading: string): Column | null {
  if (/^[★☆⭐]+$/.test(heading)) return 'stars';
  const words = squeezed(heading.replace(/[(（].*|out of 5|\/\s*5/i, ''));
  const isCalled = ({ also }: Words & { also?: RegExp }) => also?.test(words);
  return (
    BY_HEADING.get(squeezed(heading)) ??
    BY_HEADING.get(words) ??
    COLUMN_NAMES.find((column) => isCalled(COLUMNS[column])) ??
    null
  );
}
