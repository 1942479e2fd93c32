import { tokensOfGuest } from '../../../domain/notices/queries';
import type { Services } from '../core/services';

export const forgetInNotices = ({ db }: Services, userId: string): Promise<void> =>
  db.atomically(async (tx) => {
    for (const { id } of await tx.list(tokensOfGuest({ userId }))) tx.delete('deviceTokens', id);
  });
