import type { Leaning } from './flavourMap';

const PARTS = {
  light: { written: '軽めで', spoken: 'karume de ' },
  medium: { written: 'まろやかで', spoken: 'maroyaka de ' },
  rich: { written: 'コクがあって', spoken: 'koku ga atte ' },
  sweet: { written: '甘口の', spoken: 'amakuchi no ' },
  balanced: { written: 'バランスのいい', spoken: 'baransu no ii ' },
  dry: { written: '辛口の', spoken: 'karakuchi no ' },
};

/** "I like light, dry sake" and its kin, in Japanese to show and in romaji to say. */
export const phraseFor = ({ body, sweetness }: Leaning) => ({
  written: `${PARTS[body].written}${PARTS[sweetness].written}お酒が好きです`,
  spoken: `${PARTS[body].spoken}${PARTS[sweetness].spoken}osake ga suki desu`,
});
