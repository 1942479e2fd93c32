import type { CataloguePack } from '../catalogue/records';
import type { ScorePack } from '../journal/records';
import type { Menu } from '../menu/records';
import { returns, type OperationTable } from '../operation';
import { shape, text } from '../schema';
import { settingsForm } from './forms';
import type { BarSettings } from './records';

export type BarRefusal = 'unknown_seat' | 'seat_required';

interface PublicMenu {
  settings: BarSettings;
  menu: Menu;
  scores: ScorePack;
  /** The menu's sakes and their breweries; null if the reader holds the pack with this `tag` already. */
  pack: CataloguePack | null;
  tag: string;
}

export const barOperations = {
  browseMenu: { access: 'anyone', input: shape({ heldTag: text(0, 64) }), result: returns<PublicMenu>() },
  /** By id or QR token. The pack is empty if there is no such sake. */
  browseSake: {
    access: 'anyone',
    input: shape({ key: text(1, 2000) }),
    result: returns<{ pack: CataloguePack; scores: ScorePack }>(),
  },
  saveSettings: { access: 'admin', input: settingsForm, result: returns() },
} satisfies OperationTable;
