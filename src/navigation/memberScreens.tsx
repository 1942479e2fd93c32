import BadgesScreen from '../screens/BadgesScreen';
import BlockedReviewersScreen from '../screens/BlockedReviewersScreen';
import BottleLinkScreen from '../screens/BottleLinkScreen';
import CartScreen from '../screens/CartScreen';
import CheckInScreen from '../screens/CheckInScreen';
import ChooseSeatScreen from '../screens/ChooseSeatScreen';
import CommunityFeedScreen from '../screens/CommunityFeedScreen';
import DeleteAccountScreen from '../screens/DeleteAccountScreen';
import GlossaryScreen from '../screens/GlossaryScreen';
import HistoryScreen from '../screens/HistoryScreen';
import LessonScreen from '../screens/LessonScreen';
import MyTasteScreen from '../screens/MyTasteScreen';
import NoticeScreen from '../screens/NoticeScreen';
import OrderStatusScreen from '../screens/OrderStatusScreen';
import OrdersScreen from '../screens/OrdersScreen';
import RateScreen from '../screens/RateScreen';
import ReceiptScreen from '../screens/ReceiptScreen';
import ReviewerScreen from '../screens/ReviewerScreen';
import SakeDetailScreen from '../screens/SakeDetailScreen';
import ScanScreen from '../screens/ScanScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SignInMethodsScreen from '../screens/SignInMethodsScreen';
import TasteFinderScreen from '../screens/TasteFinderScreen';
import TonightScreen from '../screens/TonightScreen';
import WantToTryScreen from '../screens/WantToTryScreen';
import { Stack } from './stack';
import { Tabs } from './Tabs';

export const memberScreens = (
  <>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="CheckIn" getComponent={() => CheckInScreen} />
    <Stack.Screen name="ChooseSeat" getComponent={() => ChooseSeatScreen} />
    <Stack.Screen name="Cart" getComponent={() => CartScreen} />
    <Stack.Screen name="OrderStatus" getComponent={() => OrderStatusScreen} />
    <Stack.Screen name="Tonight" getComponent={() => TonightScreen} />
    <Stack.Screen name="Orders" getComponent={() => OrdersScreen} />
    <Stack.Screen name="Receipt" getComponent={() => ReceiptScreen} />
    <Stack.Screen name="Scan" getComponent={() => ScanScreen} />
    <Stack.Screen name="BottleLink" getComponent={() => BottleLinkScreen} />
    <Stack.Screen name="SakeDetail" getComponent={() => SakeDetailScreen} />
    <Stack.Screen name="WantToTry" getComponent={() => WantToTryScreen} />
    <Stack.Screen name="Rate" getComponent={() => RateScreen} />
    <Stack.Screen name="History" getComponent={() => HistoryScreen} />
    <Stack.Screen name="Badges" getComponent={() => BadgesScreen} />
    <Stack.Screen name="CommunityFeed" getComponent={() => CommunityFeedScreen} />
    <Stack.Screen name="Reviewer" getComponent={() => ReviewerScreen} />
    <Stack.Screen name="BlockedReviewers" getComponent={() => BlockedReviewersScreen} />
    <Stack.Screen name="Notice" getComponent={() => NoticeScreen} />
    <Stack.Screen name="Lesson" getComponent={() => LessonScreen} />
    <Stack.Screen name="Glossary" getComponent={() => GlossaryScreen} />
    <Stack.Screen name="TasteFinder" getComponent={() => TasteFinderScreen} />
    <Stack.Screen name="MyTaste" getComponent={() => MyTasteScreen} />
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <Stack.Screen name="SignInMethods" getComponent={() => SignInMethodsScreen} />
    <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
  </>
);
