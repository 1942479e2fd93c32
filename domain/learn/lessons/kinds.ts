import { hasTag } from '../../taste/character';
import type { Lesson } from './lesson';

export const kinds: Lesson = {
  id: 'kinds',
  picture: 'cloudyGlass',
  title: { en: 'Nama, nigori, kimoto and kin', ja: '生酒、にごり、生酛の仲間たち' },
  summary: {
    en: 'Change one step, and you have a different drink.',
    ja: '工程をひとつ変えると、別の顔になる。',
  },
  passages: [
    {
      heading: { en: 'Each name is one change', ja: '名前は「いつもと違うところ」' },
      text: {
        en: 'Standard sake is pressed clear, filtered, pasteurised twice, diluted a little and sold within a year or so. Each of these words tells you where the brewer did otherwise.',
        ja: 'ふつうの日本酒は、澄むまで搾り、濾過と2回の火入れをして、水で整え、1年ほどで出荷されます。ここに並ぶ名前は、そのどこを変えたかを表しています。',
      },
      figure: {
        kind: 'gallery',
        exhibits: [
          {
            picture: 'freshGlass',
            name: { en: 'Nama', ja: '生酒' },
            text: {
              en: 'Never pasteurised. Vivid and juicy, like fresh juice beside the bottled kind. It lives in the fridge.',
              ja: '火入れを一度もしないお酒。もぎたての果実のようにみずみずしく、要冷蔵です。',
            },
          },
          {
            picture: 'cloudyGlass',
            name: { en: 'Nigori', ja: 'にごり' },
            text: {
              en: 'Pressed through a coarse mesh, so fine rice stays in. Creamy, often sweet, and good with chilli.',
              ja: '粗くこして、醪の白さを残したお酒。クリーミーで、辛い料理の相棒にもなります。',
            },
          },
          {
            picture: 'sparklingGlass',
            name: { en: 'Sparkling', ja: '発泡' },
            text: {
              en: 'Bubbles are trapped from the ferment, or added. Often low in alcohol, and an easy start to the night.',
              ja: '発酵で生まれた泡を閉じ込めたり、炭酸を加えたり。度数の低いものも多く、乾杯にぴったりです。',
            },
          },
          {
            picture: 'icedGlass',
            name: { en: 'Genshu', ja: '原酒' },
            text: {
              en: 'No water added, so it is often 17 to 20%. Big enough to take a cube of ice.',
              ja: '水を加えないお酒。17〜20度のものが多く、氷を浮かべても味が崩れません。',
            },
          },
          {
            picture: 'goldenGlass',
            name: { en: 'Kimoto', ja: '生酛' },
            text: {
              en: 'The starter is soured the old way, by wild bacteria, over a month. Tangy and deep. Yamahai is its close cousin.',
              ja: '天然の乳酸菌で、約1か月かけて酒母を育てます。深い酸と旨味が持ち味で、山廃もこの仲間です。',
            },
          },
          {
            picture: 'amberGlass',
            name: { en: 'Koshu', ja: '古酒' },
            text: {
              en: 'Aged for years, until it is amber and tastes of honey and nuts. If you like sherry, start here.',
              ja: '何年も寝かせた琥珀色のお酒。蜂蜜やナッツのような風味で、チーズやチョコレートによく合います。',
            },
          },
        ],
      },
    },
    {
      heading: { en: 'The words stack up', ja: '長い名前は、足し算で読む' },
      text: {
        en: '“Muroka nama genshu” looks forbidding, but it is only a list: not charcoal-filtered, not pasteurised, not diluted. In other words, sake just as it left the press. These words are separate from the grade, so a junmai ginjo can be any of them.',
        ja: '「無濾過生原酒」は、濾過しない、火入れしない、水を加えない、の足し算。つまり搾ったままのお酒です。これらは特定名称とは別の話なので、「純米吟醸の生酒」も「本醸造の原酒」もあります。',
      },
    },
  ],
  quizzes: [
    {
      question: { en: 'Which one must be kept in the fridge?', ja: '必ず冷蔵庫で保存したいのは？' },
      choices: [
        { en: 'Nama', ja: '生酒' },
        { en: 'Koshu', ja: '古酒' },
        { en: 'Kimoto', ja: '生酛' },
      ],
      answer: 0,
      because: {
        en: 'It was never pasteurised, so it changes quickly in the warm.',
        ja: '火入れをしていないので、常温では味がすぐに変わります。',
      },
    },
    {
      question: { en: 'Why is nigori cloudy?', ja: 'にごり酒が白いのはなぜ？' },
      choices: [
        { en: 'It is old', ja: '熟成させたから' },
        { en: 'Fine rice is left in it', ja: '醪の米が残っているから' },
        { en: 'Milk is added', ja: '乳製品を加えたから' },
      ],
      answer: 1,
      because: {
        en: 'A coarse mesh lets some of the mash through.',
        ja: '粗い目でこすので、溶けた米がお酒に残ります。',
      },
    },
  ],
  examples: [
    {
      why: { en: 'Nama: fresh and vivid', ja: '生酒：みずみずしい' },
      fits: (sake) => hasTag(sake, 'nama'),
    },
    {
      why: { en: 'Nigori: cloudy and creamy', ja: 'にごり：クリーミー' },
      fits: (sake) => hasTag(sake, 'nigori'),
    },
    {
      why: { en: 'Kimoto or yamahai: deep and tangy', ja: '生酛・山廃：深い酸と旨味' },
      fits: (sake) => hasTag(sake, 'kimoto', 'yamahai'),
    },
    {
      why: { en: 'Koshu: honey and nuts', ja: '古酒：時間がつくる味' },
      fits: (sake) => hasTag(sake, 'koshu'),
    },
  ],
  terms: ['nama', 'muroka', 'genshu', 'kimoto', 'yamahai', 'taru', 'kijoshu'],
};
