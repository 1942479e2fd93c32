import { StyleSheet } from 'react-native';
import { Screen, Stack } from '../components/common';
import { HomeBar } from '../components/home/HomeBar';
import { space } from '../theme';
import type { TabProps } from '../types/routes';
import { ActiveOrders } from './parts/home/ActiveOrders';
import { ConsoleLink } from './parts/home/ConsoleLink';
import { TabLink } from './parts/home/TabLink';
import { VisitHero } from './parts/home/VisitHero';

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
        <ActiveOrders />
        <TabLink />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: space.xl, paddingBottom: space.xl },
});
