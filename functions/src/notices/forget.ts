import { placesOfGuest, tokensOfGuest } from '../../../domain/notices/queries';
import type { Services } from '../core/services';
import { eraseAll } from '../database/erase';
import { freePlace } from './events';

export async function forgetInNotices({ db }: Services, userId: string): Promise<void> {
  await Promise.all([
    eraseAll(db, tokensOfGuest({ userId })),
    eraseAll(db, placesOfGuest({ userId }), freePlace),
  ]);
}
