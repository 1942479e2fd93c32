import type { Lesson } from './lesson';

export const regions: Lesson = {
  id: 'regions',
  picture: 'mountains',
  title: { en: 'Regions', ja: '産地をめぐる' },
  summary: { en: 'Climate, water and the local supper.', ja: '気候と水と、土地の料理が味をつくる。' },
  passages: [
    {
      heading: { en: 'Sake tastes of the local table', ja: '地酒は、土地の食卓の味' },
      text: {
        en: 'Sake is brewed from snowy Hokkaido to subtropical Okinawa. For centuries it was drunk where it was made, so it grew to suit the local food: lighter where fish came fresh from the sea, richer where meals were salted, pickled or sweet.',
        ja: '日本酒は北海道から沖縄まで、全国で造られています。長いあいだ地元で飲まれてきたため、味は土地の料理に寄り添ってきました。新鮮な魚のある土地では軽快に、保存食や甘い味付けの土地では濃醇に、という具合です。',
      },
      figure: {
        kind: 'map',
        exhibits: [
          {
            prefectures: ['niigata'],
            name: { en: 'Niigata', ja: '新潟' },
            text: {
              en: 'Deep snow, soft water and more breweries than any other prefecture. The home of light, dry sake.',
              ja: '蔵元の数は日本一。雪国の軟水と低温発酵が、「淡麗辛口」を育てました。',
            },
          },
          {
            prefectures: ['aomori', 'iwate', 'miyagi', 'akita', 'yamagata', 'fukushima'],
            name: { en: 'Tohoku', ja: '東北' },
            text: {
              en: 'Long, cold winters suit slow brewing. The north-east is known for clear, fragrant ginjo, and wins many prizes for it.',
              ja: '長く寒い冬は吟醸造りにうってつけ。透明感のある香り高いお酒で、鑑評会の常連です。',
            },
          },
          {
            prefectures: ['hyogo'],
            name: { en: 'Hyogo', ja: '兵庫' },
            text: {
              en: 'The largest producer, and the home of Yamada Nishiki rice. Nada’s mineral-rich water gives firm, dry sake.',
              ja: '生産量は日本一で、山田錦のふるさと。宮水で仕込む灘のお酒は、力強い辛口です。',
            },
          },
          {
            prefectures: ['kyoto'],
            name: { en: 'Kyoto', ja: '京都' },
            text: {
              en: 'Fushimi’s milder water gives soft, graceful sake that suits the old capital’s delicate cooking.',
              ja: '伏見の穏やかな水が生む、やわらかく上品な味。京料理とともに磨かれてきました。',
            },
          },
          {
            prefectures: ['hiroshima'],
            name: { en: 'Hiroshima', ja: '広島' },
            text: {
              en: 'Brewers here mastered very soft water in the 1890s, which opened the way to ginjo. Round and gently sweet.',
              ja: '明治時代に軟水での醸造法を確立し、吟醸造りへの道を開きました。ふくよかでやさしい味です。',
            },
          },
          {
            prefectures: ['kochi'],
            name: { en: 'Kochi', ja: '高知' },
            text: {
              en: 'Bone-dry sake, made for seared bonito and long, sociable dinners.',
              ja: '鰹のたたきと宴会の国。料理が進む、キレのよい辛口です。',
            },
          },
          {
            prefectures: ['fukuoka', 'saga'],
            name: { en: 'North Kyushu', ja: '北部九州' },
            text: {
              en: 'The south is known for shochu, a spirit, but Fukuoka and Saga brew rich, fruity sake to match their sweet soy sauce.',
              ja: '焼酎の印象が強い九州でも、福岡と佐賀は酒どころ。甘い醤油に合う、芳醇な味が中心です。',
            },
          },
        ],
      },
    },
    {
      heading: { en: 'A hint, not a rule', ja: '産地はヒント、決め手は蔵' },
      text: {
        en: 'Unlike grapes, rice travels well, and today’s brewers borrow yeasts and ideas from everywhere. You will meet sweet Niigata sake and dry Saga sake. When you love a glass, remember the brewery first and the region second.',
        ja: '米は遠くへ運べますし、いまは酵母も技術も全国を行き来しています。甘い新潟酒も、辛い佐賀酒もあります。好きな一杯に出会ったら、まず蔵元の名前を、次に産地を覚えておきましょう。',
      },
    },
  ],
  quizzes: [
    {
      question: { en: 'Which prefecture is famous for light, dry sake?', ja: '「淡麗辛口」で知られる県は？' },
      choices: [
        { en: 'Niigata', ja: '新潟' },
        { en: 'Saga', ja: '佐賀' },
        { en: 'Hiroshima', ja: '広島' },
      ],
      answer: 0,
      because: {
        en: 'Snow country made “tanrei karakuchi”, light and dry, a national fashion.',
        ja: '新潟の淡麗辛口は、全国的な地酒ブームを起こしました。',
      },
    },
  ],
  examples: [
    {
      why: { en: 'From Niigata’s snow country', ja: '雪国、新潟から' },
      fits: (_, brewery) => brewery?.prefecture === 'niigata',
    },
    {
      why: { en: 'From the cold north-east', ja: '寒さの厳しい東北から' },
      fits: (_, brewery) => brewery?.region === 'tohoku',
    },
    {
      why: { en: 'From Kansai, the old heartland', ja: '酒造りの本場、近畿から' },
      fits: (_, brewery) => brewery?.region === 'kinki',
    },
    {
      why: { en: 'From the warm south', ja: '温暖な四国・九州から' },
      fits: (_, brewery) => brewery?.region === 'shikoku' || brewery?.region === 'kyushu',
    },
  ],
  terms: ['jizake', 'tanrei', 'miyamizu', 'toji'],
};
