import { StyleSheet } from 'react-native';
import { VerifyEmailNote } from '../components/account/VerifyEmailNote';
import { ConsoleLink } from '../components/bar/ConsoleLink';
import { HomeBar } from '../components/bar/HomeBar';
import { Screen, Stack } from '../components/common';
import { JournalTiles } from '../components/journal/JournalTiles';
import { MenuPreview } from '../components/menu/MenuPreview';
import { NoticeBanners } from '../components/notices/NoticeBanners';
import { ActiveOrders } from '../components/orders/ActiveOrders';
import { FinderLink } from '../components/taste/FinderLink';
import { StaffCalls } from '../components/visits/StaffCalls';
import { TabLink } from '../components/visits/TabLink';
import { VisitHero } from '../components/visits/VisitHero';
import { space } from '../theme';

export default function HomeScreen() {
  return (
    <Screen scroll header={<HomeBar />}>
      <Stack gap="md" style={styles.column}>
        <VisitHero />
        <ConsoleLink />
        <StaffCalls />
        <ActiveOrders />
        <TabLink />
        <FinderLink />
        <NoticeBanners />
        <MenuPreview />
        <JournalTiles />
        <VerifyEmailNote />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: space.xl, paddingBottom: space.xl },
});
