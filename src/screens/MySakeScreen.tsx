import { StyleSheet } from 'react-native';
import { countsOf } from '../../domain/journal/badges';
import { japanDate } from '../../domain/time';
import {
  Button,
  Card,
  IconButton,
  Row,
  Screen,
  SettingsGroup,
  SettingsRow,
  Stack,
  TabTitle,
  Text,
} from '../components/common';
import { PersonHeading } from '../components/community/PersonHeading';
import { JournalTiles } from '../components/journal/JournalTiles';
import { RecentGlasses } from '../components/journal/RecentGlasses';
import { TastePreview } from '../components/taste/TastePreview';
import { useTranslation } from '../i18n';
import { selectProfile } from '../store/account/profile';
import { selectRole } from '../store/account/session';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectProgress } from '../store/journal/badges';
import { selectWantToTry } from '../store/journal/lists';
import { space } from '../theme';
import type { TabProps } from '../types/routes';
import { formatMonth, formatNumber } from '../utils/format';

const TALLIED = ['visits', 'regions_tried', 'styles_tried', 'reviews_written'] as const;

export default function MySakeScreen({ navigation }: TabProps<'MySake'>) {
  const { t, locale } = useTranslation();
  const profile = useAppSelector(selectProfile);
  const isStaff = useAppSelector(selectRole) !== 'guest';
  const wanted = useAppSelector((state) => selectWantToTry(state).length);
  const gear = (
    <IconButton
      icon="settings-outline"
      label={t('journal.mySake.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Screen scroll header={<TabTitle title={t('common.tabs.MySake')} right={gear} />}>
      <Stack gap="xl" padding="xl" style={styles.top}>
        {profile && (
          <PersonHeading
            name={profile.displayName}
            line={t('journal.mySake.since', { month: formatMonth(japanDate(profile.createdAt), locale) })}
          />
        )}
        {isStaff && (
          <Button
            icon="storefront-outline"
            label={t('journal.mySake.console')}
            onPress={() => navigation.navigate('Console')}
          />
        )}
        <Stack gap="md">
          <Tallies />
          <JournalTiles />
          <TastePreview />
        </Stack>
      </Stack>
      <RecentGlasses />
      <SettingsGroup>
        <SettingsRow
          icon="heart-outline"
          label={t('journal.mySake.wantToTry')}
          value={wanted > 0 ? t('common.sakes', { count: wanted }) : undefined}
          onPress={() => navigation.navigate('WantToTry')}
        />
        <SettingsRow
          icon="receipt-outline"
          label={t('journal.mySake.orders')}
          onPress={() => navigation.navigate('Orders')}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon="people-outline"
          label={t('community.title')}
          onPress={() => navigation.navigate('CommunityFeed')}
        />
        {profile && (
          <SettingsRow
            icon="chatbubble-outline"
            label={t('journal.mySake.ownReviews')}
            onPress={() => navigation.navigate('Reviewer', { authorId: profile.authorId })}
          />
        )}
      </SettingsGroup>
    </Screen>
  );
}

function Tallies() {
  const { t } = useTranslation();
  const ready = useFeedLoading('journal').status === 'ready';
  const counts = countsOf(useAppSelector(selectProgress));
  return (
    <Card color="tile" padding="md">
      <Row align="flex-start">
        {TALLIED.map((rule) => (
          <Stack key={rule} accessible fill>
            <Text variant="hero" align="center">
              {ready ? formatNumber(counts[rule]) : '–'}
            </Text>
            <Text variant="caption" align="center">
              {t(`journal.badges.rules.${rule}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: space.xs },
});
