import { randomUUID } from 'node:crypto';
import type { TastingWord } from '../../domain/journal/tastingWords';
import { addDays, DAY, japanDate, weekdayOf } from '../../domain/time';
import type { Bar, Member } from '../harness/bar';

const REGULARS = [
  { displayName: 'みか', locale: 'ja' },
  { displayName: 'Sam', locale: 'en' },
  { displayName: '健太郎', locale: 'ja' },
] as const;

/** Each regular's stars and words, for one sake after another. */
const OPINIONS: [stars: number, text: string][][] = [
  [
    [5, '一杯目はいつもこれ。香りがよくて、後味がすっきりしています。'],
    [4, 'I came in saying I didn’t like sake. This changed my mind in one sip.'],
    [4, ''],
  ],
  [
    [4, ''],
    [3, 'Plain at first, but it kept getting better once the food arrived.'],
    [5, '燗にしてもらうと化けます。焼き魚と一緒に、ゆっくりどうぞ。'],
  ],
  [
    [5, '特別な日に。口当たりがまるくて、余韻がとても長い。'],
    [5, ''],
    [4, '少し温度が上がってからのほうが好みでした。'],
  ],
  [
    [3, ''],
    [4, 'Very clean. A good one to go back to between richer glasses.'],
    [4, ''],
  ],
  [
    [4, '揚げ物にぴったり。日本酒が苦手な友人も気に入っていました。'],
    [5, 'Unlike anything else on the list. Ask the staff about it.'],
    [3, ''],
  ],
];

const WORDS: TastingWord[][] = [
  ['melon', 'crisp', 'apple'],
  ['rice', 'savoury'],
  ['smooth', 'lingering', 'flowers'],
  ['crisp'],
  ['fresh', 'citrus'],
];

const NOTICES = [
  {
    titleJa: '木曜日は、燗酒の夜',
    titleEn: 'Thursday is warm sake night',
    bodyJa:
      '同じお酒を、ぬる燗と熱燗で飲みくらべてみませんか。温度はご注文のときに選べます。迷ったらスタッフにお声がけください。',
    bodyEn:
      'Try one sake at two temperatures and taste how much it changes. Choose the warmth as you order, or call us over for advice.',
  },
  {
    titleJa: '今季のしぼりたて、入荷しました',
    titleEn: 'The season’s first pressings are in',
    bodyJa: '搾ったばかりの新酒が届きました。この時期だけのみずみずしさを、なくなる前にどうぞ。',
    bodyEn:
      'New sake, straight from the press. It is only this fresh once a year, and when a bottle is empty it’s gone.',
  },
];

/** Gives the bar a past: two notices, and a few regulars' reviews over the last days. */
export async function addRegulars(bar: Bar, staff: Member, sakeIds: string[]): Promise<void> {
  const regulars = await Promise.all(REGULARS.map((profile) => bar.member('guest', profile)));
  const today = bar.now();
  for (const [position, sakeId] of sakeIds.slice(0, OPINIONS.length).entries()) {
    bar.setClock(today - (position + 1) * DAY);
    for (const [turn, [stars, text]] of (OPINIONS[position] ?? []).entries()) {
      await regulars[turn]?.ok('saveRating', {
        sakeId,
        stars,
        text,
        words: WORDS[position]?.slice(0, turn + 1) ?? [],
        editedAt: bar.now(),
        acceptsTerms: true,
      });
    }
  }
  bar.setClock(today);
  const thursday = addDays(japanDate(today), 1 + ((10 - weekdayOf(japanDate(today))) % 7));
  for (const [index, notice] of NOTICES.entries()) {
    const event = index === 0 ? { date: thursday, places: 12 } : null;
    await staff.ok('publishNotice', { id: randomUUID(), ...notice, event });
  }
}
