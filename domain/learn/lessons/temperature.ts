import type { Lesson } from './lesson';

export const temperature: Lesson = {
  id: 'temperature',
  picture: 'tokkuri',
  title: { en: 'Temperature and cups', ja: '温度と酒器' },
  summary: { en: 'One bottle, ten different drinks.', ja: '同じ一本が、十通りの味になる。' },
  passages: [
    {
      heading: { en: 'From snow-cold to piping hot', ja: '雪冷えから飛び切り燗まで' },
      text: {
        en: 'Few drinks are enjoyed across fifty degrees, and each step has a name of its own. Cold makes sake crisp and quiet. Warmth brings out sweetness and umami, until real heat turns it dry again.',
        ja: '5℃から55℃まで、これほど幅広い温度で楽しめるお酒は世界でも珍しく、温度ごとに風流な名前があります。冷やせば締まり、温めれば甘みと旨味がふくらみ、さらに熱くすると辛口に変わります。',
      },
      figure: {
        kind: 'temperatures',
        stops: [
          { celsius: 5, term: 'yukibie' },
          { celsius: 10, term: 'hanabie' },
          { celsius: 15, term: 'suzubie' },
          { celsius: 20, term: 'hiya' },
          { celsius: 30, term: 'hinatakan' },
          { celsius: 35, term: 'hitohadakan' },
          { celsius: 40, term: 'nurukan' },
          { celsius: 45, term: 'jokan' },
          { celsius: 50, term: 'atsukan' },
          { celsius: 55, term: 'tobikirikan' },
        ],
      },
    },
    {
      heading: { en: 'Warm does not mean cheap', ja: 'よいお酒こそ、お燗でも' },
      text: {
        en: 'You may have heard that only poor sake is heated. Not so. As a rule, chill the fragrant ones, whose perfume heat would drive off, and warm the savoury ones: junmai, kimoto, yamahai.',
        ja: '「お燗は安いお酒の飲み方」というのは誤解です。香りが身上の吟醸酒は冷やして、旨味の多い純米や生酛、山廃は温めて、が基本。温めておいしくなることを「燗上がり」と言います。',
      },
    },
    {
      heading: { en: 'The cup changes it too', ja: '器でも味は変わる' },
      text: {
        en: 'The shape decides how much you smell, and how the sake meets your tongue.',
        ja: '器の形で、香りの立ち方と舌への流れ方が変わります。',
      },
      figure: {
        kind: 'gallery',
        exhibits: [
          {
            picture: 'wineGlass',
            name: { en: 'Glass', ja: 'グラス' },
            text: {
              en: 'A wine glass gathers aroma, so it is the best cup for ginjo and daiginjo.',
              ja: 'ふくらみのあるグラスは香りを集めます。吟醸や大吟醸に。',
            },
          },
          {
            picture: 'ochoko',
            name: { en: 'Ochoko', ja: 'お猪口' },
            text: {
              en: 'Two or three sips, finished before warm sake cools or cold sake warms.',
              ja: '温度が変わる前に飲みきれる大きさ。お燗の定番です。',
            },
          },
          {
            picture: 'saucer',
            name: { en: 'Sakazuki', ja: '盃' },
            text: {
              en: 'Wide and shallow, it spreads sake across the whole tongue. The cup for ceremonies.',
              ja: '浅く広い形で、お酒が舌全体に広がります。祝いの席にも。',
            },
          },
          {
            picture: 'masu',
            name: { en: 'Masu', ja: '枡' },
            text: {
              en: 'Once a measure for rice. It adds a scent of wood, which suits a sturdy sake.',
              ja: '木の香りが加わります。しっかりした味のお酒や樽酒に。',
            },
          },
        ],
      },
    },
  ],
  quizzes: [
    {
      question: { en: 'Which is most likely to shine when warmed?', ja: 'お燗でおいしくなりやすいのは？' },
      choices: [
        { en: 'A sparkling sake', ja: 'スパークリング' },
        { en: 'A perfumed daiginjo', ja: '香り高い大吟醸' },
        { en: 'A kimoto junmai', ja: '生酛の純米酒' },
      ],
      answer: 2,
      because: {
        en: 'Warmth swells umami and rounds acidity, and kimoto has plenty of both.',
        ja: '温めると旨味がふくらみ、酸がまろやかになります。',
      },
    },
  ],
  examples: [
    {
      why: { en: 'Try this one well chilled', ja: 'よく冷やして' },
      fits: ({ temperatures }) => temperatures.includes('yukibie') || temperatures.includes('hanabie'),
    },
    {
      why: { en: 'Try this one gently warm', ja: 'ぬる燗で' },
      fits: ({ temperatures }) => temperatures.includes('nurukan'),
    },
    {
      why: { en: 'Try this one hot', ja: '熱燗で' },
      fits: ({ temperatures }) => temperatures.includes('atsukan'),
    },
  ],
  terms: ['reishu', 'hiya', 'kan', 'tokkuri', 'guinomi'],
};
