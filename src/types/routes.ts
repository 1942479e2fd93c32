import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// Routes carry ids, never records, so that a tap, a scan and a notification all open the same live screen.

export type TabRoutes = {
  Home: undefined;
  Menu: undefined;
  Search: { focus?: boolean } | undefined;
  Learn: undefined;
  MySake: undefined;
};

export type Routes = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CheckIn: { code?: string } | undefined;
  SeatCard: { seat?: string } | undefined;
  ChooseSeat: { seat?: string } | undefined;
  Cart: undefined;
  OrderStatus: { orderId: string };
  Flight: { orderId: string };
  Tonight: undefined;
  Orders: undefined;
  Receipt: { orderId: string };
  PaymentReceipt: { paymentId: string };
  Scan: undefined;
  BottleLink: { qrToken: string };
  SakeDetail: { sakeId: string };
  WantToTry: undefined;
  Rate: { sakeId: string };
  History: { search?: string } | undefined;
  OwnEntry: { entryId?: string; sakeId?: string; name?: string } | undefined;
  JournalImport: undefined;
  TastingPicture: { businessDay: string };
  Badges: undefined;
  CommunityFeed: undefined;
  Reviewer: { authorId: string };
  BlockedReviewers: undefined;
  Notice: { noticeId: string };
  Lesson: { lessonId: string };
  Glossary: undefined;
  TasteFinder: undefined;
  MyTaste: undefined;
  Settings: undefined;
  SignInMethods: undefined;
  DeleteAccount: undefined;

  Console: undefined;
  OrderBoard: undefined;
  Seats: undefined;
  /** For the tab of `holderId`, or for a new party at `seat`. `repeat` is an order to start from. */
  SpokenOrder: { holderId?: string; seat?: string; repeat?: string } | undefined;
  Stock: undefined;
  WareEditor: { wareId?: string; sectionId?: string } | undefined;
  Passcode: undefined;
  SeatCards: undefined;
  Closing: undefined;
  DayOrders: { businessDay: string };
  Sales: undefined;
  Sakes: undefined;
  SakeEditor: { sakeId?: string } | undefined;
  Breweries: undefined;
  BreweryEditor: { breweryId?: string } | undefined;
  BottleQr: { sakeId: string };
  Labels: undefined;
  MergeSakes: undefined;
  Import: undefined;
  Readings: undefined;
  Moderation: undefined;
  WordFilter: undefined;
  Notices: undefined;
  NoticeEditor: { noticeId?: string } | undefined;

  BadgeEditor: undefined;
  StaffAccounts: undefined;
  BarSettings: undefined;

  About: undefined;
  Privacy: undefined;
  Terms: undefined;
  Licences: undefined;
};

export type ScreenName = keyof Routes | keyof TabRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<Routes>
>;
