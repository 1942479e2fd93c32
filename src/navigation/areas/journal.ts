import BadgesScreen from '../../screens/BadgesScreen';
import HistoryScreen from '../../screens/HistoryScreen';
import MySakeScreen from '../../screens/MySakeScreen';
import RateScreen from '../../screens/RateScreen';
import BadgeEditorScreen from '../../screens/staff/BadgeEditorScreen';
import type { Area } from '../area';

export const journal: Area = {
  tabs: { MySake: MySakeScreen },
  guest: { Rate: RateScreen, History: HistoryScreen, Badges: BadgesScreen },
  admin: { BadgeEditor: BadgeEditorScreen },
};
