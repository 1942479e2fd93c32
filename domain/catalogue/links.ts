/** What a bottle's QR holds. It is a link, so that a phone's own camera opens the app too. */
export const bottleLink = (siteUrl: string, qrToken: string): string => `${siteUrl}/s/${qrToken}`;

export const photoLink = (siteUrl: string, photoId: string): string => `${siteUrl}/photos/${photoId}`;

export const isQrToken = (text: string): boolean => /^[\w-]{16}$/.test(text);

/** The token in a scanned code: this bar's link, or the bare token. Anyone else's link holds none. */
export function qrTokenIn(code: string, siteUrl: string): string | null {
  const text = code.trim();
  const prefix = bottleLink(siteUrl, '');
  const ours = text.slice(0, prefix.length).toLowerCase() === prefix.toLowerCase();
  const token = ours ? text.slice(prefix.length).replace(/\/?([?#].*)?$/, '') : text;
  return isQrToken(token) ? token : null;
}
