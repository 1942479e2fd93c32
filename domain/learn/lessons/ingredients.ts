import type { Sake } from '../../catalogue/records';
import { ricesOf } from '../../catalogue/rice';
import type { Lesson } from './lesson';

const madeFrom = (variety: string) => (sake: Sake) =>
  ricesOf(sake.rice).some(({ nameJa }) => nameJa === variety);

export const ingredients: Lesson = {
  id: 'rice-water-yeast',
  picture: 'ear',
  title: { en: 'Rice, water and yeast', ja: '米と水と酵母' },
  summary: { en: 'Where body, texture and aroma come from.', ja: 'コク、口当たり、香りの出どころ。' },
  passages: [
    {
      heading: { en: 'Rice gives the body', ja: '米がコクを決める' },
      text: {
        en: 'Rice shapes sake less than grapes shape wine, but you can learn its accents. Yamada Nishiki is full and graceful, Gohyakumangoku light and clean, Omachi broad and earthy.',
        ja: 'ぶどうほど品種の差は大きくありませんが、米にも個性があります。山田錦はふくよかで上品、五百万石は軽快、雄町は幅のある旨味。まずはこの3つを覚えれば十分です。',
      },
      figure: {
        kind: 'gallery',
        exhibits: [
          {
            picture: 'sakeRice',
            name: { en: 'Sake rice', ja: '酒米' },
            text: {
              en: 'Large, low in protein, with a white heart of loose starch. It survives deep polishing, and koji grows right into it.',
              ja: '大粒でたんぱく質が少なく、中心に白い「心白」があります。磨きやすく、麹菌が奥まで入り込めます。',
            },
          },
          {
            picture: 'tableRice',
            name: { en: 'Table rice', ja: '食用米' },
            text: {
              en: 'Smaller, and glassy all through. The protein that is welcome at dinner can taste heavy in sake, though skilled brewers use it well.',
              ja: '小粒で、全体が半透明。たんぱく質が多めで雑味が出やすいものの、持ち味を生かして醸す蔵もあります。',
            },
          },
        ],
      },
    },
    {
      heading: { en: 'Water gives the texture', ja: '水が口当たりを決める' },
      text: {
        en: 'Minerals are food for yeast, so the well sets the pace of the brew. The one thing no brewer wants is iron, which stains sake and spoils its scent.',
        ja: '水のミネラルは酵母の栄養になり、発酵の勢いを左右します。ただし鉄分だけは禁物。お酒に色をつけ、香りを損ないます。',
      },
      figure: {
        kind: 'gallery',
        exhibits: [
          {
            picture: 'hardWater',
            name: { en: 'Harder water', ja: '硬水' },
            text: {
              en: 'More minerals, a vigorous ferment and a firm, dry sake. Nada, near Kobe, is the classic case.',
              ja: 'ミネラルが多く、発酵が力強く進んで、締まった辛口に。灘の宮水が代表です。',
            },
          },
          {
            picture: 'softWater',
            name: { en: 'Softer water', ja: '軟水' },
            text: {
              en: 'Fewer minerals, a slow ferment and a round, gentle sake, as in Hiroshima.',
              ja: 'ミネラルが少なく、発酵が穏やかに進んで、まろやかな味に。広島が代表です。',
            },
          },
        ],
      },
    },
    {
      heading: { en: 'Yeast gives the aroma', ja: '酵母が香りを決める' },
      text: {
        en: 'Kept cold and hungry, yeast makes the very same scent molecules that are found in apples and bananas. Brewers choose a strain by number: No. 6 is calm, No. 7 is the all-rounder, No. 9 is the classic for ginjo and No. 1801 is a burst of ripe apple.',
        ja: '低温でじっくり働く酵母は、りんごやバナナと同じ香りの成分をつくります。蔵は目指す味に合わせて酵母を選びます。穏やかな6号、万能の7号、吟醸の定番9号、りんごのように華やかな1801号などが有名です。',
      },
    },
  ],
  quizzes: [
    {
      question: {
        en: 'Your sake smells of apple. Where did that come from?',
        ja: 'りんごのような香り。生み出したのは？',
      },
      choices: [
        { en: 'Apple juice', ja: 'りんご果汁' },
        { en: 'The water', ja: '仕込み水' },
        { en: 'The yeast', ja: '酵母' },
      ],
      answer: 2,
      because: {
        en: 'Yeast makes fruity aromas in a cold, slow ferment. Flavourings are not allowed.',
        ja: '低温発酵中の酵母がつくる香りです。日本酒に香料は使えません。',
      },
    },
  ],
  examples: [
    {
      why: { en: 'Yamada Nishiki: full and graceful', ja: '山田錦：ふくよかで上品' },
      fits: madeFrom('山田錦'),
    },
    {
      why: { en: 'Gohyakumangoku: light and clean', ja: '五百万石：軽快できれい' },
      fits: madeFrom('五百万石'),
    },
    {
      why: { en: 'Omachi: broad and earthy', ja: '雄町：幅のある旨味' },
      fits: madeFrom('雄町'),
    },
  ],
  terms: ['rice', 'shinpaku', 'yamadaNishiki', 'water', 'yeast', 'ginjoka'],
};
