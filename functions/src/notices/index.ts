import type { Notice } from '../../../domain/notices/records';
import { refuse } from '../../../domain/refusal';
import { atomic } from '../core/handler';
import { announceNotice } from './announce';
import { registerDevice, withdrawDevice } from './devices';

export const noticeHandlers = {
  publishNotice: atomic('publishNotice', async (input, { tx, services, now }) => {
    // After a lost reply, staff may correct the wording before they try again.
    const earlier = await tx.get('notices', input.id);
    if (earlier?.withdrawn) return null;
    const notice: Notice = { publishedAt: now, withdrawn: false, ...earlier, ...input };
    tx.set('notices', notice.id, notice);
    announceNotice(tx, services, notice);
    return null;
  }),

  withdrawNotice: atomic('withdrawNotice', async ({ id }, { tx }) => {
    if (!(await tx.get('notices', id))) refuse('not_found');
    tx.set('notices', id, { id, withdrawn: true });
    return null;
  }),

  registerDevice,
  withdrawDevice,
};
