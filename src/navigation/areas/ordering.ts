import CartScreen from '../../screens/CartScreen';
import CheckInScreen from '../../screens/CheckInScreen';
import ChooseSeatScreen from '../../screens/ChooseSeatScreen';
import HomeScreen from '../../screens/HomeScreen';
import MenuScreen from '../../screens/MenuScreen';
import OrdersScreen from '../../screens/OrdersScreen';
import OrderStatusScreen from '../../screens/OrderStatusScreen';
import ReceiptScreen from '../../screens/ReceiptScreen';
import TonightScreen from '../../screens/TonightScreen';
import type { Area } from '../area';

export const ordering: Area = {
  tabs: { Home: HomeScreen, Menu: MenuScreen },
  guest: {
    CheckIn: CheckInScreen,
    ChooseSeat: ChooseSeatScreen,
    Cart: CartScreen,
    OrderStatus: OrderStatusScreen,
    Tonight: TonightScreen,
    Orders: OrdersScreen,
    Receipt: ReceiptScreen,
  },
};
