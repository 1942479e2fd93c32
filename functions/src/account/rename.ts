import { nameKeysOf } from '../../../domain/account/nameKeys';
import { isMember } from '../../../domain/account/records';
import { refuse } from '../../../domain/refusal';
import { renameInCommunity } from '../community/rename';
import { checkDisplayName } from '../community/wordFilter';
import { procedure } from '../core/handler';
import { renameInOrders } from '../orders/rename';
import { renameInVisits } from '../visits/rename';

export const renameProfile = procedure('renameProfile', async ({ displayName }, context) => {
  const { userId } = context.caller;
  await checkDisplayName(context.db, displayName);
  await context.db.atomically(async (tx) => {
    const user = await tx.get('users', userId);
    if (!isMember(user)) refuse('no_profile');
    tx.set('users', userId, { ...user, displayName, nameKeys: nameKeysOf(displayName) });
  });
  await Promise.all(
    [renameInCommunity, renameInOrders, renameInVisits].map((rename) => rename(context, userId, displayName)),
  );
  return null;
});
