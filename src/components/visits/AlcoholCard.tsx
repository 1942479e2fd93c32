import { useTranslation } from 'react-i18next';
import { useOnline } from '../../context/online';
import { useAppSelector, useOperation } from '../../store/hooks';
import { selectAlcoholTonight } from '../../store/orders/ownOrders';
import { Button, Card, RefusalNote, Row, Stack, Text } from '../common';

/** A plain fact with no target and no verdict, beside the easiest way to a glass of water. */
export function AlcoholCard() {
  const { t } = useTranslation();
  const online = useOnline();
  const { grams, complete } = useAppSelector(selectAlcoholTonight);
  const { run, busy, refusal } = useOperation('callStaff');
  return (
    <Card gap="sm" padding="xl">
      <Row wrap gap="md" justify="space-between">
        <Stack accessible>
          <Text>{t('visits.tonight.alcohol')}</Text>
          <Text variant="title">
            {t(complete ? 'visits.tonight.grams' : 'visits.tonight.atLeastGrams', { grams })}
          </Text>
        </Stack>
        <Button
          kind="light"
          size="small"
          icon="water-outline"
          label={t('visits.calls.water.label')}
          busy={busy}
          disabled={!online}
          onPress={() => run({ reason: 'water' })}
        />
      </Row>
      <Text variant="caption">{t('visits.tonight.alcoholHint')}</Text>
      {!complete && <Text variant="caption">{t('visits.tonight.unknownAbv')}</Text>}
      <RefusalNote refusal={refusal} />
    </Card>
  );
}
