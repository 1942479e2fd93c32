import { createHash } from 'node:crypto';
import type { RequestHandler } from 'express';
import { refuse } from '../../../domain/refusal';
import { id } from '../../../domain/schema';
import type { Reader, Transaction } from '../database';

/** What the phone's picker makes. SVG is no photo, and could carry a script. */
const SIGNATURES = { 'image/jpeg': 'ffd8ff', 'image/png': '89504e470d0a1a0a' };

/** The id follows from the picture, so what an address serves never changes and may be cached for good. */
export function storePhoto(tx: Transaction, sakeId: string, base64: string): string {
  const bytes = Buffer.from(base64, 'base64');
  const start = bytes.toString('hex', 0, 8);
  const [mimeType] =
    Object.entries(SIGNATURES).find(([, signature]) => start.startsWith(signature)) ??
    refuse('photo_not_image');
  const photoId = createHash('sha256').update(sakeId).update(bytes).digest('hex').slice(0, 32);
  tx.set('photos', photoId, { mimeType, base64: bytes.toString('base64') });
  return photoId;
}

export const servePhoto =
  (db: Reader): RequestHandler<{ photoId: string }> =>
  async ({ params: { photoId } }, response) => {
    const photo = id().isValidSync(photoId) ? await db.get('photos', photoId) : undefined;
    if (!photo) return void response.sendStatus(404);
    response
      .type(photo.mimeType)
      .set({ 'Cache-Control': 'public, max-age=31536000, immutable', 'X-Content-Type-Options': 'nosniff' })
      .send(Buffer.from(photo.base64, 'base64'));
  };
