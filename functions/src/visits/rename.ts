import type { Services } from '../core/services';
import { changeVisit } from './changeVisit';

export async function renameInVisits(
  { db }: Pick<Services, 'db'>,
  userId: string,
  guestName: string,
): Promise<void> {
  await db.atomically((tx) => changeVisit(tx, userId, (visit) => ({ ...visit, guestName })));
}
