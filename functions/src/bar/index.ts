import { CURRENT } from '../../../domain/collections';
import { atomic, procedure } from '../core/handler';
import { browseMenu, browseSake } from './browse';
import { readSettings } from './settings';

export const barHandlers = {
  browseMenu,
  browseSake,

  barCard: procedure('barCard', async (_, { db }) => {
    const { name, address, contact } = await readSettings(db);
    return { name, address, contact };
  }),

  saveSettings: atomic('saveSettings', (settings, { tx }) => {
    tx.set('settings', CURRENT, settings);
    return null;
  }),
};
