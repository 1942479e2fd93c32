import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_QTY } from '../../../../domain/orders/records';
import { MAX_HEADS } from '../../../../domain/visits/covers';
import { useOnline } from '../../../context/online';
import { useTranslation } from '../../../i18n';
import { keyOfLine, quantityChanged, type CartLine } from '../../../store/orders/cart';
import { space } from '../../../theme';
import { formatYen, joinFacts } from '../../../utils/format';
import { portionSize, temperatureName } from '../../../utils/orderText';
import {
  Button,
  Card,
  FormField,
  Icon,
  RefusalNote,
  Row,
  Stack,
  Stepper,
  Tappable,
  Text,
} from '../../common';
import { CoverNote } from '../../visits/CoverNote';
import { useLineName } from '../cart/useLineName';
import { OrderTotals } from '../OrderTotals';
import type { Slip } from './useSlip';

interface Props {
  slip: Slip;
}

export function SlipContents({ slip }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {slip.lines.length === 0 && <Text color="dim">{t('orders.spoken.nothingYet')}</Text>}
      {slip.lines.map((line) => (
        <SlipLine key={keyOfLine(line)} line={line} slip={slip} />
      ))}
      <CoverNote due={Math.max(0, slip.covers.heads - slip.covers.charged)} />
      <FormField control={slip.control} name="note" label={t('orders.spoken.note')} />
      <Card padding="xl">
        <OrderTotals totals={slip.totals} />
      </Card>
    </>
  );
}

function SlipLine({ line, slip }: Props & { line: CartLine }) {
  const { t, locale } = useTranslation();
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
        disabled={slip.busy}
        onStep={(step) => slip.edit(quantityChanged({ line, qty: line.qty + step }))}
      />
    </Row>
  );
}

/** On a phone, the latest line stands for the slip, and opens it. */
export function SlipSummary({ slip, onPress }: Props & { onPress: () => void }) {
  const { t } = useTranslation();
  const latest = slip.lines.at(-1);
  const others = slip.lines.length - 1;
  return (
    <Tappable onPress={onPress} style={styles.summary}>
      <Stack fill>
        {latest ? (
          <LineInBrief line={latest} />
        ) : (
          <Text variant="lead" color="dim" numberOfLines={1}>
            {t('orders.spoken.nothingYet')}
          </Text>
        )}
        <Text variant="small" color="accentText">
          {joinFacts(others > 0 && t('orders.andMore', { count: others }), t('orders.spoken.review'))}
        </Text>
      </Stack>
      <Text variant="strong">{formatYen(slip.totals.totalJpy)}</Text>
      <Icon name="chevron-up" size={18} color="dim" />
    </Tappable>
  );
}

function LineInBrief({ line }: { line: CartLine }) {
  const { t } = useTranslation();
  const { name } = useLineName(line);
  return (
    <Row gap="sm">
      <Text variant="strong" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="lead" style={styles.whole}>
        {`${portionSize(line.sakeIds.length, line.servingMl, t)} × ${line.qty}`}
      </Text>
    </Row>
  );
}

export function SlipButtons({ slip }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const [served, setServed] = useState(false);
  const { heads } = slip;
  const placing = (asServed: boolean) => ({
    busy: slip.busy && served === asServed,
    disabled: !online || slip.busy || slip.lines.length === 0,
    onPress() {
      setServed(asServed);
      void slip.place(asServed);
    },
  });
  return (
    <>
      {heads !== null && (
        <Row gap="md">
          <Text fill>{t('orders.spoken.heads')}</Text>
          <Stepper
            name={t('orders.spoken.heads')}
            value={heads}
            max={MAX_HEADS}
            onStep={(step) => slip.setPeople(heads + step)}
          />
        </Row>
      )}
      <RefusalNote refusal={slip.refusal} />
      <Row wrap gap="sm">
        <Button kind="secondary" label={t('orders.spoken.place')} style={styles.half} {...placing(false)} />
        <Button label={t('orders.spoken.served')} style={styles.half} {...placing(true)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  whole: { flexShrink: 0 },
  half: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.xs },
});
