import BadgeEditorScreen from '../screens/staff/BadgeEditorScreen';
import BarSettingsScreen from '../screens/staff/BarSettingsScreen';
import BottleQrScreen from '../screens/staff/BottleQrScreen';
import BreweriesScreen from '../screens/staff/BreweriesScreen';
import BreweryEditorScreen from '../screens/staff/BreweryEditorScreen';
import ClosingScreen from '../screens/staff/ClosingScreen';
import ConsoleScreen from '../screens/staff/ConsoleScreen';
import DayOrdersScreen from '../screens/staff/DayOrdersScreen';
import ImportScreen from '../screens/staff/ImportScreen';
import LabelsScreen from '../screens/staff/LabelsScreen';
import ModerationScreen from '../screens/staff/ModerationScreen';
import NoticeEditorScreen from '../screens/staff/NoticeEditorScreen';
import NoticesScreen from '../screens/staff/NoticesScreen';
import OrderBoardScreen from '../screens/staff/OrderBoardScreen';
import PasscodeScreen from '../screens/staff/PasscodeScreen';
import ReadingsScreen from '../screens/staff/ReadingsScreen';
import SakeEditorScreen from '../screens/staff/SakeEditorScreen';
import SakesScreen from '../screens/staff/SakesScreen';
import SeatsScreen from '../screens/staff/SeatsScreen';
import StaffAccountsScreen from '../screens/staff/StaffAccountsScreen';
import StockScreen from '../screens/staff/StockScreen';
import WalkInOrderScreen from '../screens/staff/WalkInOrderScreen';
import WordFilterScreen from '../screens/staff/WordFilterScreen';
import { Stack } from './stack';

export const staffScreens = (
  <>
    <Stack.Screen name="Console" getComponent={() => ConsoleScreen} />
    <Stack.Screen name="OrderBoard" getComponent={() => OrderBoardScreen} />
    <Stack.Screen name="Seats" getComponent={() => SeatsScreen} />
    <Stack.Screen name="WalkInOrder" getComponent={() => WalkInOrderScreen} />
    <Stack.Screen name="Stock" getComponent={() => StockScreen} />
    <Stack.Screen name="Passcode" getComponent={() => PasscodeScreen} />
    <Stack.Screen name="Closing" getComponent={() => ClosingScreen} />
    <Stack.Screen name="DayOrders" getComponent={() => DayOrdersScreen} />
    <Stack.Screen name="Sakes" getComponent={() => SakesScreen} />
    <Stack.Screen name="SakeEditor" getComponent={() => SakeEditorScreen} />
    <Stack.Screen name="Breweries" getComponent={() => BreweriesScreen} />
    <Stack.Screen name="BreweryEditor" getComponent={() => BreweryEditorScreen} />
    <Stack.Screen name="BottleQr" getComponent={() => BottleQrScreen} />
    <Stack.Screen name="Labels" getComponent={() => LabelsScreen} />
    <Stack.Screen name="Import" getComponent={() => ImportScreen} />
    <Stack.Screen name="Readings" getComponent={() => ReadingsScreen} />
    <Stack.Screen name="Moderation" getComponent={() => ModerationScreen} />
    <Stack.Screen name="WordFilter" getComponent={() => WordFilterScreen} />
    <Stack.Screen name="Notices" getComponent={() => NoticesScreen} />
    <Stack.Screen name="NoticeEditor" getComponent={() => NoticeEditorScreen} />
  </>
);

export const adminScreens = (
  <>
    <Stack.Screen name="BadgeEditor" getComponent={() => BadgeEditorScreen} />
    <Stack.Screen name="StaffAccounts" getComponent={() => StaffAccountsScreen} />
    <Stack.Screen name="BarSettings" getComponent={() => BarSettingsScreen} />
  </>
);
