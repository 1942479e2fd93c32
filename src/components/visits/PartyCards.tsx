import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Instant } from '../../../domain/time';
import type { Party } from '../../../domain/visits/parties';
import { useOnline } from '../../context/online';
import { useLocale } from '../../i18n';
import { space } from '../../theme';
import { formatYen, joinFacts } from '../../utils/format';
import { Button, Card, Icon, Row, Stack, Tappable, Text, useWideScreen } from '../common';
import { OrderFlags } from '../orders/board/OrderFlags';
import { guestLabel, placeLabel, whenLabel } from './labels';

const LEAST_CARD_WIDTH = 340;

interface Props {
  now: Instant;
  onOpen: (party: Party) => void;
  onSettle: (party: Party) => void;
}

/** As many to a row as the screen has room for. */
export function PartyCards({ parties, ...props }: Props & { parties: readonly Party[] }) {
  const columns = Math.max(1, Math.floor(useWideScreen().width / LEAST_CARD_WIDTH));
  return (
    <Row wrap align="stretch" style={styles.grid}>
      {parties.map((party) => (
        <View key={party.visitId} style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
          <PartyCard party={party} {...props} />
        </View>
      ))}
    </Row>
  );
}

function PartyCard({ party, now, onOpen, onSettle }: Props & { party: Party }) {
  const { t } = useTranslation();
  const online = useOnline();
  const time = whenLabel(party.since, now, useLocale());
  const { dueJpy, comingJpy, payable } = party.tab;
  return (
    <Card
      fill
      role="article"
      aria-label={joinFacts(party.seat, guestLabel(party, t))}
      color={party.visit ? 'card' : 'banner'}
      gap="sm"
      justify="space-between"
    >
      <Tappable onPress={() => onOpen(party)}>
        <Row gap="sm">
          <Text variant="title" fill>
            {placeLabel(party, t)}
          </Text>
          <Icon name="chevron-forward" size={18} color="dim" />
        </Row>
        <Text color="dim">
          {joinFacts(party.seat !== null && guestLabel(party, t), t('visits.seats.since', { time }))}
        </Text>
      </Tappable>
      <OrderFlags orders={party.orders} now={now} />
      <Row wrap gap="sm" justify="space-between">
        <Stack>
          {payable.length > 0 && <Text variant="strong">{t('till.due', { amount: formatYen(dueJpy) })}</Text>}
          {comingJpy > 0 && <Text>{t('visits.seats.coming', { amount: formatYen(comingJpy) })}</Text>}
          {party.orders.length === 0 && <Text color="dim">{t('visits.seats.nothingDue')}</Text>}
        </Stack>
        {payable.length > 0 && (
          <Button
            size="small"
            label={t('visits.seats.settle')}
            disabled={!online}
            onPress={() => onSettle(party)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
});
