import { hasTag } from '../../taste/character';
import type { Lesson } from './lesson';

export const history: Lesson = {
  id: 'history',
  picture: 'saucer',
  title: { en: 'Two thousand years of sake', ja: '日本酒の2000年' },
  summary: {
    en: 'From shrine to temple to city, and you can still drink each age.',
    ja: '神事から寺へ、町へ。どの時代の味も、いまに残る。',
  },
  passages: [
    {
      heading: { en: 'It came with the paddy field', ja: 'はじまりは稲作とともに' },
      text: {
        en: 'Nobody knows who brewed first. It probably began over two thousand years ago, when wet rice farming spread through Japan. Early sake was thick and cloudy, and was offered to the gods before anyone drank it.',
        ja: '最初の一杯を誰が醸したのかは、わかっていません。2000年以上前、稲作が広まったころに始まったと考えられています。当時のお酒は白くにごっていて、まず神さまに供えてから皆でいただくものでした。',
      },
    },
    {
      heading: { en: 'Five sets of hands', ja: '造り手でたどる5つの時代' },
      text: {
        en: 'Each age had its own brewers, and each left something in today’s bottle.',
        ja: '時代ごとに造り手が変わり、それぞれの工夫がいまの一本に受け継がれています。',
      },
      figure: {
        kind: 'steps',
        exhibits: [
          {
            picture: 'koji',
            name: { en: 'Court', ja: '朝廷' },
            text: {
              en: 'By the 700s the palace in Nara had its own brewing office. A record of that time tells of sake made from rice that had grown mould: koji.',
              ja: '奈良時代の宮中には、酒造りの役所「造酒司（みきのつかさ）」がありました。『播磨国風土記』には、カビの生えた飯で酒を醸した話が残ります。',
            },
          },
          {
            picture: 'vat',
            name: { en: 'Temples', ja: '寺院' },
            text: {
              en: 'In the 1400s and 1500s monks near Nara polished all their rice, built the mash in stages and heated sake to keep it, three centuries before Pasteur.',
              ja: '室町時代、奈良の僧たちが白米での仕込み、段仕込み、火入れを磨き上げました。パスツールの低温殺菌より300年ほど前のことです。',
            },
          },
          {
            picture: 'masu',
            name: { en: 'Merchants', ja: '商人' },
            text: {
              en: 'From the 1600s, farmers left home each winter to brew in crews. Itami, and later Nada, shipped their sake to Edo in cedar casks.',
              ja: '江戸時代には、冬に農村から杜氏と蔵人が集まる「寒造り」が定着。伊丹や灘の酒は杉樽に詰められ、船で江戸へ運ばれました。',
            },
          },
          {
            picture: 'yeast',
            name: { en: 'Scientists', ja: '科学者' },
            text: {
              en: 'A national brewing laboratory opened in 1904. Within a few years it had devised yamahai and the quick starter that most sake uses today.',
              ja: '1904年に国の醸造試験所ができ、数年のうちに山廃酛と、いま主流の速醸酛が生まれました。',
            },
          },
          {
            picture: 'wineGlass',
            name: { en: 'Small breweries', ja: '地酒の蔵' },
            text: {
              en: 'Wartime rice shortages led to sake stretched with alcohol and, later, sugar. Sales peaked in the 1970s; since then small breweries have won drinkers back with junmai and ginjo.',
              ja: '戦中・戦後の米不足で、アルコールや糖類で量を増やした酒が広まりました。消費は1970年代が頂点。その後、各地の蔵が純米酒や吟醸酒で新しい飲み手をつかみます。',
            },
          },
        ],
      },
    },
  ],
  quizzes: [
    {
      question: {
        en: 'Who worked out the method behind today’s clear sake?',
        ja: 'いまの清酒の造り方の土台を築いたのは？',
      },
      choices: [
        { en: 'Samurai', ja: '武士' },
        { en: 'Dutch traders', ja: 'オランダの商人' },
        { en: 'Buddhist monks', ja: '寺の僧' },
      ],
      answer: 2,
      because: {
        en: 'Temples had rice, clean water and people who kept records.',
        ja: '寺には米と清らかな水があり、記録を残す人もいました。',
      },
    },
  ],
  examples: [
    {
      why: { en: 'Nigori: a hint of the oldest sake', ja: 'にごり：いちばん古い姿の名残' },
      fits: (sake) => hasTag(sake, 'nigori'),
    },
    {
      why: { en: 'Kimoto or cask sake: a taste of Edo', ja: '生酛・樽酒：江戸の味' },
      fits: (sake) => hasTag(sake, 'kimoto', 'taru'),
    },
    {
      why: { en: 'Daiginjo: the newest chapter', ja: '大吟醸：いちばん新しい章' },
      fits: ({ style }) => style === 'daiginjo',
    },
  ],
  terms: ['doburoku', 'bodaimoto', 'hiire', 'toji', 'jizake'],
};
