import { characterOf } from '../../taste/character';
import type { Lesson } from './lesson';

export const whatSakeIs: Lesson = {
  id: 'what-sake-is',
  picture: 'ochoko',
  title: { en: 'What sake is', ja: '日本酒のきほん' },
  summary: {
    en: 'Four ingredients, and two questions to ask of any glass.',
    ja: '材料は4つ、味のものさしは2つ。',
  },
  passages: [
    {
      heading: { en: 'Brewed, not distilled', ja: '米から生まれる醸造酒' },
      text: {
        en: 'It is clear and comes in small cups, so people take it for a spirit. In fact sake is brewed, like beer, and at about 15% it is only a little stronger than wine. Sip it. In Japan “sake” means any alcohol, and this one is called nihonshu.',
        ja: '透明なので焼酎の仲間と思われがちですが、日本酒はビールやワインと同じ醸造酒です。蒸留はせず、アルコール分は15度前後。ワインより少し高いくらいで、料理と一緒にゆっくり味わうお酒です。',
      },
    },
    {
      heading: { en: 'Four things make it', ja: '基本の材料は4つだけ' },
      text: {
        en: 'Melon, pear, cream, mushroom: no flavouring is allowed, so these all come from the four below. Some sake also has a little alcohol added, and ordinary sake may have sugars and acids.',
        ja: 'メロンのような香りも、香料ではなくこの4つから生まれます。ほかに醸造アルコールを加えるお酒があり、普通酒には糖類や酸味料を使うものもあります。',
      },
      figure: {
        kind: 'gallery',
        exhibits: [
          {
            picture: 'ear',
            name: { en: 'Rice', ja: '米' },
            text: {
              en: 'The source of body and savoury depth. Brewers mill away the outside of each grain and use its starchy heart.',
              ja: 'コクと旨味のもと。外側を削り、でんぷんの多い中心部分を使います。',
            },
          },
          {
            picture: 'softWater',
            name: { en: 'Water', ja: '水' },
            text: {
              en: 'About four-fifths of the bottle, which is why breweries stand where the wells are good.',
              ja: '中身の約8割は水。だから酒蔵は、よい水の湧く土地に建っています。',
            },
          },
          {
            picture: 'koji',
            name: { en: 'Koji', ja: '麹' },
            text: {
              en: 'Rice grown with a friendly mould. Grapes bring their own sugar; rice has only starch, and koji turns it into sugar.',
              ja: '蒸した米に麹菌を育てたもの。ぶどうと違って糖を持たない米の、でんぷんを糖に変えます。',
            },
          },
          {
            picture: 'yeast',
            name: { en: 'Yeast', ja: '酵母' },
            text: {
              en: 'It turns that sugar into alcohol, and gives off scents of fruit and flowers as it works.',
              ja: '糖をアルコールに変えながら、果物や花のような香りをつくります。',
            },
          },
        ],
      },
    },
    {
      heading: { en: 'Two questions for every glass', ja: '味のものさしは2つ' },
      text: {
        en: 'Smell first, then hold a small sip on your tongue. Is it sweet or dry? Is it light, like spring water, or rich, like broth? Those two answers place any sake on a map. Rate what you drink here, and My taste will show you which part of the map is yours.',
        ja: 'まず香りをかぎ、少しだけ口に含んでみましょう。甘口か、辛口か。水のように軽い「淡麗」か、コクのある「濃醇」か。この2つがわかれば、どんなお酒も味の地図に置けます。飲んだお酒に星をつけていくと、「わたしの好み」に自分の居場所が見えてきます。',
      },
    },
  ],
  quizzes: [
    {
      question: { en: 'How is sake made?', ja: '日本酒と同じ「醸造酒」はどれ？' },
      choices: [
        { en: 'Distilled, like vodka', ja: '焼酎' },
        { en: 'Brewed, like beer', ja: 'ビール' },
        { en: 'Infused, like gin', ja: 'ジン' },
      ],
      answer: 1,
      because: {
        en: 'It is fermented and never distilled, so it is close to wine in strength.',
        ja: '日本酒もビールも、発酵させたまま蒸留しないお酒です。',
      },
    },
    {
      question: { en: 'What does koji do?', ja: '麹の役目は？' },
      choices: [
        { en: 'Turns starch into sugar', ja: 'でんぷんを糖に変える' },
        { en: 'Turns sugar into alcohol', ja: '糖をアルコールに変える' },
        { en: 'Makes the sake clear', ja: 'お酒を透明にする' },
      ],
      answer: 0,
      because: {
        en: 'Koji makes the sugar, and yeast turns it into alcohol.',
        ja: '麹が糖をつくり、その糖を酵母がアルコールに変えます。',
      },
    },
  ],
  examples: [
    {
      why: { en: 'The fruity side of rice', ja: '米から生まれる果実の香り' },
      fits: (sake) => characterOf(sake) === 'fruity',
    },
    {
      why: { en: 'The savoury side of rice', ja: '米らしい、ふくよかな旨味' },
      fits: (sake) => characterOf(sake) === 'mellow',
    },
  ],
  terms: ['nihonshu', 'koji', 'amakuchi', 'karakuchi', 'tanrei', 'nojun'],
};
