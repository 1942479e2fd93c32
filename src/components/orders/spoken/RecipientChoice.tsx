import { grandTotalOf } from '../../../../domain/orders/tab';
import { useTranslation } from '../../../i18n';
import { selectSettings } from '../../../store/bar';
import { useAppSelector } from '../../../store/hooks';
import { useParties } from '../../../store/visits/floor';
import { formatYen, joinFacts } from '../../../utils/format';
import { Button, ChipGrid, Section } from '../../common';
import { guestLabel, placeLabel, whenLabel } from '../../visits/labels';
import { SeatChoice } from '../../visits/SeatChoice';
import type { Recipient } from './useSlip';

/** A seat alone always means newcomers, so nobody lands on another party's tab. */
export function RecipientChoice({ onChoose }: { onChoose: (recipient: Recipient) => void }) {
  const { t, locale } = useTranslation();
  const { seats } = useAppSelector(selectSettings);
  const { present, gone, now } = useParties();
  const tabs = [...present, ...gone].map((party) => {
    const since = t('visits.seats.since', { time: whenLabel(party.since, now, locale) });
    const who = party.walkIn || party.seat === null ? since : guestLabel(party, t);
    return {
      value: party.holderId,
      label: placeLabel(party, t),
      detail: `${joinFacts(!party.visit && t('orders.spoken.gone'), who)}\n${formatYen(grandTotalOf(party.orders))}`,
    };
  });
  return (
    <>
      {tabs.length > 0 && (
        <Section title={t('orders.spoken.tabs')}>
          <ChipGrid
            label={t('orders.spoken.tabs')}
            options={tabs}
            value={null}
            onChange={(holderId) => onChoose({ holderId })}
          />
        </Section>
      )}
      {seats.length > 0 ? (
        <Section title={t('orders.spoken.newcomers')}>
          <SeatChoice value={null} onChange={(seat) => onChoose({ seat })} />
        </Section>
      ) : (
        <Button icon="add" label={t('orders.spoken.newcomers')} onPress={() => onChoose({ seat: null })} />
      )}
    </>
  );
}
