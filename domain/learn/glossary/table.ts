import type { Term } from './term';

export const table = {
  tokkuri: {
    nameJa: '徳利',
    nameEn: 'Tokkuri',
    reading: 'とっくり',
    gloss: 'Flask',
    meaning: {
      en: 'The narrow-necked flask in which sake is warmed and served. It usually holds 180 or 360 ml.',
      ja: '首の細い酒器。お燗にも使い、一合か二合入りが一般的です。',
    },
  },
  ochoko: {
    nameJa: 'お猪口',
    nameEn: 'Ochoko',
    reading: 'おちょこ',
    gloss: 'Small cup',
    meaning: {
      en: 'A cup of two or three sips. A taster’s has two blue rings inside, to show colour and clarity.',
      ja: '二、三口で飲みきれる小さな器。きき酒用には、色と冴えを見る青い「蛇の目」が描かれています。',
    },
  },
  guinomi: {
    nameJa: 'ぐい呑み',
    nameEn: 'Guinomi',
    reading: 'ぐいのみ',
    gloss: 'Larger cup',
    meaning: {
      en: 'A size up from the ochoko, often in rough pottery, and much collected.',
      ja: 'お猪口よりひと回り大きな器。焼き物の表情を楽しむ愛好家も多くいます。',
    },
  },
  sakazuki: {
    nameJa: '盃',
    nameEn: 'Sakazuki',
    reading: 'さかずき',
    gloss: 'Saucer cup',
    meaning: {
      en: 'A wide, shallow cup, often in red lacquer, used at weddings and New Year.',
      ja: '浅く口の広い器。朱塗りのものは、婚礼や正月のお屠蘇に使われます。',
    },
  },
  masu: {
    nameJa: '枡',
    nameEn: 'Masu',
    reading: 'ます',
    gloss: 'Wooden box',
    meaning: {
      en: 'A box of cypress or cedar that once measured rice. It lends sake a scent of fresh wood.',
      ja: 'もとは米などを量った、檜や杉の四角い器。お酒に木の香りを添えます。',
    },
  },
  mokkiri: {
    nameJa: 'もっきり',
    nameEn: 'Mokkiri',
    reading: 'もっきり',
    gloss: 'The overflowing pour',
    meaning: {
      en: 'A glass stood in a masu and filled until it spills over, as a sign of the house’s generosity.',
      ja: '枡に立てたグラスへ、あふれるまで注ぐ出し方。「盛り切り」が語源で、店の心意気を表します。',
    },
  },
  go: {
    nameJa: '一合',
    nameEn: 'Ichi-go',
    reading: 'いちごう',
    gloss: 'One measure, 180 ml',
    meaning: {
      en: 'The traditional serving. Ten make one sho, the big 1.8-litre bottle, and the usual 720 ml bottle holds four.',
      ja: '180mlのこと。四合瓶は720ml、十合で一升（1.8L）です。',
    },
  },
  yawaragi: {
    nameJa: '和らぎ水',
    nameEn: 'Yawaragimizu',
    reading: 'やわらぎみず',
    gloss: 'Water on the side',
    meaning: {
      en: 'Water drunk between sips. It slows you down and clears the palate. Drink at least as much of it as sake.',
      ja: 'お酒の合間に飲む水。酔いをゆるやかにし、口の中もさっぱりします。お酒と同じ量以上が目安です。',
    },
  },
  oshaku: {
    nameJa: 'お酌',
    nameEn: 'Oshaku',
    reading: 'おしゃく',
    gloss: 'Pouring for others',
    meaning: {
      en: 'Filling a companion’s cup, who then fills yours. A kindness, never a duty.',
      ja: '相手の器にお酒を注ぐこと。心配りであって、義務ではありません。',
    },
  },
  kanpai: {
    nameJa: '乾杯',
    nameEn: 'Kanpai',
    reading: 'かんぱい',
    gloss: 'Cheers',
    meaning: {
      en: 'It is written “dry cup”, but a sip will do.',
      ja: '「杯を乾す」と書きますが、ひと口で十分です。',
    },
  },
  sakana: {
    nameJa: '肴',
    nameEn: 'Sakana',
    reading: 'さかな',
    gloss: 'Food for sake',
    meaning: {
      en: 'Any small dish eaten with a drink. Also called tsumami or ate.',
      ja: 'お酒に添える料理のこと。「つまみ」「あて」とも呼びます。',
    },
  },
  otoshi: {
    nameJa: 'お通し',
    nameEn: 'Otoshi',
    reading: 'おとおし',
    gloss: 'Cover dish',
    meaning: {
      en: 'A small dish that arrives unasked with your first drink, and is on the bill. It is Japan’s cover charge, in a country with no tipping.',
      ja: '最初の一杯とともに出される小鉢。席料を兼ねていて、お会計に含まれます。関西では「突き出し」とも。',
    },
  },
  nomikurabe: {
    nameJa: '飲み比べ',
    nameEn: 'Nomikurabe',
    reading: 'のみくらべ',
    gloss: 'Tasting flight',
    meaning: {
      en: 'Small glasses of several sakes, side by side. Go from the lightest to the richest, with a sip of water in between.',
      ja: '数種類のお酒を少しずつ並べて味わうこと。軽いものから濃いものへ、合間に水をはさむと違いがよくわかります。',
    },
  },
} satisfies Record<string, Term>;
