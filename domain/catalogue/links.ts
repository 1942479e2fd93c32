/** What a bottle's QR holds. It is a link, so that a phone's own camera opens the app too. */
export const bottleLink = (siteUrl: string, qrToken: string): string => `${siteUrl}/s/${qrToken}`;

export const photoLink = (siteUrl: string, photoId: string): string => `${siteUrl}/photos/${photoId}`;
