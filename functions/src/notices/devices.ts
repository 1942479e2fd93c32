import { tokensOfGuest } from '../../../domain/notices/queries';
import { refuse } from '../../../domain/refusal';
import { DAY } from '../../../domain/time';
import { atomic } from '../core/handler';

export const MAX_DEVICES = 10;

/** A phone registers at every launch, so one that has been silent this long may be lost or wiped. */
const SILENCE = 30 * DAY;

const tokenIdOf = (userId: string, deviceId: string): string => `${userId}_${deviceId}`;

export const registerDevice = atomic(
  'registerDevice',
  async ({ deviceId, ...address }, { tx, caller: { userId }, now }) => {
    const id = tokenIdOf(userId, deviceId);
    const others = (await tx.list(tokensOfGuest({ userId }))).filter((token) => token.id !== id);
    if (others.length >= MAX_DEVICES) {
      const silent = others.filter(({ updatedAt }) => now - updatedAt >= SILENCE);
      if (others.length - silent.length >= MAX_DEVICES) refuse('too_many_devices', { limit: MAX_DEVICES });
      for (const token of silent) tx.delete('deviceTokens', token.id);
    }
    tx.set('deviceTokens', id, { id, userId, ...address, updatedAt: now });
    return null;
  },
);

export const withdrawDevice = atomic('withdrawDevice', async ({ userId, deviceId }, { tx }) => {
  const id = tokenIdOf(userId, deviceId);
  if (await tx.get('deviceTokens', id)) tx.delete('deviceTokens', id);
  return null;
});
