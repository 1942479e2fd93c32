import ConsoleScreen from '../../screens/staff/ConsoleScreen';
import OrderBoardScreen from '../../screens/staff/OrderBoardScreen';
import PasscodeScreen from '../../screens/staff/PasscodeScreen';
import type { Area } from '../area';

export const floor: Area = {
  staff: { Console: ConsoleScreen, OrderBoard: OrderBoardScreen, Passcode: PasscodeScreen },
};
