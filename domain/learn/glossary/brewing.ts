import type { Term } from './term';

export const brewing = {
  nihonshu: {
    nameJa: '日本酒',
    nameEn: 'Nihonshu',
    reading: 'にほんしゅ',
    gloss: 'Japanese sake',
    meaning: {
      en: 'What to ask for in Japan, where “sake” means any alcoholic drink. The name is reserved for sake brewed in Japan from Japanese rice.',
      ja: '国産の米を使い、日本国内で醸した清酒だけが名乗れる呼び名。地理的表示として保護されています。',
    },
  },
  seishu: {
    nameJa: '清酒',
    nameEn: 'Seishu',
    reading: 'せいしゅ',
    gloss: 'Sake’s legal name',
    meaning: {
      en: 'Rice, koji and water, fermented and strained, with less than 22% alcohol. A label says this or, if the sake was brewed in Japan from Japanese rice, it may say nihonshu instead.',
      ja: '酒税法での呼び名。米、米麹、水などを発酵させてこした、アルコール分22度未満のお酒を指します。国産米を使って国内で造ったものは、ラベルに「日本酒」と書くこともできます。',
    },
  },
  kura: {
    nameJa: '蔵元',
    nameEn: 'Kuramoto',
    reading: 'くらもと',
    gloss: 'Brewery',
    meaning: {
      en: 'A sake maker, or its owner; the building is the kura. Japan has more than a thousand, many run by one family for centuries.',
      ja: '日本酒の造り手である酒蔵や、その当主のこと。全国に1,000以上あり、何百年も続く家業の蔵も少なくありません。',
    },
  },
  toji: {
    nameJa: '杜氏',
    nameEn: 'Toji',
    reading: 'とうじ',
    gloss: 'Master brewer',
    meaning: {
      en: 'The person who leads the brewing team, the kurabito, and answers for how the sake tastes.',
      ja: '蔵人たちを率いる、酒造りの最高責任者。南部、越後、丹波などの流派があります。',
    },
  },
  jizake: {
    nameJa: '地酒',
    nameEn: 'Jizake',
    reading: 'じざけ',
    gloss: 'Local sake',
    meaning: {
      en: 'Sake from a smaller regional brewery, made for the food and tastes of its own district.',
      ja: 'その土地の蔵が醸し、土地の料理や好みとともに育ってきたお酒。',
    },
  },
  shubo: {
    nameJa: '酒母',
    nameEn: 'Shubo',
    reading: 'しゅぼ',
    gloss: 'Yeast starter',
    meaning: {
      en: 'The “mother of sake”, also called moto: a small, sour mash in which yeast multiplies safely before the main brew.',
      ja: '本仕込みの前に、酸で雑菌を抑えながら酵母をたくさん育てたもの。「酛（もと）」とも呼びます。',
    },
  },
  sokujo: {
    nameJa: '速醸',
    nameEn: 'Sokujo',
    reading: 'そくじょう',
    gloss: 'Quick starter',
    meaning: {
      en: 'The modern starter, soured by adding lactic acid and ready in about two weeks. Most sake is made this way, and tastes clean for it.',
      ja: '乳酸を加えて約2週間で酒母を育てる、現在主流の製法。きれいな味に仕上がります。',
    },
  },
  moromi: {
    nameJa: '醪',
    nameEn: 'Moromi',
    reading: 'もろみ',
    gloss: 'Main mash',
    meaning: {
      en: 'Starter, rice, koji and water, fermenting together in the tank for three to five weeks.',
      ja: '酒母に蒸米、麹、水を加えて発酵させているもの。3〜5週間かけてお酒になります。',
    },
  },
  threeStages: {
    nameJa: '三段仕込み',
    nameEn: 'Sandan jikomi',
    reading: 'さんだんじこみ',
    gloss: 'Three-stage mashing',
    meaning: {
      en: 'The mash is built up in three additions over four days, so that the yeast is never swamped.',
      ja: '酵母が薄まりすぎないよう、原料を4日間で3回に分けて加える仕込み方。',
    },
  },
  parallelFermentation: {
    nameJa: '並行複発酵',
    nameEn: 'Heiko fukuhakko',
    reading: 'へいこうふくはっこう',
    gloss: 'Parallel fermentation',
    meaning: {
      en: 'Koji makes sugar while yeast turns it into alcohol, in the same tank. It lets sake reach about 20% without distilling.',
      ja: '麹による糖化と酵母による発酵が、ひとつのタンクで同時に進むこと。蒸留せずに20度近くまで達します。',
    },
  },
  hiire: {
    nameJa: '火入れ',
    nameEn: 'Hiire',
    reading: 'ひいれ',
    gloss: 'Pasteurising',
    meaning: {
      en: 'Gentle heating to about 60–65°C, which stops enzymes and microbes so that the sake keeps. It is usually done twice.',
      ja: '60〜65℃ほどに温めて酵素と微生物の働きを止め、味を安定させること。通常は2回行います。',
    },
  },
  kasu: {
    nameJa: '酒粕',
    nameEn: 'Sakekasu',
    reading: 'さけかす',
    gloss: 'Sake lees',
    meaning: {
      en: 'The fragrant paste left in the press. Cooks use it for soups, pickles and marinades.',
      ja: '醪を搾ったあとに残る固形分。粕汁や粕漬け、甘酒に使われます。',
    },
  },
  sugidama: {
    nameJa: '杉玉',
    nameEn: 'Sugidama',
    reading: 'すぎだま',
    gloss: 'Cedar ball',
    meaning: {
      en: 'Hung green under a brewery’s eaves when the new sake is pressed. It browns as the sake matures.',
      ja: '新酒ができた合図に蔵の軒先へ吊るす、杉の葉の玉。緑から茶色へ変わる色が、熟成の進みを伝えます。',
    },
  },
  brewingYear: {
    nameJa: '酒造年度',
    nameEn: 'BY',
    reading: 'しゅぞうねんど',
    gloss: 'Brewery year',
    meaning: {
      en: 'When a sake was brewed, counted from 1 July to 30 June so that one winter’s work shares a number. R6BY and 2024BY both began in July 2024.',
      ja: '7月1日から翌年6月30日までを1年とする数え方で、ラベルには「BY」と書かれます。「R6BY」は、2024年7月からの1年間に造られたお酒です。',
    },
  },
} satisfies Record<string, Term>;
