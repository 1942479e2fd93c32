import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { CHECK_IN_PATH, SEAT_CARD_PATH } from '../../domain/visits/links';
import type { Routes } from '../types/routes';

/** Every screen's address: what the browser shows, and what a bottle's QR or a notification opens. */
export const PATHS = {
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  ResetPassword: 'reset-password',

  CheckIn: CHECK_IN_PATH,
  SeatCard: SEAT_CARD_PATH,
  ChooseSeat: 'seat',
  Cart: 'cart',
  OrderStatus: 'orders/:orderId',
  Flight: 'orders/:orderId/flight',
  Tonight: 'tonight',
  Orders: 'orders',
  Receipt: 'receipts/:orderId',
  PaymentReceipt: 'payments/:paymentId',
  Scan: 'scan',
  BottleLink: 's/:qrToken',
  SakeDetail: 'sakes/:sakeId',
  WantToTry: 'want-to-try',
  Rate: 'sakes/:sakeId/rate',
  History: 'history',
  OwnEntry: 'history/entry',
  JournalImport: 'history/import',
  TastingPicture: 'history/picture/:businessDay',
  Badges: 'badges',
  CommunityFeed: 'community',
  Reviewer: 'community/:authorId',
  BlockedReviewers: 'settings/blocked',
  Notice: 'notices/:noticeId',
  Lesson: 'lessons/:lessonId',
  Glossary: 'glossary',
  TasteFinder: 'taste-finder',
  MyTaste: 'my-taste',
  Settings: 'settings',
  SignInMethods: 'settings/sign-in',
  DeleteAccount: 'delete-account',

  Console: 'staff',
  OrderBoard: 'staff/board',
  Seats: 'staff/seats',
  SpokenOrder: 'staff/walk-in',
  Stock: 'staff/stock',
  WareEditor: 'staff/stock/edit',
  Passcode: 'staff/passcode',
  SeatCards: 'staff/seat-cards',
  Closing: 'staff/closing',
  DayOrders: 'staff/closing/:businessDay',
  Sales: 'staff/sales',
  Sakes: 'staff/sakes',
  SakeEditor: 'staff/sakes/edit',
  Breweries: 'staff/breweries',
  BreweryEditor: 'staff/breweries/edit',
  BottleQr: 'staff/qr/:sakeId',
  Labels: 'staff/labels',
  MergeSakes: 'staff/merge',
  Import: 'staff/import',
  Readings: 'staff/readings',
  Moderation: 'staff/reviews',
  WordFilter: 'staff/word-filter',
  Notices: 'staff/notices',
  NoticeEditor: 'staff/notices/new',
  BadgeEditor: 'staff/badges',
  StaffAccounts: 'staff/accounts',
  BarSettings: 'staff/settings',

  About: 'about',
  Privacy: 'privacy',
  Terms: 'terms',
  Licences: 'licences',
} satisfies Record<Exclude<keyof Routes, 'Tabs'>, string>;

const TAB_PATHS = { Home: '', Menu: 'menu', Search: 'search', Learn: 'learn', MySake: 'my-sake' };

export const linkingFor = (siteUrl: string): LinkingOptions<Routes> => ({
  prefixes: [siteUrl, 'mokkiri://'],
  // The default gives up after 150 ms, so a slow start would forget the bottle that was scanned.
  getInitialURL: () => Linking.getInitialURL(),
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: TAB_PATHS }, ...PATHS } },
});
