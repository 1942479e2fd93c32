import { useTranslation } from 'react-i18next';
import { namesOf } from '../../../domain/catalogue/names';
import { useLocale } from '../../i18n';
import { selectSakes } from '../../store/catalogue';
import { useAppSelector, useLookupLoading } from '../../store/hooks';
import { useGuestRecordQuery } from '../../store/orders/board';
import { formatDate, joinFacts } from '../../utils/format';
import { Button, Row, Stack, Text } from '../common';

/** How often a guest has come, and what the bar last served them. */
export function GuestRecord({ holderId }: { holderId: string }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const sakes = useAppSelector(selectSakes);
  const lookup = useGuestRecordQuery(holderId);
  const { status, retry } = useLookupLoading(lookup);
  const { visits = 0, glasses } = lookup.currentData ?? {};
  return (
    <Stack gap="xs">
      <Text variant="label">
        {joinFacts(visits > 0 && t('orders.record.visits', { count: visits }), t('orders.record.glasses'))}
      </Text>
      {status !== 'ready' && (
        <Text color="dim">{t(status === 'loading' ? 'common.loading' : `common.${status}.title`)}</Text>
      )}
      {status === 'failed' && <Button kind="plain" size="small" label={t('common.retry')} onPress={retry} />}
      {glasses?.length === 0 && <Text color="dim">{t('orders.record.none')}</Text>}
      {glasses?.map(({ id, sakeId, businessDay }) => (
        <Row key={id} gap="md">
          <Text fill>{sakes[sakeId] && namesOf(sakes[sakeId], locale).primary}</Text>
          <Text variant="small">{formatDate(businessDay, locale)}</Text>
        </Row>
      ))}
    </Stack>
  );
}
