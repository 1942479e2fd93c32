import { StyleSheet } from 'react-native';
import { Screen, Stack } from '../components/common';
import { HomeBar } from '../components/home/HomeBar';
import { space } from '../theme';
import type { TabProps } from '../types/routes';
import { VerifyEmailNote } from './parts/account/VerifyEmailNote';
import { ActiveOrders } from './parts/home/ActiveOrders';
import { ConsoleLink } from './parts/home/ConsoleLink';
import { MenuPreview } from './parts/home/MenuPreview';
import { TabLink } from './parts/home/TabLink';
import { VisitHero } from './parts/home/VisitHero';
import { JournalTiles } from './parts/journal/JournalTiles';
import { NoticeBanners } from './parts/notices/NoticeBanners';
import { StaffCalls } from './parts/ordering/StaffCalls';
import { FinderLink } from './parts/taste/FinderLink';

export default function HomeScreen({ navigation }: TabProps<'Home'>) {
  return (
    <Screen
      scroll
      header={
        <HomeBar
          onSearch={() => navigation.navigate('Search', { focus: true })}
          onScan={() => navigation.navigate('Scan')}
          onSettings={() => navigation.navigate('Settings')}
        />
      }
    >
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
