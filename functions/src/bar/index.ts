import { CURRENT } from '../../../domain/collections';
import { atomic } from '../core/handler';
import { browseMenu, browseSake } from './browse';

export const barHandlers = {
  browseMenu,
  browseSake,

  saveSettings: atomic('saveSettings', (settings, { tx }) => {
    tx.set('settings', CURRENT, settings);
    return null;
  }),
};
