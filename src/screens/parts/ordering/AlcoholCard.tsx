import { useTranslation } from 'react-i18next';
import { Button, Card, RefusalNote, Row, Stack, Text } from '../../../components/common';
import { useOnline } from '../../../context/online';
import { useAppSelector, useOperation } from '../../../store/hooks';
import { selectAlcoholTonight } from '../../../store/orders';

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
          <Text>{t('ordering.tonight.alcohol')}</Text>
          <Text variant="title">
            {t(complete ? 'ordering.tonight.grams' : 'ordering.tonight.atLeastGrams', { grams })}
          </Text>
        </Stack>
        <Button
          kind="light"
          size="small"
          icon="water-outline"
          label={t('ordering.calls.water.label')}
          busy={busy}
          disabled={!online}
          onPress={() => run({ reason: 'water' })}
        />
      </Row>
      <Text variant="caption">{t('ordering.tonight.alcoholHint')}</Text>
      {!complete && <Text variant="caption">{t('ordering.tonight.unknownAbv')}</Text>}
      <RefusalNote refusal={refusal} />
    </Card>
  );
}
