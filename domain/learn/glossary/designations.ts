import { DESIGNATION_TERMS } from '../../catalogue/vocabulary';
import type { Term } from './term';

export const designations = {
  specialDesignation: {
    nameJa: '特定名称酒',
    nameEn: 'Tokutei meisho-shu',
    reading: 'とくていめいしょうしゅ',
    gloss: 'Premium sake',
    meaning: {
      en: 'Any of the eight legal grades, from honjozo to junmai daiginjo. They are set by how far the rice is polished and whether alcohol is added. All need officially graded rice, at least 15% of it made into koji.',
      ja: '原料や精米歩合などの基準を満たした日本酒の総称。本醸造から純米大吟醸まで、8種類があります。いずれも、3等以上に格付けされた米を使い、麹米の割合が15%以上であることが条件です。',
    },
  },
  junmai: {
    ...DESIGNATION_TERMS.junmai,
    reading: 'じゅんまい',
    gloss: 'Pure rice',
    meaning: {
      en: 'Made from rice, koji and water with no alcohol added, at any polishing ratio. Usually savoury and rounded, and often good warm.',
      ja: '米、米麹、水だけで造ったお酒。精米歩合に決まりはありません。米の旨味がしっかりあり、お燗にも向きます。',
    },
  },
  tokubetsu_junmai: {
    ...DESIGNATION_TERMS.tokubetsu_junmai,
    reading: 'とくべつじゅんまい',
    gloss: 'Special pure rice',
    meaning: {
      en: 'A junmai polished to 60% or less, or made in some special way that the label must explain. Often a cleaner take on junmai.',
      ja: '精米歩合60%以下、またはラベルに明記した特別な製法で造る純米酒。旨味ときれいさを兼ね備えます。',
    },
  },
  junmai_ginjo: {
    ...DESIGNATION_TERMS.junmai_ginjo,
    reading: 'じゅんまいぎんじょう',
    gloss: 'Fragrant pure rice',
    meaning: {
      en: 'Rice polished to 60% or less, fermented cold and slowly, with no alcohol added. Fruit on the nose and rice on the tongue: a safe first glass.',
      ja: '精米歩合60%以下の米を低温でゆっくり醸した純米酒。果実の香りと米の旨味が調和し、最初の一杯にぴったりです。',
    },
  },
  junmai_daiginjo: {
    ...DESIGNATION_TERMS.junmai_daiginjo,
    reading: 'じゅんまいだいぎんじょう',
    gloss: 'Most polished pure rice',
    meaning: {
      en: 'At least half of each grain is milled away, and no alcohol is added. Perfumed and silky. Drink it lightly chilled.',
      ja: '米を半分以上磨いて吟醸造りで醸した純米酒。華やかな香りとなめらかな口当たりを、軽く冷やしてどうぞ。',
    },
  },
  honjozo: {
    ...DESIGNATION_TERMS.honjozo,
    reading: 'ほんじょうぞう',
    gloss: 'Light and crisp',
    meaning: {
      en: 'Rice polished to 70% or less, with a little brewer’s alcohol to lighten it. An easy companion to food, cold or hot.',
      ja: '精米歩合70%以下の米を使い、醸造アルコールを少量加えたお酒。軽快で、冷やしても燗でも料理に寄り添います。',
    },
  },
  tokubetsu_honjozo: {
    ...DESIGNATION_TERMS.tokubetsu_honjozo,
    reading: 'とくべつほんじょうぞう',
    gloss: 'Special honjozo',
    meaning: {
      en: 'A honjozo polished to 60% or less, or made in some special way that the label must explain. Clean, with a quick finish.',
      ja: '精米歩合60%以下、またはラベルに明記した特別な製法で造る本醸造酒。すっきりとして、キレのよさが持ち味です。',
    },
  },
  ginjo: {
    ...DESIGNATION_TERMS.ginjo,
    reading: 'ぎんじょう',
    gloss: 'Carefully brewed',
    meaning: {
      en: 'Rice polished to 60% or less and fermented cold and slowly, with a little brewer’s alcohol to lift the aroma. Light and fruity.',
      ja: '精米歩合60%以下の米を低温でゆっくり醸し、醸造アルコールを少量加えたお酒。軽やかでフルーティーです。',
    },
  },
  daiginjo: {
    ...DESIGNATION_TERMS.daiginjo,
    reading: 'だいぎんじょう',
    gloss: 'Great ginjo',
    meaning: {
      en: 'A ginjo polished to 50% or less. Delicate and highly perfumed, it is the style that breweries send to competitions.',
      ja: '精米歩合50%以下の吟醸酒。繊細で香り高く、鑑評会にも出品される蔵の自信作です。',
    },
  },
  futsushu: {
    nameJa: '普通酒',
    nameEn: 'Futsushu',
    reading: 'ふつうしゅ',
    gloss: 'Table sake',
    meaning: {
      en: 'Sake with none of the eight designations. It may have more alcohol added, and sugars and acids too. Most sake made in Japan is this, and a good one is a town’s everyday pride.',
      ja: '特定名称を名乗らない日本酒の通称。醸造アルコールのほか、糖類や酸味料を加えることも認められています。生産量の半分以上を占め、地元の晩酌酒として親しまれています。',
    },
  },
  brewersAlcohol: {
    nameJa: '醸造アルコール',
    nameEn: 'Jozo arukoru',
    reading: 'じょうぞうあるこーる',
    gloss: 'Brewer’s alcohol',
    meaning: {
      en: 'A neutral spirit, mostly from sugar cane, added before pressing to draw out aroma and lighten the body. In premium sake it is limited to 10% of the weight of the rice.',
      ja: '主にサトウキビから造る蒸留アルコール。搾る前に加えて香りを引き出し、味を軽くします。特定名称酒では白米の重さの10%までです。',
    },
  },
} satisfies Record<string, Term>;
