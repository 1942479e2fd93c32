import type { Bar } from '../../dev/harness';
import type { SakeOptions } from '../../dev/harness/sakes';

export const SEATS = {
  en: ['Counter 1', 'Counter 2', 'Counter 3', 'Counter 4', 'Counter 5', 'Table A', 'Table B', 'Tatami room'],
  ja: [
    'カウンター1',
    'カウンター2',
    'カウンター3',
    'カウンター4',
    'カウンター5',
    'テーブルA',
    'テーブルB',
    '小上がり',
  ],
};

const sizesAround = (priceJpy: number) => [
  { servingMl: 60, priceJpy: priceJpy - 200 },
  { servingMl: 90, priceJpy },
  { servingMl: 180, priceJpy: 2 * priceJpy - 100 },
];

const sake = (
  nameJa: string,
  reading: string,
  stockMl: number,
  priceJpy: number,
  more?: SakeOptions,
): SakeOptions => ({
  id: `sake-${priceJpy}`,
  nameJa,
  reading,
  stockMl,
  items: sizesAround(priceJpy),
  ...more,
});

const MENU = [
  sake('川風 辛口', 'かわかぜ からくち', 1800, 800, { temperatures: ['hanabie', 'hiya', 'nurukan'] }),
  sake('笹鳴 生酛', 'ささなき きもと', 200, 700, { designation: 'junmai', brewery: { prefecture: 'akita' } }),
  sake('月の舟 三割五分 袋吊り斗瓶囲い', 'つきのふね さんわりごぶ ふくろつり', 720, 1400, {
    designation: 'junmai_daiginjo',
  }),
  sake('初雪 しぼりたて', 'はつゆき しぼりたて', 0, 600, { designation: 'honjozo' }),
  sake('雪灯 生酒', 'ゆきあかり なま', 1080, 900, { items: [{}] }),
];

export async function stockSmallBar(bar: Bar) {
  const added = await Promise.all(MENU.map((options) => bar.addSake(options)));
  return added.map(({ sake }) => sake);
}
