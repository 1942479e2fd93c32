import type { Lesson } from './lesson';

export const manners: Lesson = {
  id: 'manners',
  picture: 'masu',
  title: { en: 'Manners and drinking well', ja: '作法と、上手な飲み方' },
  summary: { en: 'How to pour, how to toast and when to stop.', ja: '注ぎ方、受け方、切り上げ方。' },
  passages: [
    {
      heading: { en: 'Three small customs', ja: '覚えておきたい3つの作法' },
      text: {
        en: 'Nobody will mind if you get these wrong. They are simply ways of looking after the people you are with.',
        ja: '堅苦しく考えなくて大丈夫。どれも、一緒に飲む人への小さな心配りです。',
      },
      figure: {
        kind: 'gallery',
        exhibits: [
          {
            picture: 'tokkuri',
            name: { en: 'Pouring', ja: '注ぐ' },
            text: {
              en: 'Pour for your companions, with both hands on the flask, and let them pour for you. Stop a little below the rim.',
              ja: '徳利は右手で持って左手を添え、器の八分目まで。中をのぞいたり、振ったりはしません。',
            },
          },
          {
            picture: 'ochoko',
            name: { en: 'Receiving', ja: '受ける' },
            text: {
              en: 'Lift your cup to meet the flask, and take a sip before you set it down. When you have had enough, leave it full.',
              ja: '器を手に持って受け、ひと口つけてから置きます。もう十分なら、飲み干さずに残しておけば伝わります。',
            },
          },
          {
            picture: 'masu',
            name: { en: 'Mokkiri', ja: 'もっきり' },
            text: {
              en: 'The glass overflows on purpose. Lean in for the first sip. When there is room, tip in what the box caught, or drink it from the box.',
              ja: '最初のひと口は、顔を近づけて。グラスが空いてきたら枡のお酒を移しても、枡から直接飲んでもかまいません。',
            },
          },
        ],
      },
    },
    {
      heading: { en: 'Water is the expert’s secret', ja: '通ほど水を飲む' },
      text: {
        en: 'Keep water beside your sake and drink at least as much of it. Eat as you go, and never take sake as a shot. “Kanpai!” asks only for a sip.',
        ja: 'お酒の横には「和らぎ水」を置き、同じ量以上を飲みましょう。空腹を避け、つまみながらゆっくりと。一気飲みや、人に無理にすすめるのは禁物です。',
      },
    },
    {
      heading: { en: 'Know your measure', ja: '自分の量を知る' },
      text: {
        en: '180 ml of sake holds about 22 g of alcohol. Japan’s health ministry links 20 g a day for women, and 40 g for men, to a higher risk of disease, and less is always safer. Drink nothing if you are pregnant or breastfeeding, or will drive or cycle. It is always fine to say no.',
        ja: '日本酒一合（180ml）の純アルコールは約22g。厚生労働省は、1日あたり男性40g以上、女性20g以上で生活習慣病のリスクが高まるとしています。少ないほど安心です。妊娠中や授乳中、車や自転車に乗る日は飲まないでください。断るのは、失礼ではありません。',
      },
    },
  ],
  quizzes: [
    {
      question: {
        en: 'You have had enough, but friends keep pouring. What do you do?',
        ja: 'もう十分なのに、お酌が続きそう。どうする？',
      },
      choices: [
        { en: 'Leave the cup full', ja: '器にお酒を残しておく' },
        { en: 'Empty it quickly', ja: '急いで飲み干す' },
        { en: 'Drink on, to be polite', ja: '失礼なので飲み続ける' },
      ],
      answer: 0,
      because: {
        en: 'An empty cup invites a refill. A full one says “no, thank you”.',
        ja: '空の器は「おかわり」の合図。残しておくか、ひと言断れば十分です。',
      },
    },
    {
      question: { en: 'How much water should go with your sake?', ja: '和らぎ水の量の目安は？' },
      choices: [
        { en: 'None: it spoils the taste', ja: '味がぼやけるので飲まない' },
        { en: 'One sip at the end', ja: '最後にひと口' },
        { en: 'At least as much as the sake', ja: 'お酒と同じ量以上' },
      ],
      answer: 2,
      because: {
        en: 'It slows you down and keeps your palate fresh.',
        ja: 'ペースがゆるやかになり、次のひと口もおいしくなります。',
      },
    },
  ],
  examples: [
    {
      why: { en: 'Lower in alcohol', ja: 'アルコール控えめ' },
      fits: ({ abv }) => abv !== null && abv <= 14,
    },
    {
      why: { en: 'One to warm and pour for each other', ja: 'お燗で、差しつ差されつ' },
      fits: ({ temperatures }) => temperatures.includes('nurukan'),
    },
  ],
  terms: ['mokkiri', 'oshaku', 'kanpai', 'yawaragi', 'go'],
};
