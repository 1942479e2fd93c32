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
import MergeSakesScreen from '../screens/staff/MergeSakesScreen';
import ModerationScreen from '../screens/staff/ModerationScreen';
import NoticeEditorScreen from '../screens/staff/NoticeEditorScreen';
import NoticesScreen from '../screens/staff/NoticesScreen';
import OrderBoardScreen from '../screens/staff/OrderBoardScreen';
import PasscodeScreen from '../screens/staff/PasscodeScreen';
import ReadingsScreen from '../screens/staff/ReadingsScreen';
import SakeEditorScreen from '../screens/staff/SakeEditorScreen';
import SakesScreen from '../screens/staff/SakesScreen';
import SalesScreen from '../screens/staff/SalesScreen';
import SeatCardsScreen from '../screens/staff/SeatCardsScreen';
import SeatsScreen from '../screens/staff/SeatsScreen';
import StaffAccountsScreen from '../screens/staff/StaffAccountsScreen';
import StockScreen from '../screens/staff/StockScreen';
import SpokenOrderScreen from '../screens/staff/SpokenOrderScreen';
import WareEditorScreen from '../screens/staff/WareEditorScreen';
import WordFilterScreen from '../screens/staff/WordFilterScreen';
import { Stack } from './stack';

export const staffScreens = (
  <>
    <Stack.Screen name="Console" component={ConsoleScreen} />
    <Stack.Screen name="OrderBoard" component={OrderBoardScreen} />
    <Stack.Screen name="Seats" component={SeatsScreen} />
    <Stack.Screen name="SpokenOrder" component={SpokenOrderScreen} />
    <Stack.Screen name="Stock" component={StockScreen} />
    <Stack.Screen name="WareEditor" component={WareEditorScreen} />
    <Stack.Screen name="Passcode" component={PasscodeScreen} />
    <Stack.Screen name="SeatCards" component={SeatCardsScreen} />
    <Stack.Screen name="Closing" component={ClosingScreen} />
    <Stack.Screen name="DayOrders" component={DayOrdersScreen} />
    <Stack.Screen name="Sales" component={SalesScreen} />
    <Stack.Screen name="Sakes" component={SakesScreen} />
    <Stack.Screen name="SakeEditor" component={SakeEditorScreen} />
    <Stack.Screen name="Breweries" component={BreweriesScreen} />
    <Stack.Screen name="BreweryEditor" component={BreweryEditorScreen} />
    <Stack.Screen name="BottleQr" component={BottleQrScreen} />
    <Stack.Screen name="Labels" component={LabelsScreen} />
    <Stack.Screen name="MergeSakes" component={MergeSakesScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Readings" component={ReadingsScreen} />
    <Stack.Screen name="Moderation" component={ModerationScreen} />
    <Stack.Screen name="WordFilter" component={WordFilterScreen} />
    <Stack.Screen name="Notices" component={NoticesScreen} />
    <Stack.Screen name="NoticeEditor" component={NoticeEditorScreen} />
  </>
);

export const adminScreens = (
  <>
    <Stack.Screen name="BadgeEditor" component={BadgeEditorScreen} />
    <Stack.Screen name="StaffAccounts" component={StaffAccountsScreen} />
    <Stack.Screen name="BarSettings" component={BarSettingsScreen} />
  </>
);
