import type { Term } from './term';

export const ingredients = {
  rice: {
    nameJa: '酒米',
    nameEn: 'Sakamai',
    reading: 'さかまい',
    gloss: 'Sake rice',
    meaning: {
      en: 'Rice bred for brewing, with large grains, little protein and a starchy heart. Japan grows over a hundred varieties, and brews with table rice too.',
      ja: '酒造りのために育てられた米。大粒でたんぱく質が少なく、心白があります。全国に100種以上あり、食用米で醸すお酒もあります。',
    },
  },
  shinpaku: {
    nameJa: '心白',
    nameEn: 'Shinpaku',
    reading: 'しんぱく',
    gloss: 'White heart',
    meaning: {
      en: 'The opaque, loosely packed starch at the centre of a grain of sake rice. Koji grows into it easily.',
      ja: '酒米の中心にある白く不透明な部分。でんぷんにすき間が多く、麹菌が入り込みやすくなっています。',
    },
  },
  yamadaNishiki: {
    nameJa: '山田錦',
    nameEn: 'Yamada Nishiki',
    reading: 'やまだにしき',
    gloss: 'The king of sake rice',
    meaning: {
      en: 'Crossed in Hyogo in 1923, named in 1936, and now the most widely grown sake rice. It takes deep polishing and gives fragrant, full, graceful sake.',
      ja: '1923年に兵庫で交配され、1936年に命名された、生産量日本一の「酒米の王様」。よく磨いても割れにくく、香り高くふくよかなお酒になります。',
    },
  },
  gohyakumangoku: {
    nameJa: '五百万石',
    nameEn: 'Gohyakumangoku',
    reading: 'ごひゃくまんごく',
    gloss: 'Niigata’s rice',
    meaning: {
      en: 'The classic rice of Niigata and the Sea of Japan coast. It gives light, clean, dry sake.',
      ja: '新潟生まれで、北陸に広がる酒米。軽快でキレのよい、淡麗なお酒になります。',
    },
  },
  miyamaNishiki: {
    nameJa: '美山錦',
    nameEn: 'Miyama Nishiki',
    reading: 'みやまにしき',
    gloss: 'Mountain rice',
    meaning: {
      en: 'A hardy rice from Nagano, grown across the cold north. Its sake is firm, with a quiet aroma.',
      ja: '長野生まれで寒さに強く、東北でも多く育てられる酒米。香りは控えめで、芯のある味わいになります。',
    },
  },
  omachi: {
    nameJa: '雄町',
    nameEn: 'Omachi',
    reading: 'おまち',
    gloss: 'Heirloom rice',
    meaning: {
      en: 'An old variety from Okayama, and an ancestor of many sake rices. Broad, earthy and herbal, with devoted fans.',
      ja: '江戸時代末期から岡山に伝わる、多くの酒米の祖先。幅のある野性的な旨味に、熱心なファンがいます。',
    },
  },
  koji: {
    nameJa: '麹',
    nameEn: 'Koji',
    reading: 'こうじ',
    gloss: 'Cultured rice',
    meaning: {
      en: 'Steamed rice on which a friendly mould has been grown for two days. Its enzymes turn starch into sugar. Miso and soy sauce rely on koji too.',
      ja: '蒸した米に麹菌を2日ほどかけて育てたもの。酵素がでんぷんを糖に変えます。味噌や醤油にも欠かせません。',
    },
  },
  yeast: {
    nameJa: '酵母',
    nameEn: 'Kobo',
    reading: 'こうぼ',
    gloss: 'Yeast',
    meaning: {
      en: 'It turns sugar into alcohol and makes most of the aroma. Many breweries use numbered strains, such as No. 7 and No. 9.',
      ja: '糖をアルコールに変え、香りの多くを生み出す微生物。7号や9号などの「きょうかい酵母」が広く使われます。',
    },
  },
  water: {
    nameJa: '仕込み水',
    nameEn: 'Shikomimizu',
    reading: 'しこみみず',
    gloss: 'Brewing water',
    meaning: {
      en: 'About four-fifths of a sake. Minerals speed fermentation and make it firm; soft water makes it gentle. Iron spoils it.',
      ja: '日本酒の約8割を占める水。ミネラルが多いと力強く、少ないとやわらかな味になります。鉄分は大敵です。',
    },
  },
  miyamizu: {
    nameJa: '宮水',
    nameEn: 'Miyamizu',
    reading: 'みやみず',
    gloss: 'Nada’s famous water',
    meaning: {
      en: 'Well water from Nishinomiya in Hyogo, rich in minerals and almost free of iron. It made Nada’s firm, dry sake famous.',
      ja: '兵庫県西宮に湧く、ミネラルが豊富で鉄分の少ない水。灘の力強い辛口を支えてきました。',
    },
  },
  shirokoji: {
    nameJa: '白麹',
    nameEn: 'Shirokoji',
    reading: 'しろこうじ',
    gloss: 'White koji',
    meaning: {
      en: 'A koji borrowed from shochu. Unlike sake’s usual yellow koji it makes plenty of citric acid, which gives a bright, lemony tartness.',
      ja: 'おもに焼酎に使われる麹。日本酒で一般的な黄麹と違ってクエン酸を多くつくり、柑橘のような酸味を生みます。',
    },
  },
} satisfies Record<string, Term>;
