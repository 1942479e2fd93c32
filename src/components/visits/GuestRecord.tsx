import { ScrollView, StyleSheet } from 'react-native';
import { namesOf } from '../../../domain/catalogue/names';
import { useTranslation } from '../../i18n';
import { selectSakes } from '../../store/catalogue';
import { useAppSelector, useLookupLoading } from '../../store/hooks';
import { useGuestRecordQuery } from '../../store/orders/board';
import { space } from '../../theme';
import { formatDate, joinFacts } from '../../utils/format';
import { Button, Card, Stack, Text } from '../common';

/** How often a guest has come, and what the bar last served them. */
export function GuestRecord({ holderId }: { holderId: string }) {
  const { t, locale } = useTranslation();
  const sakes = useAppSelector(selectSakes);
  const lookup = useGuestRecordQuery(holderId);
  const { status, retry } = useLookupLoading(lookup);
  const { visits = 0, glasses } = lookup.currentData ?? {};
  return (
    <Stack gap="xs">
      <Text variant="label">
        {joinFacts(visits > 0 && t('orders.record.visits', { count: visits }), t('orders.record.glasses'))}
      </Text>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.shelf}>
        {status !== 'ready' && (
          <Text color="dim">{t(status === 'loading' ? 'common.loading' : `common.${status}.title`)}</Text>
        )}
        {status === 'failed' && (
          <Button kind="plain" size="small" label={t('common.retry')} onPress={retry} />
        )}
        {glasses?.length === 0 && <Text color="dim">{t('orders.record.none')}</Text>}
        {glasses?.map(({ id, sakeId, businessDay }) => (
          <Card key={id} padding="sm" color="stage">
            <Text color="heading">{sakes[sakeId] && namesOf(sakes[sakeId], locale).primary}</Text>
            <Text variant="caption">{formatDate(businessDay, locale)}</Text>
          </Card>
        ))}
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // As tall while it loads as after, so that the sheet's buttons stay where they are.
  shelf: { alignItems: 'center', gap: space.sm, minHeight: 56 },
});
