/** One line of text, without the stray spaces and control characters that pasting leaves. */
export const tidy = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();

/** For comparing: one width, one case, and no macrons or other accents. */
export const plain = (text: string): string =>
  tidy(text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')).toLowerCase();

/** Plain, and only its letters and digits. */
export const squeezed = (text: string): string => plain(text).replace(/[^\p{L}\p{N}]/gu, '');

export const isJapanese = (text: string): boolean => /[\u3040-\u9fff\uff66-\uff9f]/.test(text);

/** The ways in which people write that they have nothing to write. */
export const isBlank = (text: string): boolean =>
  /^([-‐–—―−ー?/]*|n\/?a|nan|null|unknown|undisclosed|tb[ad]|不明|非公[開表]|未[定公][開表]?|未計?測定?)$/.test(
    plain(text),
  );

/** An export puts an apostrophe before text that a spreadsheet would run as a formula. */
export const unescaped = (text: string): string => text.replace(/^'(?=[=+\-@＝＋－＠])/, '');
