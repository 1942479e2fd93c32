import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { hasRole } from '../../domain/account/records';
import { VerifyEmailNote } from '../components/account/VerifyEmailNote';
import { Icon, IconButton, LinkCard, Row, Screen, Stack, Tappable, Text } from '../components/common';
import { JournalTiles } from '../components/journal/JournalTiles';
import { MenuPreview } from '../components/menu/MenuPreview';
import { EventChanges } from '../components/notices/EventChanges';
import { NoticeBanners } from '../components/notices/NoticeBanners';
import { ActiveOrders } from '../components/orders/ActiveOrders';
import { CancelledOrders } from '../components/orders/CancelledOrders';
import { LastOrdersNote } from '../components/orders/OrderingNote';
import { FinderLink } from '../components/taste/FinderLink';
import { OwnCalls } from '../components/visits/OwnCalls';
import { TabLink } from '../components/visits/TabLink';
import { VisitHero } from '../components/visits/VisitHero';
import { useTranslation } from '../i18n';
import { selectRole } from '../store/account/session';
import { useAppSelector } from '../store/hooks';
import { colors, radius, space } from '../theme';
import type { TabProps } from '../types/routes';

export default function HomeScreen() {
  return (
    <Screen scroll header={<HomeBar />}>
      <Stack gap="md" style={styles.column}>
        <VisitHero />
        <ConsoleLink />
        <LastOrdersNote />
        <OwnCalls />
        <CancelledOrders />
        <ActiveOrders />
        <TabLink />
        <FinderLink />
        <EventChanges />
        <NoticeBanners />
        <MenuPreview />
        <JournalTiles />
        <VerifyEmailNote />
      </Stack>
    </Screen>
  );
}

function HomeBar() {
  const { t } = useTranslation();
  const navigation = useNavigation<TabProps<'Home'>['navigation']>();
  return (
    <Row style={styles.bar}>
      <Tappable onPress={() => navigation.navigate('Search', { focus: true })} style={styles.search}>
        <Icon name="search" color="dim" />
        <Text color="dim" numberOfLines={1}>
          {t('search.placeholder')}
        </Text>
      </Tappable>
      <IconButton
        icon="scan-outline"
        label={t('catalogue.scan.title')}
        onPress={() => navigation.navigate('Scan')}
      />
      <IconButton
        icon="settings-outline"
        label={t('account.settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

function ConsoleLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useAppSelector(selectRole);
  if (!role || !hasRole(role, 'staff')) return null;
  return (
    <LinkCard
      icon="storefront-outline"
      title={t('bar.routes.Console')}
      line={t('bar.consoleHint')}
      onPress={() => navigation.navigate('Console')}
    />
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: space.xl, paddingBottom: space.xl },
  bar: { paddingLeft: space.xl, paddingRight: space.sm, paddingVertical: space.md },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginRight: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
