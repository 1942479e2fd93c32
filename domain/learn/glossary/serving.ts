import { TEMPERATURE_TERMS } from '../../catalogue/vocabulary';
import type { Term } from './term';

export const serving = {
  reishu: {
    nameJa: '冷酒',
    nameEn: 'Reishu',
    reading: 'れいしゅ',
    gloss: 'Chilled sake',
    meaning: {
      en: 'Sake from the fridge. This is the word to use if you want it cold.',
      ja: '冷蔵庫などで冷やしたお酒。常温を指す「冷や」とは区別します。',
    },
  },
  yukibie: {
    ...TEMPERATURE_TERMS.yukibie,
    reading: 'ゆきびえ',
    gloss: 'Snow-cold, 5°C',
    meaning: {
      en: 'Aroma and sweetness are hushed, and everything tastes crisp. For sparkling sake and nama.',
      ja: '約5℃。香りと甘みが控えめになり、きりっと爽快です。スパークリングや生酒に。',
    },
  },
  hanabie: {
    ...TEMPERATURE_TERMS.hanabie,
    reading: 'はなびえ',
    gloss: 'Blossom-cold, 10°C',
    meaning: {
      en: 'Fresh and fine, with an aroma that opens in the glass. For ginjo and daiginjo.',
      ja: '約10℃。きめ細かな口当たりで、香りが少しずつ開きます。吟醸や大吟醸に。',
    },
  },
  suzubie: {
    ...TEMPERATURE_TERMS.suzubie,
    reading: 'すずびえ',
    gloss: 'Cool, 15°C',
    meaning: {
      en: 'A little while out of the fridge, when fruit and flowers are at their fullest. For junmai ginjo.',
      ja: '約15℃。冷蔵庫から出して少し置いたころで、香りが最も華やぎます。純米吟醸に。',
    },
  },
  hiya: {
    ...TEMPERATURE_TERMS.hiya,
    reading: 'ひや',
    gloss: 'Room temperature',
    meaning: {
      en: 'The word means cold, but it is older than the fridge: simply not warmed. It shows a sake just as it is.',
      ja: '約20℃の常温。冷蔵庫のない時代に、燗をしないお酒をこう呼びました。素顔の味がわかります。',
    },
  },
  kan: {
    nameJa: '燗酒',
    nameEn: 'Kanzake',
    reading: 'かんざけ',
    gloss: 'Warmed sake',
    meaning: {
      en: 'Sake warmed in a flask that stands in hot water. Ask for “o-kan”.',
      ja: '徳利ごと湯せんにかけるなどして温めたお酒。温度ごとに呼び名があります。',
    },
  },
  hinatakan: {
    nameJa: '日向燗',
    nameEn: 'Hinatakan',
    reading: 'ひなたかん',
    gloss: 'Sun-warm, 30°C',
    meaning: {
      en: 'Neither warm nor cool in the mouth. The texture turns smooth and the aroma begins to rise.',
      ja: '約30℃。熱さも冷たさも感じない温度で、口当たりがなめらかになります。',
    },
  },
  hitohadakan: {
    nameJa: '人肌燗',
    nameEn: 'Hitohadakan',
    reading: 'ひとはだかん',
    gloss: 'Skin-warm, 35°C',
    meaning: {
      en: 'Soft and soothing, with the scent of rice and koji. For a gentle junmai.',
      ja: '約35℃。米と麹の香りがふわりと立つ、やさしい温かさです。穏やかな純米に。',
    },
  },
  nurukan: {
    ...TEMPERATURE_TERMS.nurukan,
    reading: 'ぬるかん',
    gloss: 'Gently warm, 40°C',
    meaning: {
      en: 'Sweetness and umami swell. The best place to begin with warm sake, above all junmai and kimoto.',
      ja: '約40℃。甘みと旨味がふくらみます。初めてのお燗なら、純米や生酛をこの温度で。',
    },
  },
  jokan: {
    ...TEMPERATURE_TERMS.jokan,
    reading: 'じょうかん',
    gloss: 'Nicely hot, 45°C',
    meaning: {
      en: 'Steam rises as it is poured, and the flavour draws tight. For junmai, yamahai and honjozo.',
      ja: '約45℃。注ぐと湯気が立ち、味が引き締まります。純米や山廃、本醸造に。',
    },
  },
  atsukan: {
    ...TEMPERATURE_TERMS.atsukan,
    reading: 'あつかん',
    gloss: 'Hot, 50°C',
    meaning: {
      en: 'Sharp and dry, with a finish that cuts through fat. For honjozo and table sake.',
      ja: '約50℃。シャープな辛口になり、脂をすっと流します。本醸造や普通酒に。',
    },
  },
  tobikirikan: {
    nameJa: '飛び切り燗',
    nameEn: 'Tobikirikan',
    reading: 'とびきりかん',
    gloss: 'Piping hot, 55°C',
    meaning: {
      en: 'Pungent and very dry. Only a sturdy sake enjoys it.',
      ja: '55℃以上。香りが強く立ち、ぐっと辛口に。骨太なお酒向きです。',
    },
  },
} satisfies Record<string, Term>;
