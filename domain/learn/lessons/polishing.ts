import type { Lesson } from './lesson';

export const polishing: Lesson = {
  id: 'polishing',
  picture: 'sakeRice',
  title: { en: 'Polishing and the grades', ja: '精米歩合と特定名称' },
  summary: {
    en: 'What junmai, ginjo and daiginjo really mean.',
    ja: '純米、吟醸、大吟醸は何が違う？',
  },
  passages: [
    {
      heading: { en: 'The number is what is left', ja: '数字は「残した割合」' },
      text: {
        en: 'The outside of a grain holds protein and fat, which make sake savoury and sometimes rough. The centre is almost pure starch, which makes it clean and lets the aroma through. “Polished to 60%” means that 40% was milled away.',
        ja: '米の外側に多いたんぱく質や脂質は、旨味にも雑味にもなります。磨くほど中心のでんぷんだけが残り、味はきれいに、香りは華やかに。「精米歩合60%」は、外側の40%を削ったという意味です。',
      },
      figure: { kind: 'polishing' },
    },
    {
      heading: { en: 'Three words unlock eight names', ja: '3つの言葉で、8種類が読める' },
      text: {
        en: 'Junmai means pure rice; without that word, a little brewer’s alcohol was added to lighten the sake, not to strengthen it. Ginjo means polished to 60% or less and fermented cold and slowly. Daiginjo is the same at 50% or less. That leaves honjozo, the simplest grade with added alcohol, and tokubetsu, which just means special. All eight also need graded rice, at least 15% of it made into koji.',
        ja: '「純米」は米と米麹だけで造ったしるし。付かないものは、香りとキレのために醸造アルコールを少量加えています。「吟醸」は60%以下に磨いて低温でゆっくり醸したもの、「大吟醸」は50%以下。あとは、アルコールを加えた基本の「本醸造」と、ひと工夫を示す「特別」だけです。8種類とも、格付けされた米を使い、麹米を15%以上にする決まりがあります。',
      },
    },
    {
      heading: { en: 'Dearer is not better', ja: '磨くほどおいしい、とは限らない' },
      text: {
        en: 'More polishing takes more rice and more time, so it costs more. But plenty of experts would rather have a barely polished junmai with dinner. The grade tells you the style; only you can say which is best.',
        ja: 'よく磨くほど米も手間もかかるので、値段は上がります。それでも食事には、あまり磨かない純米酒がいちばんという通も大勢います。特定名称は順位ではなく、味の方向を知る手がかりです。',
      },
    },
  ],
  quizzes: [
    {
      question: {
        en: 'A sake is “polished to 40%”. How much of each grain was removed?',
        ja: '精米歩合40%。削った割合は？',
      },
      choices: [
        { en: '40%', ja: '40%' },
        { en: '60%', ja: '60%' },
        { en: 'It doesn’t say', ja: 'これだけではわからない' },
      ],
      answer: 1,
      because: {
        en: 'The number is what remains, so a smaller one means more polishing.',
        ja: '数字は残った割合。小さいほど、よく磨いています。',
      },
    },
    {
      question: { en: 'What does “junmai” promise?', ja: '「純米」の意味は？' },
      choices: [
        { en: 'No added alcohol', ja: '醸造アルコールを加えていない' },
        { en: 'A sweet taste', ja: '甘口である' },
        { en: 'Half the grain is gone', ja: '米を半分以上磨いている' },
      ],
      answer: 0,
      because: {
        en: 'Junmai is about ingredients. It sets no polishing ratio.',
        ja: '純米は原料についての約束で、精米歩合の決まりはありません。',
      },
    },
  ],
  examples: [
    {
      why: { en: 'Half the grain or less: fine and fragrant', ja: '半分以上磨いた、華やかな味' },
      fits: ({ polishingRatio }) => polishingRatio !== null && polishingRatio <= 50,
    },
    {
      why: { en: 'Ginjo: the middle way', ja: '香りと旨味の中間、吟醸' },
      fits: ({ style }) => style === 'ginjo',
    },
    {
      why: { en: 'Lightly polished: more of the rice', ja: 'あまり磨かない、米の味' },
      fits: ({ polishingRatio }) => polishingRatio !== null && polishingRatio >= 65,
    },
  ],
  terms: ['polishingRatio', 'junmai', 'ginjo', 'daiginjo', 'honjozo', 'brewersAlcohol', 'futsushu'],
};
