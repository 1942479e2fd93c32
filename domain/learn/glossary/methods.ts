import { METHOD_TERMS } from '../../catalogue/vocabulary';
import type { Term } from './term';

export const methods = {
  nama: {
    ...METHOD_TERMS.nama,
    reading: 'なまざけ',
    gloss: 'Unpasteurised',
    meaning: {
      en: 'Never heated, where most sake is heated twice. Vivid and juicy, and it must be kept cold.',
      ja: '火入れを一度もしていないお酒。みずみずしく若々しい味わいで、冷蔵保存が欠かせません。',
    },
  },
  namachozo: {
    ...METHOD_TERMS.namachozo,
    reading: 'なまちょぞう',
    gloss: 'Stored unpasteurised',
    meaning: {
      en: 'Stored raw and heated just once, on its way out of the brewery. It keeps some of nama’s freshness.',
      ja: '生のまま貯蔵し、出荷の前に一度だけ火入れしたお酒。生酒の爽やかさがほどよく残ります。',
    },
  },
  namazume: {
    ...METHOD_TERMS.namazume,
    reading: 'なまづめ',
    gloss: 'Bottled without reheating',
    meaning: {
      en: 'Heated once before storage, and not again at bottling. Settled, yet still lively.',
      ja: '貯蔵の前に一度だけ火入れし、瓶詰めのときには加熱しないお酒。落ち着いたなかに張りがあります。',
    },
  },
  genshu: {
    ...METHOD_TERMS.genshu,
    reading: 'げんしゅ',
    gloss: 'Undiluted',
    meaning: {
      en: 'No water is added after pressing, so it is often 17 to 20% alcohol. Bold, and good over ice.',
      ja: '搾ったあとに水を加えていないお酒。17〜20度のものが多く濃厚で、ロックでも楽しめます。',
    },
  },
  muroka: {
    ...METHOD_TERMS.muroka,
    reading: 'むろか',
    gloss: 'Not charcoal-filtered',
    meaning: {
      en: 'It skips the filtering that strips colour and rough edges. Clear rather than cloudy, faintly golden and full of flavour.',
      ja: '色や雑味を除く濾過をしていないお酒。ほんのり黄金色で、搾ったままの厚みがあります。',
    },
  },
  nigori: {
    ...METHOD_TERMS.nigori,
    reading: 'にごり',
    gloss: 'Cloudy',
    meaning: {
      en: 'Pressed through a coarse mesh, which leaves fine rice in the sake. Creamy, often sweet, and a friend to spicy food.',
      ja: '目の粗い布などでこし、もろみの白さを残したお酒。クリーミーで、辛い料理ともよく合います。',
    },
  },
  kimoto: {
    ...METHOD_TERMS.kimoto,
    reading: 'きもと',
    gloss: 'Old-style starter',
    meaning: {
      en: 'The starter is mashed with poles and left for wild bacteria to sour, which takes about a month. Deep and tangy, and superb warm.',
      ja: '米をすりつぶし、天然の乳酸菌の力で約1か月かけて酒母を育てる伝統製法。奥行きのある酸と旨味がお燗で開きます。',
    },
  },
  yamahai: {
    ...METHOD_TERMS.yamahai,
    reading: 'やまはい',
    gloss: 'Kimoto without the mashing',
    meaning: {
      en: 'A wild-soured starter like kimoto, without the pole work, which was shown to be unnecessary in 1909. Often earthy and bold.',
      ja: '生酛から、米をすりつぶす「山卸」の作業を廃止した製法。1909年に生まれ、骨太で酸のきいた味になります。',
    },
  },
  sparkling: {
    ...METHOD_TERMS.sparkling,
    reading: 'はっぽう',
    gloss: 'Sake with bubbles',
    meaning: {
      en: 'Called happo. The bubbles come from fermenting in the bottle or are added. Many are sweet and low in alcohol; some are as dry as champagne.',
      ja: '瓶内発酵や炭酸ガスの注入で泡を持たせたお酒。甘口で低アルコールのものから、きりっとした辛口まであります。',
    },
  },
  koshu: {
    ...METHOD_TERMS.koshu,
    reading: 'こしゅ',
    gloss: 'Aged',
    meaning: {
      en: 'Kept for years, commonly three or more, until it turns amber and tastes of honey, nuts and dried fruit.',
      ja: 'おおむね3年以上寝かせたお酒。琥珀色に色づき、蜂蜜やナッツ、ドライフルーツのような風味が生まれます。',
    },
  },
  taru: {
    ...METHOD_TERMS.taru,
    reading: 'たるざけ',
    gloss: 'Cedar cask',
    meaning: {
      en: 'Rested briefly in a cedar cask, which gives it a fresh, woody scent. The sake of weddings and New Year.',
      ja: '杉の樽に短い間入れて、清々しい木の香りを移したお酒。鏡開きでもおなじみです。',
    },
  },
  kijoshu: {
    ...METHOD_TERMS.kijoshu,
    reading: 'きじょうしゅ',
    gloss: 'Brewed with sake',
    meaning: {
      en: 'Finished sake replaces some of the brewing water. The result is lush and sweet, like a dessert wine.',
      ja: '仕込み水の一部を日本酒に替えて醸したお酒。とろりと甘く、食後の一杯に向きます。',
    },
  },
  shiboritate: {
    ...METHOD_TERMS.shiboritate,
    reading: 'しぼりたて',
    gloss: 'Freshly pressed',
    meaning: {
      en: 'Winter’s new sake, shipped straight from the press with no rest. Bright, brash and sometimes faintly fizzy.',
      ja: '搾ってすぐ、熟成させずに出荷する冬の新酒。はつらつとして、かすかにガスを感じることもあります。',
    },
  },
  natsuzake: {
    nameJa: '夏酒',
    nameEn: 'Natsuzake',
    reading: 'なつざけ',
    gloss: 'Summer sake',
    meaning: {
      en: 'A summer release with no fixed rules: usually light, tart or low in alcohol, and meant to be drunk very cold.',
      ja: '夏向けに出るお酒の総称。決まった定義はなく、軽快なもの、酸のきいたもの、低アルコールのものが中心です。',
    },
  },
  hiyaoroshi: {
    ...METHOD_TERMS.hiyaoroshi,
    reading: 'ひやおろし',
    gloss: 'Autumn release',
    meaning: {
      en: 'Heated once in spring, rested through the summer and bottled in autumn with no second heating. Round and mellow.',
      ja: '春に一度火入れして夏を越させ、秋に二度目の火入れをせず出荷するお酒。角が取れてまろやかです。',
    },
  },
  arabashiri: {
    nameJa: 'あらばしり',
    nameEn: 'Arabashiri',
    reading: 'あらばしり',
    gloss: 'First run',
    meaning: {
      en: 'The first sake to flow from the press, before any pressure is applied. Slightly hazy, and full of energy.',
      ja: '搾りの最初に、圧力をかけずに流れ出る部分。うっすらにごり、荒々しく新鮮です。',
    },
  },
  nakadori: {
    nameJa: '中取り',
    nameEn: 'Nakadori',
    reading: 'なかどり',
    gloss: 'Middle run',
    meaning: {
      en: 'The clear middle part of a pressing, prized as the best balanced.',
      ja: '搾りの中ほどで取れる澄んだ部分。香りと味のバランスが最もよいとされます。',
    },
  },
  seme: {
    nameJa: '責め',
    nameEn: 'Seme',
    reading: 'せめ',
    gloss: 'Last run',
    meaning: {
      en: 'The end of a pressing, squeezed out under the most pressure. It is firmer and more bitter than the middle, and is usually blended back in.',
      ja: '搾りの最後に、強く圧力をかけて取る部分。中取りより力強く苦味もあり、ふつうは他の部分と合わせます。',
    },
  },
  fukurotsuri: {
    nameJa: '袋吊り',
    nameEn: 'Fukurotsuri',
    reading: 'ふくろつり',
    gloss: 'Drip pressing',
    meaning: {
      en: 'The mash is hung in cloth bags, and only what drips out by itself is kept. Slow and costly, and used for competition sake. Also called shizuku.',
      ja: '醪を入れた酒袋を吊るし、自然に滴る分だけを集める搾り方。手間がかかり、鑑評会の出品酒などに使われます。「雫取り」とも。',
    },
  },
  origarami: {
    nameJa: 'おりがらみ',
    nameEn: 'Origarami',
    reading: 'おりがらみ',
    gloss: 'With fine lees',
    meaning: {
      en: 'Bottled with the fine sediment that is usually left to settle out. Only faintly hazy, and a little rounder for it.',
      ja: '搾ったあと、ふつうは沈めて除く細かな「おり」を残したお酒。にごり酒より淡く、ほのかな旨味が加わります。',
    },
  },
  bodaimoto: {
    nameJa: '菩提酛',
    nameEn: 'Bodaimoto',
    reading: 'ぼだいもと',
    gloss: 'Temple starter',
    meaning: {
      en: 'A starter from the temple of Shoryakuji in Nara, in the 1400s. Raw rice is steeped until the water sours, and that water guards the yeast. Sweet and sharp.',
      ja: '室町時代に奈良の正暦寺で生まれた酒母の造り方。生米を浸して乳酸発酵させた「そやし水」で仕込み、甘酸っぱく濃い味になります。',
    },
  },
  doburoku: {
    nameJa: 'どぶろく',
    nameEn: 'Doburoku',
    reading: 'どぶろく',
    gloss: 'Unstrained brew',
    meaning: {
      en: 'Rice, koji and water, fermented and never strained, so as thick as porridge. Nigori has passed through a mesh and counts as sake in law; this does not.',
      ja: '米、米麹、水を発酵させ、こさずに仕上げたお酒。粗くてもこしてあるにごり酒と違い、酒税法では清酒に含まれません。',
    },
  },
} satisfies Record<string, Term>;
