import type { Term } from './term';

export const flavours = {
  polishingRatio: {
    nameJa: '精米歩合',
    nameEn: 'Seimai buai',
    reading: 'せいまいぶあい',
    gloss: 'Polishing ratio',
    meaning: {
      en: 'How much of the grain is left after milling. At 60%, the outer 40% is gone. A lower number tends to be lighter and more fragrant, which is not the same as better.',
      ja: '玄米を磨いたあとに残る割合。60%なら外側の40%を削っています。小さいほど軽く華やかになりやすいものの、優劣ではありません。',
    },
  },
  smv: {
    nameJa: '日本酒度',
    nameEn: 'Nihonshudo',
    reading: 'にほんしゅど',
    gloss: 'Sake meter value (SMV)',
    meaning: {
      en: 'A measure of density that hints at sugar. Higher is drier: +6 is dry and −4 is sweet. Acidity changes how it tastes, so read the two together.',
      ja: '比重から見た甘辛の目安。プラスが大きいほど辛口、マイナスほど甘口の傾向です。感じ方は酸度でも変わります。',
    },
  },
  acidity: {
    nameJa: '酸度',
    nameEn: 'Sando',
    reading: 'さんど',
    gloss: 'Acidity',
    meaning: {
      en: 'Most sake lies between 1.0 and 2.0. Higher tastes drier and richer; lower tastes softer and lighter.',
      ja: '酸の量を示す数値で、多くは1.0〜2.0。高いと濃く辛く、低いと軽く甘く感じます。',
    },
  },
  abv: {
    nameJa: 'アルコール分',
    nameEn: 'Arukoru-bun',
    reading: 'あるこーるぶん',
    gloss: 'Alcohol by volume (ABV)',
    meaning: {
      en: 'Most sake is 15 or 16%, a little stronger than wine and three times as strong as beer. Labels write it as 15度.',
      ja: '日本酒の多くは15〜16度。ワインより少し高く、ビールの約3倍です。',
    },
  },
  amakuchi: {
    nameJa: '甘口',
    nameEn: 'Amakuchi',
    reading: 'あまくち',
    gloss: 'Sweet',
    meaning: {
      en: 'Sake that tastes sweet, more often like ripe fruit or fresh rice than like sugar.',
      ja: '甘みを感じるお酒。砂糖というより、熟した果物や炊きたてのご飯に近い甘さです。',
    },
  },
  karakuchi: {
    nameJa: '辛口',
    nameEn: 'Karakuchi',
    reading: 'からくち',
    gloss: 'Dry',
    meaning: {
      en: 'Sake with little sweetness. The same word means spicy on a curry menu, but there is no heat here.',
      ja: '甘みが少なく、後味の引き締まったお酒。唐辛子のような辛さのことではありません。',
    },
  },
  tanrei: {
    nameJa: '淡麗',
    nameEn: 'Tanrei',
    reading: 'たんれい',
    gloss: 'Light',
    meaning: {
      en: 'Clean, light and smooth. Niigata made “tanrei karakuchi”, light and dry, famous.',
      ja: 'すっきりと軽く、なめらかな味わい。新潟の「淡麗辛口」で広く知られました。',
    },
  },
  nojun: {
    nameJa: '濃醇',
    nameEn: 'Nojun',
    reading: 'のうじゅん',
    gloss: 'Rich',
    meaning: {
      en: 'Full-bodied, with plenty of umami and acidity. It stands up to meat and strong sauces.',
      ja: '旨味と酸がたっぷりで、コクのある味わい。肉料理や濃い味付けにも負けません。',
    },
  },
  umami: {
    nameJa: '旨味',
    nameEn: 'Umami',
    reading: 'うまみ',
    gloss: 'Savouriness',
    meaning: {
      en: 'The savoury taste of broth and cheese. Sake has far more of it than wine, which is why it flatters food.',
      ja: '米のたんぱく質から生まれるアミノ酸の味。ワインよりずっと多く含まれ、料理のおいしさを引き立てます。',
    },
  },
  kire: {
    nameJa: 'キレ',
    nameEn: 'Kire',
    reading: 'きれ',
    gloss: 'Clean finish',
    meaning: {
      en: 'The way a flavour stops short and leaves the mouth fresh. In sake a quick finish is high praise.',
      ja: '飲んだあと、味がすっと消えること。「キレがよい」は日本酒の代表的なほめ言葉です。',
    },
  },
  ginjoka: {
    nameJa: '吟醸香',
    nameEn: 'Ginjoka',
    reading: 'ぎんじょうか',
    gloss: 'Ginjo aroma',
    meaning: {
      en: 'The scent of apple, melon or banana that yeast gives off when it ferments in the cold. No fruit is added.',
      ja: '低温で発酵する酵母が生む、りんごやメロン、バナナのような香り。果物や香料は使っていません。',
    },
  },
} satisfies Record<string, Term>;
