import { screenIn } from './awaited';
import { STAFF } from './chunks';
import { Stack } from './stack';

export const staffScreens = (
  <>
    <Stack.Screen name="Console" component={screenIn(STAFF, 'Console')} />
    <Stack.Screen name="OrderBoard" component={screenIn(STAFF, 'OrderBoard')} />
    <Stack.Screen name="Seats" component={screenIn(STAFF, 'Seats')} />
    <Stack.Screen name="SpokenOrder" component={screenIn(STAFF, 'SpokenOrder')} />
    <Stack.Screen name="Stock" component={screenIn(STAFF, 'Stock')} />
    <Stack.Screen name="WareEditor" component={screenIn(STAFF, 'WareEditor')} />
    <Stack.Screen name="Passcode" component={screenIn(STAFF, 'Passcode')} />
    <Stack.Screen name="SeatCards" component={screenIn(STAFF, 'SeatCards')} />
    <Stack.Screen name="Closing" component={screenIn(STAFF, 'Closing')} />
    <Stack.Screen name="DayOrders" component={screenIn(STAFF, 'DayOrders')} />
    <Stack.Screen name="Sales" component={screenIn(STAFF, 'Sales')} />
    <Stack.Screen name="Sakes" component={screenIn(STAFF, 'Sakes')} />
    <Stack.Screen name="SakeEditor" component={screenIn(STAFF, 'SakeEditor')} />
    <Stack.Screen name="Breweries" component={screenIn(STAFF, 'Breweries')} />
    <Stack.Screen name="BreweryEditor" component={screenIn(STAFF, 'BreweryEditor')} />
    <Stack.Screen name="BottleQr" component={screenIn(STAFF, 'BottleQr')} />
    <Stack.Screen name="Labels" component={screenIn(STAFF, 'Labels')} />
    <Stack.Screen name="MergeSakes" component={screenIn(STAFF, 'MergeSakes')} />
    <Stack.Screen name="Import" component={screenIn(STAFF, 'Import')} />
    <Stack.Screen name="Readings" component={screenIn(STAFF, 'Readings')} />
    <Stack.Screen name="Moderation" component={screenIn(STAFF, 'Moderation')} />
    <Stack.Screen name="WordFilter" component={screenIn(STAFF, 'WordFilter')} />
    <Stack.Screen name="Notices" component={screenIn(STAFF, 'Notices')} />
    <Stack.Screen name="NoticeEditor" component={screenIn(STAFF, 'NoticeEditor')} />
  </>
);

export const adminScreens = (
  <>
    <Stack.Screen name="BadgeEditor" component={screenIn(STAFF, 'BadgeEditor')} />
    <Stack.Screen name="StaffAccounts" component={screenIn(STAFF, 'StaffAccounts')} />
    <Stack.Screen name="BarSettings" component={screenIn(STAFF, 'BarSettings')} />
  </>
);
