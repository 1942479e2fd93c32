import { hasTag } from '../../taste/character';
import type { Lesson } from './lesson';

export const labels: Lesson = {
  id: 'labels',
  picture: 'label',
  title: { en: 'Reading a label', ja: 'ラベルの読み方' },
  summary: {
    en: 'Seven things to spot, with no Japanese needed.',
    ja: '7か所を見れば、味の見当がつく。',
  },
  passages: [
    {
      heading: { en: 'You only need to spot shapes', ja: '見るところは決まっている' },
      text: {
        en: 'A label looks like a wall of calligraphy, but nearly all of them say the same few things, and the numbers are in digits that you already know.',
        ja: 'デザインはさまざまでも、ラベルに書いてあることはほぼ共通です。表に見当たらない項目は、裏ラベルを探してみてください。',
      },
      figure: {
        kind: 'label',
        parts: {
          brand: {
            printed: '山の月',
            name: { en: 'The brand', ja: '銘柄' },
            text: {
              en: 'The largest characters, often in brushwork. This imaginary one reads Yama no Tsuki, “mountain moon”. It is usually not the brewery’s name.',
              ja: 'いちばん大きな文字がお酒の名前です（これは架空の銘柄）。蔵の社名とは違うことがよくあります。',
            },
          },
          designation: {
            printed: '純米吟醸',
            name: { en: 'The grade', ja: '特定名称' },
            text: {
              en: 'Your best clue to the style. 純米 is junmai, 吟醸 is ginjo, and 大 before it makes daiginjo. This one is a junmai ginjo.',
              ja: '味の方向を知る、いちばんの手がかり。純米吟醸なら、ほどよい香りと米の旨味が期待できます。',
            },
          },
          method: {
            printed: '生酒',
            name: { en: 'How it was made', ja: '造りの特徴' },
            text: {
              en: 'Anything special gets a stamp or a sticker. 生酒 is nama: unpasteurised, fresh and to be kept cold.',
              ja: '生酒、原酒、山廃などの特徴は、判や肩貼りで目立たせてあります。生酒なら要冷蔵です。',
            },
          },
          polishing: {
            printed: '精米歩合 55%',
            name: { en: 'Polishing ratio', ja: '精米歩合' },
            text: {
              en: 'Look for the percentage after 精米歩合. Here 55% of each grain remains.',
              ja: '米を磨いて残した割合。特定名称酒には必ず書かれています。',
            },
          },
          smv: {
            printed: '日本酒度 +3',
            name: { en: 'Sweet or dry', ja: '日本酒度' },
            text: {
              en: 'A number with a plus or a minus is the sake meter value. Higher is drier, and +3 is about the middle.',
              ja: 'プラスが大きいほど辛口、マイナスほど甘口の傾向。+3前後は中くらいです。表示は任意です。',
            },
          },
          abv: {
            printed: 'アルコール分 15度',
            name: { en: 'Strength', ja: 'アルコール分' },
            text: {
              en: '度 means degrees, the same as percent. At 17 or more it is probably undiluted, so take it slowly.',
              ja: '15度前後が標準。17度以上なら原酒のことが多いので、ゆっくりどうぞ。',
            },
          },
          maker: {
            printed: '山月酒造 新潟県',
            name: { en: 'Brewery and place', ja: '製造者と所在地' },
            text: {
              en: '酒造 means brewery and 県 means prefecture. This one is in Niigata.',
              ja: 'どこの、どの蔵のお酒か。気に入ったら、同じ蔵の別のお酒も試してみましょう。',
            },
          },
        },
      },
    },
    {
      heading: { en: 'Numbers are only hints', ja: '数字はあくまで目安' },
      text: {
        en: 'Acidity hides sweetness, as lemon does in lemonade, and a fruity aroma suggests sugar that isn’t there. So two sakes marked +3 can taste quite different. If the label gives acidity (酸度), around 1.2 is soft and 1.8 is bold.',
        ja: '同じ日本酒度+3でも、酸が多ければ辛く、香りが華やかなら甘く感じます。酸度が書いてあれば、あわせて見てみましょう。1.2前後ならやわらかく、1.8ほどあればしっかりした味わいです。',
      },
    },
    {
      heading: { en: 'A ten-second reading', ja: '10秒で見当をつけるなら' },
      text: {
        en: 'See 吟? Expect fruit, and drink it chilled. See 純米 without it? Expect rice and savour, and try it warm. In this bar there is a shortcut, too: scan the code on the bottle.',
        ja: '「吟」の字があれば香りを楽しむタイプなので、冷やして。「純米」だけなら旨味のタイプなので、常温やお燗でも。当店では、ボトルのQRコードから詳しい説明も読めます。',
      },
    },
  ],
  quizzes: [
    {
      question: {
        en: 'A label says 日本酒度 +10. What do you expect?',
        ja: '「日本酒度 +10」から予想できる味は？',
      },
      choices: [
        { en: 'Sweet', ja: '甘口' },
        { en: 'Sparkling', ja: '発泡している' },
        { en: 'Dry', ja: '辛口' },
      ],
      answer: 2,
      because: {
        en: 'Higher is drier, and +10 is very dry.',
        ja: 'プラスが大きいほど糖が少なく、+10はかなりの辛口です。',
      },
    },
    {
      question: {
        en: 'Which of these points to a fruity aroma?',
        ja: 'フルーティーな香りの手がかりになる言葉は？',
      },
      choices: [
        { en: '酒造', ja: '酒造' },
        { en: '吟醸', ja: '吟醸' },
        { en: '15度', ja: '15度' },
      ],
      answer: 1,
      because: {
        en: '吟醸 is ginjo: fermented cold and slowly for its aroma.',
        ja: '低温でゆっくり醸す吟醸造りが、果実のような香りを生みます。',
      },
    },
  ],
  examples: [
    {
      why: { en: 'Look for 純米吟醸 on this bottle', ja: 'ラベルに「純米吟醸」' },
      fits: ({ designation }) => designation === 'junmai_ginjo',
    },
    {
      why: { en: 'Look for 生 on this bottle', ja: 'ラベルに「生」' },
      fits: (sake) => hasTag(sake, 'nama'),
    },
    {
      why: { en: 'A sake meter value of +5 or more', ja: '日本酒度 +5以上' },
      fits: ({ smv }) => smv !== null && smv >= 5,
    },
  ],
  terms: ['specialDesignation', 'seishu', 'smv', 'acidity', 'abv', 'kura'],
};
