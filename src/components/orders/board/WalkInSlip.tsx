import { useTranslation } from 'react-i18next';
import { MAX_QTY } from '../../../../domain/orders/records';
import { useOnline } from '../../../context/online';
import { useLocale } from '../../../i18n';
import { selectSettings } from '../../../store/bar';
import { useAppSelector } from '../../../store/hooks';
import { keyOfLine, quantityChanged, type CartLine } from '../../../store/orders/cart';
import { formatYen, joinFacts } from '../../../utils/format';
import { portionSize, temperatureName } from '../../../utils/orderText';
import { Button, Card, FormField, RefusalNote, Row, Stack, Stepper, Text } from '../../common';
import { SeatChoice } from '../../visits/SeatChoice';
import { useLineName } from '../cart/useLineName';
import { OrderTotals } from '../OrderTotals';
import type { WalkInDraft } from './useWalkInDraft';

interface Props {
  draft: WalkInDraft;
}

export function WalkInSlip({ draft }: Props) {
  const { t } = useTranslation();
  const { seats } = useAppSelector(selectSettings);
  return (
    <>
      {draft.lines.length === 0 && <Text color="dim">{t('orders.walkIn.nothingYet')}</Text>}
      {draft.lines.map((line) => (
        <SlipLine key={keyOfLine(line)} line={line} draft={draft} />
      ))}
      {seats.length > 0 && (
        <Stack gap="xs">
          <Text>{t('orders.walkIn.seat')}</Text>
          <SeatChoice value={draft.seat} onChange={draft.setSeat} />
        </Stack>
      )}
      <FormField control={draft.control} name="note" label={t('orders.walkIn.note')} />
      <Card padding="xl">
        <OrderTotals totals={draft.totals} />
      </Card>
    </>
  );
}

function SlipLine({ line, draft }: Props & { line: CartLine }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { name, contents } = useLineName(line);
  return (
    <Row gap="md">
      <Stack fill>
        <Text variant="strong">{name}</Text>
        <Text variant="small">
          {joinFacts(
            portionSize(line.sakeIds.length, line.servingMl, t),
            contents,
            line.temperature && temperatureName(line.temperature, locale),
          )}
        </Text>
      </Stack>
      <Stepper
        name={name}
        value={line.qty}
        max={MAX_QTY}
        disabled={draft.busy}
        onStep={(step) => draft.edit(quantityChanged({ line, qty: line.qty + step }))}
      />
    </Row>
  );
}

export function PlaceWalkInButton({ draft }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const seatMissing = useAppSelector(selectSettings).seats.length > 0 && draft.seat === null;
  return (
    <>
      <RefusalNote refusal={draft.refusal} />
      <Button
        label={seatMissing ? t('orders.walkIn.chooseSeat') : joinFacts(t('orders.cart.place'), draft.seat)}
        detail={formatYen(draft.totals.totalJpy)}
        busy={draft.busy}
        disabled={!online || seatMissing || draft.lines.length === 0}
        onPress={() => draft.place()}
      />
    </>
  );
}
