import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Callout,
  IconButton,
  Loadable,
  Row,
  Screen,
  Sheet,
  Stack,
  Text,
  TopBar,
  useWideScreen,
} from '../../components/common';
import { RecipientChoice } from '../../components/orders/spoken/RecipientChoice';
import { SlipButtons, SlipContents, SlipSummary } from '../../components/orders/spoken/Slip';
import { SpokenMenu } from '../../components/orders/spoken/SpokenMenu';
import { useSlip, type Slip } from '../../components/orders/spoken/useSlip';
import { guestLabel } from '../../components/visits/labels';
import { useTranslation } from '../../i18n';
import { useAppSelector, useMenuLoading } from '../../store/hooks';
import { selectBoardOrders } from '../../store/orders/board';
import { reorderOf } from '../../store/orders/cart';
import { colors, space } from '../../theme';
import type { Routes, ScreenProps } from '../../types/routes';
import { joinFacts } from '../../utils/format';

export default function SpokenOrderScreen({ route }: ScreenProps<'SpokenOrder'>) {
  const { t } = useTranslation();
  const loading = useMenuLoading('settings', 'board', 'floor');
  if (loading.status === 'ready') return <OrderPad {...route.params} />;
  return (
    <Screen header={<TopBar closes title={t('bar.routes.SpokenOrder')} />}>
      <Loadable {...loading}>{null}</Loadable>
    </Screen>
  );
}

/** Asks who the order is for, and then what. The slip lies beside the menu on a tablet, and in a sheet on a phone. */
function OrderPad({ holderId, seat, repeat }: NonNullable<Routes['SpokenOrder']>) {
  const { t } = useTranslation();
  const { tablet } = useWideScreen();
  const earlier = useAppSelector((state) => selectBoardOrders(state).find(({ id }) => id === repeat));
  // Lines that nobody has just tapped are shown before they can be billed.
  const [reviewing, setReviewing] = useState(!tablet && earlier !== undefined);
  const newcomers = seat === undefined ? undefined : { seat };
  const slip = useSlip(holderId ? { holderId } : newcomers, earlier ? reorderOf(earlier) : [], () =>
    setReviewing(false),
  );
  const { recipient, party } = slip;

  if (!recipient) {
    return (
      <Screen scroll padding="lg" gap="xxl" header={<TopBar closes title={t('orders.spoken.who')} />}>
        {slip.left && <Callout tone="warning" text={t('orders.refusals.tab_closed')} />}
        <RecipientChoice onChoose={slip.choose} />
      </Screen>
    );
  }
  const title = party
    ? joinFacts(party.seat, guestLabel(party, t))
    : joinFacts('seat' in recipient && recipient.seat, t('orders.spoken.newcomers'));
  const change = (
    <IconButton
      icon="swap-horizontal"
      label={t('orders.spoken.someoneElse')}
      onPress={() => slip.choose(undefined)}
    />
  );
  const footer = (
    <Stack gap="sm" style={tablet && styles.beneathPane}>
      {!tablet && <SlipSummary slip={slip} onPress={() => setReviewing(true)} />}
      <SlipButtons slip={slip} />
    </Stack>
  );
  return (
    <Screen wide={tablet} header={<TopBar closes title={title} right={change} />} footer={footer}>
      <Row fill align="stretch">
        <SpokenMenu slip={slip} />
        {tablet && <SlipPane slip={slip} />}
      </Row>
      {reviewing && (
        <Sheet title={title} onClose={() => setReviewing(false)} footer={<SlipButtons slip={slip} />}>
          <SlipContents slip={slip} />
        </Sheet>
      )}
    </Screen>
  );
}

function SlipPane({ slip }: { slip: Slip }) {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.pane} contentContainerStyle={styles.slip} keyboardShouldPersistTaps="handled">
      <Text role="heading" variant="heading">
        {t('orders.spoken.order')}
      </Text>
      <SlipContents slip={slip} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { flexGrow: 0, width: '45%', borderLeftWidth: 1, borderLeftColor: colors.rule },
  beneathPane: { width: '44%', alignSelf: 'flex-end' },
  slip: { gap: space.lg, padding: space.xl },
});
