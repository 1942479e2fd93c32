export const STYLES = ['junmai', 'ginjo', 'daiginjo', 'honjozo', 'other'] as const;
export type Style = (typeof STYLES)[number];

/** The eight special designations (特定名称), each with the style that follows from it. */
export const DESIGNATION_TERMS = {
  junmai_daiginjo: { nameJa: '純米大吟醸', nameEn: 'Junmai daiginjo', style: 'daiginjo' },
  junmai_ginjo: { nameJa: '純米吟醸', nameEn: 'Junmai ginjo', style: 'ginjo' },
  tokubetsu_junmai: { nameJa: '特別純米', nameEn: 'Tokubetsu junmai', style: 'junmai' },
  junmai: { nameJa: '純米', nameEn: 'Junmai', style: 'junmai' },
  daiginjo: { nameJa: '大吟醸', nameEn: 'Daiginjo', style: 'daiginjo' },
  ginjo: { nameJa: '吟醸', nameEn: 'Ginjo', style: 'ginjo' },
  tokubetsu_honjozo: { nameJa: '特別本醸造', nameEn: 'Tokubetsu honjozo', style: 'honjozo' },
  honjozo: { nameJa: '本醸造', nameEn: 'Honjozo', style: 'honjozo' },
} as const;
export type Designation = keyof typeof DESIGNATION_TERMS;
export const DESIGNATIONS = Object.keys(DESIGNATION_TERMS) as Designation[];

export const styleOf = (designation: Designation | null): Style =>
  designation ? DESIGNATION_TERMS[designation].style : 'other';

/** Someone who asks for junmai means every sake made without added alcohol, junmai ginjo included. */
export const matchesStyle = (designation: Designation | null, style: Style): boolean =>
  style === 'junmai' ? (designation?.includes('junmai') ?? false) : styleOf(designation) === style;

export const METHOD_TERMS = {
  nama: { nameJa: '生酒', nameEn: 'Nama' },
  namachozo: { nameJa: '生貯蔵', nameEn: 'Namachozo' },
  namazume: { nameJa: '生詰', nameEn: 'Namazume' },
  genshu: { nameJa: '原酒', nameEn: 'Genshu' },
  muroka: { nameJa: '無濾過', nameEn: 'Muroka' },
  nigori: { nameJa: 'にごり', nameEn: 'Nigori' },
  kimoto: { nameJa: '生酛', nameEn: 'Kimoto' },
  yamahai: { nameJa: '山廃', nameEn: 'Yamahai' },
  sparkling: { nameJa: '発泡', nameEn: 'Sparkling' },
  koshu: { nameJa: '古酒', nameEn: 'Koshu' },
  taru: { nameJa: '樽酒', nameEn: 'Taru' },
  kijoshu: { nameJa: '貴醸酒', nameEn: 'Kijoshu' },
  shiboritate: { nameJa: 'しぼりたて', nameEn: 'Shiboritate' },
  hiyaoroshi: { nameJa: 'ひやおろし', nameEn: 'Hiyaoroshi' },
} as const;
export type MethodTag = keyof typeof METHOD_TERMS;
export const METHOD_TAGS = Object.keys(METHOD_TERMS) as MethodTag[];

/** The traditional serving temperatures that a bar can pour to order, coldest first. */
export const TEMPERATURE_TERMS = {
  yukibie: { nameJa: '雪冷え', nameEn: 'Yukibie', celsius: 5 },
  hanabie: { nameJa: '花冷え', nameEn: 'Hanabie', celsius: 10 },
  suzubie: { nameJa: '涼冷え', nameEn: 'Suzubie', celsius: 15 },
  hiya: { nameJa: '冷や', nameEn: 'Hiya', celsius: 20 },
  nurukan: { nameJa: 'ぬる燗', nameEn: 'Nurukan', celsius: 40 },
  jokan: { nameJa: '上燗', nameEn: 'Jokan', celsius: 45 },
  atsukan: { nameJa: '熱燗', nameEn: 'Atsukan', celsius: 50 },
} as const;
export type Temperature = keyof typeof TEMPERATURE_TERMS;
export const TEMPERATURES = Object.keys(TEMPERATURE_TERMS) as Temperature[];

export const FOOD_TERMS = {
  sashimi: { nameJa: '刺身・寿司', nameEn: 'Sashimi & sushi' },
  seafood: { nameJa: '焼き魚・魚介', nameEn: 'Cooked seafood' },
  fried: { nameJa: '天ぷら・揚げ物', nameEn: 'Tempura & fried' },
  chicken: { nameJa: '焼き鳥・鶏料理', nameEn: 'Yakitori & chicken' },
  meat: { nameJa: '肉料理', nameEn: 'Beef & pork' },
  simmered: { nameJa: '煮物・鍋', nameEn: 'Stews & hot pot' },
  vegetables: { nameJa: '野菜・豆腐', nameEn: 'Vegetables & tofu' },
  cheese: { nameJa: 'チーズ', nameEn: 'Cheese' },
  spicy: { nameJa: '辛い料理', nameEn: 'Spicy food' },
  dessert: { nameJa: '甘味・果物', nameEn: 'Dessert & fruit' },
} as const;
export type Food = keyof typeof FOOD_TERMS;
export const FOODS = Object.keys(FOOD_TERMS) as Food[];
