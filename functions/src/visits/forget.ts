import { CURRENT } from '../../../domain/collections';
import type { Services } from '../core/services';

export const forgetInVisits = ({ db }: Pick<Services, 'db'>, userId: string): Promise<void> =>
  db.atomically(async (tx) => {
    const passcode = await tx.get('passcode', CURRENT);
    if (passcode?.createdBy === userId) tx.set('passcode', CURRENT, { ...passcode, createdBy: null });
    tx.delete('visits', userId);
    tx.delete('checkInLocks', userId);
  });
