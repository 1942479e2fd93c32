import { screenIn } from './awaited';
import { MEMBER } from './chunks';
import { Stack } from './stack';

export const memberScreens = (
  <>
    <Stack.Screen name="CheckIn" component={screenIn(MEMBER, 'CheckIn')} />
    <Stack.Screen name="ChooseSeat" component={screenIn(MEMBER, 'ChooseSeat')} />
    <Stack.Screen name="OrderStatus" component={screenIn(MEMBER, 'OrderStatus')} />
    <Stack.Screen name="Flight" component={screenIn(MEMBER, 'Flight')} />
    <Stack.Screen name="Tonight" component={screenIn(MEMBER, 'Tonight')} />
    <Stack.Screen name="Orders" component={screenIn(MEMBER, 'Orders')} />
    <Stack.Screen name="Receipt" component={screenIn(MEMBER, 'Receipt')} />
    <Stack.Screen name="PaymentReceipt" component={screenIn(MEMBER, 'PaymentReceipt')} />
    <Stack.Screen name="Scan" component={screenIn(MEMBER, 'Scan')} />
    <Stack.Screen name="WantToTry" component={screenIn(MEMBER, 'WantToTry')} />
    <Stack.Screen name="Rate" component={screenIn(MEMBER, 'Rate')} />
    <Stack.Screen name="History" component={screenIn(MEMBER, 'History')} />
    <Stack.Screen name="JournalImport" component={screenIn(MEMBER, 'JournalImport')} />
    <Stack.Screen name="OwnEntry" component={screenIn(MEMBER, 'OwnEntry')} />
    <Stack.Screen name="TastingPicture" component={screenIn(MEMBER, 'TastingPicture')} />
    <Stack.Screen name="Badges" component={screenIn(MEMBER, 'Badges')} />
    <Stack.Screen name="CommunityFeed" component={screenIn(MEMBER, 'CommunityFeed')} />
    <Stack.Screen name="Reviewer" component={screenIn(MEMBER, 'Reviewer')} />
    <Stack.Screen name="BlockedReviewers" component={screenIn(MEMBER, 'BlockedReviewers')} />
    <Stack.Screen name="Notice" component={screenIn(MEMBER, 'Notice')} />
    <Stack.Screen name="TasteFinder" component={screenIn(MEMBER, 'TasteFinder')} />
    <Stack.Screen name="MyTaste" component={screenIn(MEMBER, 'MyTaste')} />
    <Stack.Screen name="Settings" component={screenIn(MEMBER, 'Settings')} />
    <Stack.Screen name="SignInMethods" component={screenIn(MEMBER, 'SignInMethods')} />
    <Stack.Screen name="DeleteAccount" component={screenIn(MEMBER, 'DeleteAccount')} />
  </>
);
