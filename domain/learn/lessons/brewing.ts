import { hasTag } from '../../taste/character';
import type { Lesson } from './lesson';

export const brewing: Lesson = {
  id: 'brewing',
  picture: 'vat',
  title: { en: 'How it is brewed', ja: '日本酒ができるまで' },
  summary: { en: 'From grain to glass in about two months.', ja: '米がお酒になるまでの、約2か月。' },
  passages: [
    {
      heading: { en: 'Six steps', ja: '6つの工程' },
      text: {
        en: 'Most sake is made in winter, when the cold keeps fermentation slow and clean. A master brewer, the toji, leads the team through steps that a brewer of centuries ago would recognise.',
        ja: '酒造りの本番は冬。寒さが雑菌を抑え、発酵をゆっくり進めてくれるからです。杜氏と蔵人は、何百年も受け継がれてきた手順で米をお酒に変えていきます。',
      },
      figure: {
        kind: 'steps',
        exhibits: [
          {
            picture: 'sakeRice',
            name: { en: 'Polish', ja: '精米' },
            text: {
              en: 'The outside of each grain is milled away, slowly, so that it does not crack. For the finest sake this takes days.',
              ja: '米が割れないよう、外側をゆっくり削ります。大吟醸では数日がかりです。',
            },
          },
          {
            picture: 'steamer',
            name: { en: 'Steam', ja: '蒸し' },
            text: {
              en: 'The rice is washed, soaked against a stopwatch and steamed, never boiled: firm outside, soft within.',
              ja: '洗った米に秒単位で水を吸わせ、炊かずに蒸します。理想は、外が硬く内がやわらかい蒸米です。',
            },
          },
          {
            picture: 'koji',
            name: { en: 'Koji', ja: '麹' },
            text: {
              en: 'About a fifth of the rice goes to a hot room, is dusted with mould spores and is tended day and night for two days.',
              ja: '蒸米の約2割を暖かい麹室へ。麹菌をふりかけ、2日間つきっきりで育てます。',
            },
          },
          {
            picture: 'yeast',
            name: { en: 'Starter', ja: '酒母' },
            text: {
              en: 'Koji, rice, water and yeast go into a small tank. In two to four weeks the yeast has multiplied enormously.',
              ja: '小さなタンクに麹、蒸米、水、酵母を入れ、2〜4週間かけて元気な酵母を増やします。',
            },
          },
          {
            picture: 'vat',
            name: { en: 'Ferment', ja: '仕込み' },
            text: {
              en: 'More rice, koji and water are added in three stages over four days. The mash then bubbles for three to five weeks.',
              ja: '酒母に蒸米、麹、水を4日間で3回に分けて加えます。この醪（もろみ）が3〜5週間発酵します。',
            },
          },
          {
            picture: 'press',
            name: { en: 'Press', ja: '搾り' },
            text: {
              en: 'Cloth holds back the rice and the sake runs clear. Most is then pasteurised, rested and eased to about 15% with water.',
              ja: '醪をお酒と酒粕に分けます。多くは火入れと貯蔵を経て、水で15度前後に整えて出荷されます。',
            },
          },
        ],
      },
    },
    {
      heading: { en: 'Two jobs in one tank', ja: 'ひとつのタンクで、ふたつの仕事' },
      text: {
        en: 'A beer brewer makes sugar first and ferments it afterwards. In sake both happen at once: koji releases sugar little by little, and yeast eats it as it comes. Fed so steadily, yeast can reach about 20% alcohol, remarkably high for a drink that is not distilled.',
        ja: 'ビールは糖化を終えてから発酵させますが、日本酒では麹の糖化と酵母の発酵が同時に進みます。これが「並行複発酵」。糖が少しずつ届くので酵母がよく働き、醸造酒としては珍しい20度近くまで達します。',
      },
    },
    {
      heading: { en: 'A living heritage', ja: '世界が認めた技' },
      text: {
        en: 'In 2024 UNESCO added Japan’s traditional brewing with koji to its list of intangible cultural heritage.',
        ja: 'こうじ菌を使う日本の「伝統的酒造り」は、2024年にユネスコ無形文化遺産に登録されました。',
      },
    },
  ],
  quizzes: [
    {
      question: { en: 'What is unusual about sake’s fermentation?', ja: '「並行複発酵」で同時に進むのは？' },
      choices: [
        { en: 'It needs no yeast', ja: '精米と蒸し' },
        { en: 'It is over in a day', ja: '搾りと火入れ' },
        { en: 'Sugar and alcohol are made at once', ja: '糖化と発酵' },
      ],
      answer: 2,
      because: {
        en: 'Koji and yeast work side by side in the same tank.',
        ja: '麹と酵母が、同じタンクの中で並んで働きます。',
      },
    },
  ],
  examples: [
    {
      why: { en: 'Close to how it left the press', ja: '搾ったままに近い味' },
      fits: (sake) => hasTag(sake, 'shiboritate', 'genshu', 'muroka'),
    },
    {
      why: { en: 'With some of the mash left in', ja: '醪の名残を味わう' },
      fits: (sake) => hasTag(sake, 'nigori'),
    },
    {
      why: { en: 'The classic, finished style', ja: '定番の仕上がり' },
      fits: (sake) => sake.tags.length === 0,
    },
  ],
  terms: ['toji', 'shubo', 'moromi', 'threeStages', 'parallelFermentation', 'hiire'],
};
