import BottleLinkScreen from '../../screens/BottleLinkScreen';
import SakeDetailScreen from '../../screens/SakeDetailScreen';
import ScanScreen from '../../screens/ScanScreen';
import SearchScreen from '../../screens/SearchScreen';
import WantToTryScreen from '../../screens/WantToTryScreen';
import type { Area } from '../area';

export const discover: Area = {
  tabs: { Search: SearchScreen },
  guest: {
    Scan: ScanScreen,
    BottleLink: BottleLinkScreen,
    SakeDetail: SakeDetailScreen,
    WantToTry: WantToTryScreen,
  },
};
