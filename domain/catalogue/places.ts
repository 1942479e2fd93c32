export const REGIONS = [
  'hokkaido',
  'tohoku',
  'kanto',
  'chubu',
  'kinki',
  'chugoku',
  'shikoku',
  'kyushu',
  'overseas',
] as const;
export type Region = (typeof REGIONS)[number];

const place = (nameJa: string, nameEn: string, region: Region) => ({ nameJa, nameEn, region });

export const REGION_NAMES: Record<Region, { nameJa: string; nameEn: string }> = {
  hokkaido: { nameJa: '北海道', nameEn: 'Hokkaido' },
  tohoku: { nameJa: '東北', nameEn: 'Tohoku' },
  kanto: { nameJa: '関東', nameEn: 'Kanto' },
  chubu: { nameJa: '中部', nameEn: 'Chubu' },
  kinki: { nameJa: '近畿', nameEn: 'Kansai' },
  chugoku: { nameJa: '中国', nameEn: 'Chugoku' },
  shikoku: { nameJa: '四国', nameEn: 'Shikoku' },
  kyushu: { nameJa: '九州・沖縄', nameEn: 'Kyushu & Okinawa' },
  overseas: { nameJa: '海外', nameEn: 'Overseas' },
};

/** The 47 prefectures from north to south, in their official order, and everywhere else. */
export const PLACES = {
  hokkaido: place('北海道', 'Hokkaido', 'hokkaido'),
  aomori: place('青森', 'Aomori', 'tohoku'),
  iwate: place('岩手', 'Iwate', 'tohoku'),
  miyagi: place('宮城', 'Miyagi', 'tohoku'),
  akita: place('秋田', 'Akita', 'tohoku'),
  yamagata: place('山形', 'Yamagata', 'tohoku'),
  fukushima: place('福島', 'Fukushima', 'tohoku'),
  ibaraki: place('茨城', 'Ibaraki', 'kanto'),
  tochigi: place('栃木', 'Tochigi', 'kanto'),
  gunma: place('群馬', 'Gunma', 'kanto'),
  saitama: place('埼玉', 'Saitama', 'kanto'),
  chiba: place('千葉', 'Chiba', 'kanto'),
  tokyo: place('東京', 'Tokyo', 'kanto'),
  kanagawa: place('神奈川', 'Kanagawa', 'kanto'),
  niigata: place('新潟', 'Niigata', 'chubu'),
  toyama: place('富山', 'Toyama', 'chubu'),
  ishikawa: place('石川', 'Ishikawa', 'chubu'),
  fukui: place('福井', 'Fukui', 'chubu'),
  yamanashi: place('山梨', 'Yamanashi', 'chubu'),
  nagano: place('長野', 'Nagano', 'chubu'),
  gifu: place('岐阜', 'Gifu', 'chubu'),
  shizuoka: place('静岡', 'Shizuoka', 'chubu'),
  aichi: place('愛知', 'Aichi', 'chubu'),
  mie: place('三重', 'Mie', 'kinki'),
  shiga: place('滋賀', 'Shiga', 'kinki'),
  kyoto: place('京都', 'Kyoto', 'kinki'),
  osaka: place('大阪', 'Osaka', 'kinki'),
  hyogo: place('兵庫', 'Hyogo', 'kinki'),
  nara: place('奈良', 'Nara', 'kinki'),
  wakayama: place('和歌山', 'Wakayama', 'kinki'),
  tottori: place('鳥取', 'Tottori', 'chugoku'),
  shimane: place('島根', 'Shimane', 'chugoku'),
  okayama: place('岡山', 'Okayama', 'chugoku'),
  hiroshima: place('広島', 'Hiroshima', 'chugoku'),
  yamaguchi: place('山口', 'Yamaguchi', 'chugoku'),
  tokushima: place('徳島', 'Tokushima', 'shikoku'),
  kagawa: place('香川', 'Kagawa', 'shikoku'),
  ehime: place('愛媛', 'Ehime', 'shikoku'),
  kochi: place('高知', 'Kochi', 'shikoku'),
  fukuoka: place('福岡', 'Fukuoka', 'kyushu'),
  saga: place('佐賀', 'Saga', 'kyushu'),
  nagasaki: place('長崎', 'Nagasaki', 'kyushu'),
  kumamoto: place('熊本', 'Kumamoto', 'kyushu'),
  oita: place('大分', 'Oita', 'kyushu'),
  miyazaki: place('宮崎', 'Miyazaki', 'kyushu'),
  kagoshima: place('鹿児島', 'Kagoshima', 'kyushu'),
  okinawa: place('沖縄', 'Okinawa', 'kyushu'),
  overseas: place('海外', 'Overseas', 'overseas'),
};

export type Prefecture = keyof typeof PLACES;
export const PREFECTURES = Object.keys(PLACES) as Prefecture[];

export const prefecturesIn = (region: Region): Prefecture[] =>
  PREFECTURES.filter((code) => PLACES[code].region === region);
