export const SEAT_CARD_PATH = 'sit';
export const CHECK_IN_PATH = 'check-in';

/** Many guests scan with LINE, whose own browser cannot make a passkey. This has it open the phone's instead. */
export const outsideLine = (link: string): string =>
  `${link}${link.includes('?') ? '&' : '?'}openExternalBrowser=1`;

/** It chooses a seat and proves nothing: checking in still takes the passcode. */
export const seatCardLink = (siteUrl: string, seat: string): string =>
  outsideLine(`${siteUrl}/${SEAT_CARD_PATH}?seat=${encodeURIComponent(seat)}`);

export const passcodeLink = (siteUrl: string, code: string): string =>
  outsideLine(`${siteUrl}/${CHECK_IN_PATH}?code=${code}`);

/** The address within the app, if a scanned code is this bar's seat card or passcode. */
export const arrivalPathIn = (code: string, siteUrl: string): string | null =>
  [SEAT_CARD_PATH, CHECK_IN_PATH].some((path) => code.startsWith(`${siteUrl}/${path}?`))
    ? code.slice(siteUrl.length)
    : null;
