const word = (kind: 'aroma' | 'taste', nameJa: string, nameEn: string, hintJa: string, hintEn: string) => ({
  kind,
  nameJa,
  nameEn,
  hintJa,
  hintEn,
});

/** Each hint tells a beginner what to look for in the glass. */
export const TASTING_TERMS = {
  melon: word(
    'aroma',
    'メロン',
    'Melon',
    '熟したメロンのような甘い香り。吟醸酒によくあります。',
    'Sweet, ripe fruit, common in ginjo. It comes from the yeast.',
  ),
  apple: word(
    'aroma',
    'りんご',
    'Apple',
    '青りんごや洋梨のような、さわやかな香り。',
    'Bright and green, like a freshly cut apple or pear.',
  ),
  banana: word(
    'aroma',
    'バナナ',
    'Banana',
    'おだやかで、まるみのある甘い香り。',
    'A soft, round sweetness, quieter than melon.',
  ),
  citrus: word(
    'aroma',
    '柑橘',
    'Citrus',
    'ゆずやグレープフルーツのような、すがすがしい香り。',
    'A zesty lift, like yuzu or grapefruit peel.',
  ),
  flowers: word(
    'aroma',
    '花',
    'Flowers',
    '白い花のような、ふわりと軽い香り。',
    'A light perfume, like white blossom.',
  ),
  rice: word(
    'aroma',
    'お米',
    'Rice',
    '炊きたてのご飯やお餅の香り。純米酒によくあります。',
    'Freshly steamed rice or mochi, common in junmai.',
  ),
  yoghurt: word(
    'aroma',
    'ヨーグルト',
    'Yoghurt',
    '乳酸のやさしい香り。生酛や山廃によくあります。',
    'Creamy and a little tangy, common in kimoto and yamahai.',
  ),
  mushroom: word(
    'aroma',
    'きのこ',
    'Mushroom',
    '干し椎茸や土を思わせる、落ち着いた香り。',
    'Earthy, like dried shiitake. Warming brings it out.',
  ),
  caramel: word(
    'aroma',
    'カラメル',
    'Caramel',
    'はちみつやナッツのような、熟成が生む香り。',
    'Honey, toffee or nuts, which come with age.',
  ),
  cedar: word(
    'aroma',
    '杉',
    'Cedar',
    '新しい枡のような木の香り。樽酒の持ち味です。',
    'Fresh-cut wood, usually from time in a barrel.',
  ),
  crisp: word(
    'taste',
    'キレがある',
    'Crisp',
    '飲んだあと、味がすっと消えていきます。',
    'The taste vanishes cleanly once you swallow.',
  ),
  fresh: word(
    'taste',
    'フレッシュ',
    'Fresh',
    'みずみずしく、舌に軽い刺激を感じることも。',
    'Young and lively, sometimes with a faint fizz.',
  ),
  smooth: word(
    'taste',
    'まろやか',
    'Smooth',
    '角がなく、やわらかな口当たり。',
    'Soft in the mouth, with no sharp edges.',
  ),
  savoury: word(
    'taste',
    '旨味',
    'Savoury',
    'だしのように、じんわり広がる味わい。',
    'Umami: the depth of a good broth.',
  ),
  tart: word(
    'taste',
    '酸味',
    'Tart',
    '白ワインのような、きゅっとした酸っぱさ。',
    'Mouth-watering, like a white wine.',
  ),
  lingering: word(
    'taste',
    '余韻が長い',
    'Lingering',
    '飲んだあとも、香りと味が長く続きます。',
    'The flavour stays long after you swallow.',
  ),
};
export type TastingWord = keyof typeof TASTING_TERMS;
export const TASTING_WORDS = Object.keys(TASTING_TERMS) as TastingWord[];

export const MAX_TASTING_WORDS = 5;

export const mostChosenWords = (counts: Partial<Record<TastingWord, number>>) =>
  TASTING_WORDS.map((id) => ({ id, count: counts[id] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_TASTING_WORDS);
