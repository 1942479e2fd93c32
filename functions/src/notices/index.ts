import { refuse } from '../../../domain/refusal';
import { atomic } from '../core/handler';
import { announceNotice } from './announce';

export const noticeHandlers = {
  publishNotice: atomic('publishNotice', async (input, { tx, services, now }) => {
    if (await tx.get('notices', input.id)) return null;
    const notice = { ...input, publishedAt: now, withdrawn: false };
    tx.set('notices', notice.id, notice);
    announceNotice(tx, services, notice);
    return null;
  }),

  withdrawNotice: atomic('withdrawNotice', async ({ id }, { tx }) => {
    const notice = (await tx.get('notices', id)) ?? refuse('not_found');
    tx.set('notices', id, { ...notice, withdrawn: true });
    return null;
  }),
};
