import type { Row } from './Row';
import { designationIn } from './terms';
import type { ColumnField } from './types';
import { excerpt, plain } from './words';

// A bar's price list often has its food and other drinks among the sakes.

/** What a caption or a category calls them. */
const KINDS = [
  'お?つまみ|酒?肴|あて|珍味|(お|一品)?料理|お?食事|フード|前菜|刺し?身|お造り|(焼き?|揚げ?|煮|ご?飯)(物|もの)|甘味|デザート',
  'ビール|[芋麦米]?焼酎|泡盛|[赤白]?ワイン|ウ[イィ]スキー|ハイボール|サワー|カクテル|ソフトドリンク|ノンアルコール',
  '\\b(food|snack|appeti[sz]er|starter|side|(small )?(dish(es)?|plate)|dessert|beer|shochu|whiske?y|highball|cocktail|soft drink)s?',
].join('|');

const DISHES = [
  'お通し|枝豆|えだまめ|奴|豆腐|サラダ|トマト|きゅうり|キャベツ|ポテト|新香|漬け?物|漬け|がっこ|キムチ|塩辛|たこわさ|[えエ][いイ][ひヒ][れレ]',
  '刺し|たたき|なめろう|盛り?合わ?せ|盛り|焼き?|焼き?[鳥魚]|炙り|干し|串|揚げ?|フライ|カツ|天ぷら|煮|煮(込み|付け)|炒め|蒸し|鍋|おでん',
  '玉子|卵|だし巻き?|チーズ|ナッツ|燻製|餃子|おにぎり|ご飯|丼|寿司|そば|うどん|汁|アイスクリーム',
  '(チュー|酎|茶|ウーロン)ハイ|ジュース|コーラ|ジンジャーエール|コーヒー|(ウーロン|烏龍|緑|ほうじ|お)茶',
  '\\b(edamame|tofu|salad|pickle|sashimi|sushi|platter|yakitori|skewer|karaage|chicken|tempura|fries|omelette|cheese|nut|gyoza|rice ball|noodle|soup|ice cream|tea|juice|cola|coffee)s?',
].join('|');

const SAKE = /^(普通酒|清酒|日本酒|地酒|sakes?|futsu.?shu)$/;
const KIND = new RegExp(`^(${KINDS}|wines?)(類|各種|メニュー| menu)?$`);
/** A name ends with what the thing is, in either language: チーズに合う酒 is no cheese. */
const NAME = new RegExp(`(${KINDS}|${DISHES})$`);

const PORTION = /(?<=\S) ?\(.*\)| [大中小]$| ?\d+ ?(個|本|種|枚|人前|ml|pcs)$/g;
const ORNAMENT = /^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu;

const bare = (text: string): string => plain(excerpt(text)).replace(PORTION, '').replace(ORNAMENT, '');

/** Null if nothing says. */
export type Kind = 'sake' | 'other' | null;

/** Whether it is just the name of a kind, such as 日本酒 or おつまみ. */
export const isKindName = (text: string): boolean => [SAKE, KIND].some((kind) => kind.test(bare(text)));

export function kindNamed(text: string): Kind {
  if (designationIn(text) || SAKE.test(bare(text))) return 'sake';
  return KIND.test(bare(text)) ? 'other' : null;
}

/** The row's own facts count first, then the look of its name, and last the caption above it. */
export function kindOf(row: Row, above: Kind): Kind {
  const textsOf = (...fields: ColumnField[]) =>
    fields.flatMap((field) => row.cellsOf(field).map(({ text }) => text));
  if (textsOf('qrTokens', 'rice', 'polishingRatio', 'smv').length > 0) return 'sake';
  const names = textsOf('nameJa', 'nameEn');
  const said = [...names, ...textsOf('designation')].map(kindNamed);
  if (said.includes('sake')) return 'sake';
  return said.includes('other') || names.some((name) => NAME.test(bare(name))) ? 'other' : above;
}
