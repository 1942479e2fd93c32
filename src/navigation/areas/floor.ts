import BarSettingsScreen from '../../screens/staff/BarSettingsScreen';
import ConsoleScreen from '../../screens/staff/ConsoleScreen';
import OrderBoardScreen from '../../screens/staff/OrderBoardScreen';
import PasscodeScreen from '../../screens/staff/PasscodeScreen';
import SeatsScreen from '../../screens/staff/SeatsScreen';
import type { Area } from '../area';

export const floor: Area = {
  staff: {
    Console: ConsoleScreen,
    OrderBoard: OrderBoardScreen,
    Seats: SeatsScreen,
    Passcode: PasscodeScreen,
  },
  admin: { BarSettings: BarSettingsScreen },
};
