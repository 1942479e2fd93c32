import { useState } from 'react';
import { coverToKeep } from '../../../../domain/orders/lines';
import type { Order } from '../../../../domain/orders/records';
import { useTranslation } from '../../../i18n';
import { useBusinessDay } from '../../../store/bar';
import { Row, Text, Toggle } from '../../common';

/** Asks whether a write-off spares the order's cover: a spill's is still owed, and a walk-out's is lost. */
export function useKeptCover(order: Order) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<boolean>();
  if (!coverToKeep(order, useBusinessDay())) return null;
  const isKept = (reason: string) => chosen ?? reason === t('orders.reasons.spilt');
  return {
    isKept,
    renderQuestion: (reason: string) => (
      <Row gap="sm">
        <Text color="heading" fill aria-hidden>
          {t('till.writeOff.keepCover')}
        </Text>
        <Toggle label={t('till.writeOff.keepCover')} value={isKept(reason)} onChange={setChosen} />
      </Row>
    ),
  };
}
