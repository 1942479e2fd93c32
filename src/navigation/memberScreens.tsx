import BadgesScreen from '../screens/BadgesScreen';
import BlockedReviewersScreen from '../screens/BlockedReviewersScreen';
import CheckInScreen from '../screens/CheckInScreen';
import ChooseSeatScreen from '../screens/ChooseSeatScreen';
import CommunityFeedScreen from '../screens/CommunityFeedScreen';
import DeleteAccountScreen from '../screens/DeleteAccountScreen';
import FlightScreen from '../screens/FlightScreen';
import HistoryScreen from '../screens/HistoryScreen';
import JournalImportScreen from '../screens/JournalImportScreen';
import MyTasteScreen from '../screens/MyTasteScreen';
import NoticeScreen from '../screens/NoticeScreen';
import OrdersScreen from '../screens/OrdersScreen';
import OrderStatusScreen from '../screens/OrderStatusScreen';
import PaymentReceiptScreen from '../screens/PaymentReceiptScreen';
import OwnEntryScreen from '../screens/OwnEntryScreen';
import RateScreen from '../screens/RateScreen';
import ReceiptScreen from '../screens/ReceiptScreen';
import ReviewerScreen from '../screens/ReviewerScreen';
import ScanScreen from '../screens/ScanScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SignInMethodsScreen from '../screens/SignInMethodsScreen';
import TasteFinderScreen from '../screens/TasteFinderScreen';
import TastingPictureScreen from '../screens/TastingPictureScreen';
import TonightScreen from '../screens/TonightScreen';
import WantToTryScreen from '../screens/WantToTryScreen';
import { Stack } from './stack';

export const memberScreens = (
  <>
    <Stack.Screen name="CheckIn" component={CheckInScreen} />
    <Stack.Screen name="ChooseSeat" component={ChooseSeatScreen} />
    <Stack.Screen name="OrderStatus" component={OrderStatusScreen} />
    <Stack.Screen name="Flight" component={FlightScreen} />
    <Stack.Screen name="Tonight" component={TonightScreen} />
    <Stack.Screen name="Orders" component={OrdersScreen} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
    <Stack.Screen name="PaymentReceipt" component={PaymentReceiptScreen} />
    <Stack.Screen name="Scan" component={ScanScreen} />
    <Stack.Screen name="WantToTry" component={WantToTryScreen} />
    <Stack.Screen name="Rate" component={RateScreen} />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="JournalImport" component={JournalImportScreen} />
    <Stack.Screen name="OwnEntry" component={OwnEntryScreen} />
    <Stack.Screen name="TastingPicture" component={TastingPictureScreen} />
    <Stack.Screen name="Badges" component={BadgesScreen} />
    <Stack.Screen name="CommunityFeed" component={CommunityFeedScreen} />
    <Stack.Screen name="Reviewer" component={ReviewerScreen} />
    <Stack.Screen name="BlockedReviewers" component={BlockedReviewersScreen} />
    <Stack.Screen name="Notice" component={NoticeScreen} />
    <Stack.Screen name="TasteFinder" component={TasteFinderScreen} />
    <Stack.Screen name="MyTaste" component={MyTasteScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="SignInMethods" component={SignInMethodsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
