import { hasTag } from '../../taste/character';
import type { Lesson } from './lesson';

export const foodAndSeasons: Lesson = {
  id: 'food-and-seasons',
  picture: 'maple',
  title: { en: 'Food and seasons', ja: '料理と季節' },
  summary: { en: 'What to eat with it, and what to drink when.', ja: '何と合わせる？ いま飲むなら？' },
  passages: [
    {
      heading: { en: 'Match weight with weight', ja: '濃さをそろえる' },
      text: {
        en: 'Sake has almost no tannin, far less acid than wine and plenty of umami, so it rarely fights with food. One rule is enough: light sake with light dishes, such as sashimi or tofu, and rich sake with rich ones, such as stews or glazed yakitori.',
        ja: '日本酒は渋みがほとんどなく、酸が穏やかで旨味が豊か。だから料理とめったにけんかしません。コツは濃さをそろえること。白身の刺身や冷奴には淡麗なお酒、煮物やたれの焼き鳥には濃醇なお酒を合わせます。',
      },
    },
    {
      heading: { en: 'Then try a contrast', ja: '慣れたら、意外な組み合わせも' },
      text: {
        en: 'A dry sake rinses away the oil of tempura. Sweet nigori cools chilli. And don’t stop at Japanese food: kimoto and cheese both owe their tang to lactic acid, and are wonderful together.',
        ja: '天ぷらの油は辛口ですっと流し、辛い料理は甘いにごりで包み込む。和食に限る必要もありません。乳酸発酵という共通点を持つ生酛とチーズは、驚くほどよく合います。',
      },
    },
    {
      heading: { en: 'A year in sake', ja: '日本酒の一年' },
      text: {
        en: 'Rice is harvested in autumn and brewed in winter. The sake is then released as it grows up, so each season has bottles that you will not see again until next year.',
        ja: '秋に実った米を冬に仕込み、育ち具合に合わせて蔵から送り出す。だから季節ごとに、そのときだけのお酒があります。',
      },
      figure: {
        kind: 'gallery',
        exhibits: [
          {
            picture: 'snowflake',
            name: { en: 'Winter', ja: '冬' },
            text: {
              en: 'Shiboritate, straight from the press: bright and brash. Drink it with hot pot, oysters or crab.',
              ja: '搾ったばかりの「しぼりたて」。はつらつとした新酒を、鍋や牡蠣、蟹と。',
            },
          },
          {
            picture: 'blossom',
            name: { en: 'Spring', ja: '春' },
            text: {
              en: 'Soft, lightly cloudy nama in pink labels, for blossom viewing and bitter spring greens.',
              ja: '霞のようなうすにごりや、やわらかな生酒。花見の席や、ほろ苦い山菜に。',
            },
          },
          {
            picture: 'sun',
            name: { en: 'Summer', ja: '夏' },
            text: {
              en: 'Natsuzake: light, tart and very cold, often in blue bottles. Good with edamame and chilled tofu.',
              ja: '涼しげな瓶の「夏酒」。軽く爽やかな味をよく冷やして、枝豆や冷奴と。',
            },
          },
          {
            picture: 'maple',
            name: { en: 'Autumn', ja: '秋' },
            text: {
              en: 'Hiyaoroshi, mellowed by a summer’s rest. Made for mushrooms and grilled fish.',
              ja: 'ひと夏寝かせた「ひやおろし」。丸くなった旨味が、秋刀魚やきのこにぴったりです。',
            },
          },
        ],
      },
    },
  ],
  quizzes: [
    {
      question: {
        en: 'You have ordered a rich beef stew. Which sake?',
        ja: '牛すじ煮込みに合わせるなら？',
      },
      choices: [
        { en: 'A delicate daiginjo', ja: '繊細な大吟醸' },
        { en: 'A full-bodied junmai', ja: 'コクのある純米酒' },
        { en: 'A light summer sake', ja: '軽快な夏酒' },
      ],
      answer: 1,
      because: {
        en: 'Weight with weight. The stew would drown a delicate sake.',
        ja: '濃い料理には濃いお酒。繊細なお酒では負けてしまいます。',
      },
    },
    {
      question: { en: 'When does hiyaoroshi appear?', ja: '「ひやおろし」が出回る季節は？' },
      choices: [
        { en: 'Spring', ja: '春' },
        { en: 'Summer', ja: '夏' },
        { en: 'Autumn', ja: '秋' },
      ],
      answer: 2,
      because: {
        en: 'It is brewed in winter and rests through the summer.',
        ja: '冬に仕込み、夏を越してから出荷されます。',
      },
    },
  ],
  examples: [
    {
      why: { en: 'A seasonal release', ja: '季節のお酒' },
      fits: (sake) => hasTag(sake, 'shiboritate', 'hiyaoroshi'),
    },
    {
      why: { en: 'With sashimi', ja: '刺身に' },
      fits: ({ pairings }) => pairings.includes('sashimi'),
    },
    {
      why: { en: 'With meat', ja: '肉料理に' },
      fits: ({ pairings }) => pairings.includes('meat'),
    },
    {
      why: { en: 'With cheese', ja: 'チーズに' },
      fits: ({ pairings }) => pairings.includes('cheese'),
    },
  ],
  terms: ['umami', 'kire', 'sakana', 'shiboritate', 'hiyaoroshi', 'sugidama'],
};
