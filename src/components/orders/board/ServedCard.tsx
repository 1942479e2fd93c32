import { StyleSheet } from 'react-native';
import { localised } from '../../../../domain/language';
import { wantsToPay } from '../../../../domain/orders/board';
import type { Party } from '../../../../domain/visits/parties';
import { useOnline } from '../../../context/online';
import { useTranslation } from '../../../i18n';
import { colors, radius, space } from '../../../theme';
import { formatYen, joinFacts } from '../../../utils/format';
import { Button, Card, IconButton, Row, Tappable, Text } from '../../common';
import { guestLabel, placeLabel } from '../../visits/labels';
import { useOrderingFor } from '../spoken/useOrderingFor';
import { OrderFlags } from './OrderFlags';

interface Props {
  party: Party;
  onOpen: () => void;
  onSettle: () => void;
}

/** All that a party has been served and not yet paid for. */
export function ServedCard({ party, onOpen, onSettle }: Props) {
  const { t, locale } = useTranslation();
  const online = useOnline();
  const { again, another } = useOrderingFor(party);
  const { payable, dueJpy } = party.tab;
  const paying = payable.some(wantsToPay);
  const [latest, ...earlier] = [...payable].reverse().flatMap((order) => order.lines);
  return (
    <Card
      role="article"
      aria-label={joinFacts(party.seat, guestLabel(party, t))}
      color={party.visit ? 'card' : 'banner'}
      padding="sm"
      gap="xs"
      style={styles.rounded}
    >
      <Tappable onPress={onOpen} style={styles.contents}>
        <Row wrap justify="space-between">
          <Text variant="label" color="lavender">
            {joinFacts(placeLabel(party, t), !party.visit && t('orders.spoken.gone'))}
          </Text>
          <Text variant="strong">{formatYen(dueJpy)}</Text>
        </Row>
        <Row gap="xs">
          <Text variant="small" numberOfLines={1}>
            {joinFacts(
              party.seat !== null && guestLabel(party, t),
              latest && localised(latest.nameSnapshot, 'name', locale),
            )}
          </Text>
          {earlier.length > 0 && (
            <Text variant="small" style={styles.whole}>
              {t('orders.andMore', { count: earlier.length })}
            </Text>
          )}
        </Row>
        <OrderFlags orders={payable} />
      </Tappable>
      <Row wrap gap="xs">
        {again && (
          <Button
            kind="secondary"
            size="small"
            label={again.label}
            onPress={again.onPress}
            style={styles.button}
          />
        )}
        <IconButton {...another} size={20} disc="rule" style={styles.rounded} />
        <Button
          kind={paying ? 'light' : 'secondary'}
          size="small"
          label={t('till.counter.take')}
          disabled={!online}
          onPress={onSettle}
          style={[styles.button, !paying && styles.quiet]}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radius.card },
  contents: { gap: space.xxs, paddingHorizontal: space.xs },
  whole: { flexShrink: 0 },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.xs },
  quiet: { backgroundColor: colors.strongRule },
});
