import type { Bilingual } from '../language';

/** The varieties that labels name most often. Staff type one language; this supplies the other. */
export const RICES = Object.entries({
  山田錦: 'Yamada Nishiki',
  五百万石: 'Gohyakumangoku',
  美山錦: 'Miyama Nishiki',
  雄町: 'Omachi',
  愛山: 'Aiyama',
  亀の尾: 'Kame no O',
  八反錦: 'Hattan Nishiki',
  出羽燦々: 'Dewa Sansan',
  出羽の里: 'Dewa no Sato',
  雪女神: 'Yuki Megami',
  秋田酒こまち: 'Akita Sake Komachi',
  美郷錦: 'Misato Nishiki',
  越淡麗: 'Koshi Tanrei',
  たかね錦: 'Takane Nishiki',
  金紋錦: 'Kinmon Nishiki',
  ひとごこち: 'Hitogokochi',
  ひだほまれ: 'Hida Homare',
  誉富士: 'Homare Fuji',
  華吹雪: 'Hanafubuki',
  蔵の華: 'Kura no Hana',
  夢の香: 'Yume no Kaori',
  夢一献: 'Yume Ikkon',
  吟風: 'Ginpu',
  吟吹雪: 'Gin Fubuki',
  吟ぎんが: 'Gin Ginga',
  彗星: 'Suisei',
  祝: 'Iwai',
  玉栄: 'Tamasakae',
  強力: 'Goriki',
  神の穂: 'Kami no Ho',
  千本錦: 'Senbon Nishiki',
  松山三井: 'Matsuyama Mii',
  日本晴: 'Nipponbare',
  はえぬき: 'Haenuki',
  アケボノ: 'Akebono',
  コシヒカリ: 'Koshihikari',
  ササニシキ: 'Sasanishiki',
  トヨニシキ: 'Toyonishiki',
  国産米: 'Japanese rice',
  国内産米: 'Japanese rice',
  酒造好適米: 'Sake rice',
}).map(([nameJa, nameEn]) => ({ nameJa, nameEn }));

const compact = (name: string): string => name.toLowerCase().replace(/[ -]/g, '');

const BY_NAME = new Map(
  RICES.flatMap((variety) => [variety.nameJa, compact(variety.nameEn)].map((name) => [name, variety])),
);

/** Each rice of a blend, in both languages. One that is not known stays as it was written. */
export const ricesOf = (rice: string | null): Bilingual<'name'>[] =>
  (rice ?? '')
    .split(/[、,，・/／]/)
    .map((name) => name.trim())
    .filter(Boolean)
    .map((name) => BY_NAME.get(compact(name)) ?? { nameJa: name, nameEn: '' });
