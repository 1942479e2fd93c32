import { packOf } from '../../dev/harness/packs';
import { draftBrewery, draftSake } from '../../dev/harness/sakes';
import type { SakeDraft } from '../../domain/catalogue/drafts';
import type { Prefecture } from '../../domain/catalogue/places';
import { byId } from '../../domain/lists';

const brewery = (id: Prefecture, nameJa: string, reading: string) =>
  draftBrewery({ id, nameJa, nameEn: '', reading, prefecture: id });

const sake = (
  id: string,
  breweryId: Prefecture,
  nameJa: string,
  reading: string,
  more?: Partial<SakeDraft>,
) => draftSake({ id, qrToken: id.padEnd(16, '0'), breweryId, nameJa, reading, designation: null, ...more });

/** A few well-known names that are hard to search for. Each brewery's id is its prefecture. */
export const CATALOGUE = packOf(
  [
    sake('dassai', 'yamaguchi', '獺祭 純米大吟醸45', 'だっさい', {
      designation: 'junmai_daiginjo',
      rice: '山田錦',
      polishingRatio: 45,
    }),
    sake('kokuryu', 'fukui', '黒龍', 'こくりゅう', { designation: 'ginjo' }),
    sake('juyondai', 'yamagata', '十四代', 'じゅうよんだい', {
      designation: 'tokubetsu_honjozo',
      polishingRatio: 60,
    }),
    sake('kanbai', 'niigata', '越乃寒梅', 'こしのかんばい', { polishingRatio: null }),
    sake('manju', 'niigata', '久保田 純米大吟醸 萬寿', 'くぼた じゅんまいだいぎんじょう まんじゅ', {
      designation: 'junmai_daiginjo',
      polishingRatio: 50,
    }),
    sake('kubota', 'niigata', '久保田', 'くぼた'),
    sake('sawanoi', 'tokyo', '澤乃井 元禄', '', {
      designation: 'junmai',
      tags: ['kimoto'],
      polishingRatio: 90,
    }),
    sake('moon', 'kyoto', '月の桂', 'つきのかつら', { nameEn: 'Moon Laurel' }),
  ],
  [
    brewery('yamaguchi', '旭酒造', 'あさひしゅぞう'),
    brewery('fukui', '黒龍酒造', 'こくりゅうしゅぞう'),
    brewery('yamagata', '髙木酒造', 'たかぎしゅぞう'),
    brewery('niigata', '雪灯酒造', 'ゆきあかりしゅぞう'),
    brewery('tokyo', '小澤酒造', 'おざわしゅぞう'),
    brewery('kyoto', '久保田商店', 'くぼたしょうてん'),
  ],
);

export const [SAKES, BREWERIES] = [byId(CATALOGUE.sakes), byId(CATALOGUE.breweries)];
