import { CURRENT } from '../../../domain/collections';
import { atomic } from '../core/handler';

export const barHandlers = {
  saveSettings: atomic('saveSettings', (settings, { tx }) => {
    tx.set('settings', CURRENT, settings);
    return null;
  }),
};
