import HomeScreen from '../../screens/HomeScreen';
import type { Area } from '../area';

export const ordering: Area = { tabs: { Home: HomeScreen } };
