import { refuse } from '../../../domain/refusal';
import { atomic } from '../core/handler';
import { announceNotice } from './announce';

export const noticeHandlers = {
  publishNotice: atomic('publishNotice', async (input, { tx, services, now }) => {
    // After a lost reply, staff may correct the wording before they try again.
    const earlier = await tx.get('notices', input.id);
    const notice = { publishedAt: now, withdrawn: false, ...earlier, ...input };
    tx.set('notices', notice.id, notice);
    if (!earlier) announceNotice(tx, services, notice);
    return null;
  }),

  withdrawNotice: atomic('withdrawNotice', async ({ id }, { tx }) => {
    const notice = (await tx.get('notices', id)) ?? refuse('not_found');
    tx.set('notices', id, { ...notice, withdrawn: true });
    return null;
  }),
};
