import BarSettingsScreen from '../../screens/staff/BarSettingsScreen';
import ClosingScreen from '../../screens/staff/ClosingScreen';
import ConsoleScreen from '../../screens/staff/ConsoleScreen';
import DayOrdersScreen from '../../screens/staff/DayOrdersScreen';
import OrderBoardScreen from '../../screens/staff/OrderBoardScreen';
import PasscodeScreen from '../../screens/staff/PasscodeScreen';
import SeatsScreen from '../../screens/staff/SeatsScreen';
import StockScreen from '../../screens/staff/StockScreen';
import WalkInOrderScreen from '../../screens/staff/WalkInOrderScreen';
import type { Area } from '../area';

export const floor: Area = {
  staff: {
    Console: ConsoleScreen,
    OrderBoard: OrderBoardScreen,
    Seats: SeatsScreen,
    WalkInOrder: WalkInOrderScreen,
    Stock: StockScreen,
    Passcode: PasscodeScreen,
    Closing: ClosingScreen,
    DayOrders: DayOrdersScreen,
  },
  admin: { BarSettings: BarSettingsScreen },
};
