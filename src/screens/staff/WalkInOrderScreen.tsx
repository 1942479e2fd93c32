import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { sumOf } from '../../../domain/numbers';
import {
  Button,
  Loadable,
  Row,
  Screen,
  Sheet,
  Stack,
  Text,
  TopBar,
  useWideScreen,
} from '../../components/common';
import { useWalkInDraft, type WalkInDraft } from '../../components/orders/board/useWalkInDraft';
import { WalkInMenu } from '../../components/orders/board/WalkInMenu';
import { PlaceWalkInButton, WalkInSlip } from '../../components/orders/board/WalkInSlip';
import { ServingSheet } from '../../components/orders/cart/ServingSheet';
import { useFeedLoading } from '../../store/hooks';
import { useShownPrice } from '../../store/menu/offers';
import { lineAdded } from '../../store/orders/cart';
import { colors, space } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { formatYen, joinFacts } from '../../utils/format';

/** The slip lies beside the menu on a tablet, and in a sheet on a phone. */
export default function WalkInOrderScreen({ route }: ScreenProps<'WalkInOrder'>) {
  const { t } = useTranslation();
  const { tablet } = useWideScreen();
  const loading = useFeedLoading('menu', 'catalogue', 'settings');
  const [sakeId, setSakeId] = useState<string>();
  const [reviewing, setReviewing] = useState(false);
  const draft = useWalkInDraft(route.params?.seat ?? null, () => setReviewing(false));
  const shown = useShownPrice();
  const glasses = sumOf(draft.lines, (line) => line.qty);

  const reviewButton = !tablet && glasses > 0 && (
    <Button
      label={t('orders.walkIn.review', { count: glasses })}
      detail={formatYen(draft.totals.totalJpy)}
      onPress={() => setReviewing(true)}
    />
  );
  return (
    <Screen
      wide={tablet}
      header={<TopBar closes title={joinFacts(t('bar.routes.WalkInOrder'), draft.seat)} />}
      footer={reviewButton}
    >
      <Loadable {...loading}>
        <Row fill align="stretch">
          <WalkInMenu onChoose={setSakeId} />
          {tablet && <SlipPane draft={draft} />}
        </Row>
      </Loadable>
      {reviewing && (
        <Sheet
          title={t('orders.walkIn.order')}
          onClose={() => setReviewing(false)}
          footer={<PlaceWalkInButton draft={draft} />}
        >
          <WalkInSlip draft={draft} />
        </Sheet>
      )}
      {sakeId !== undefined && (
        <ServingSheet
          id={sakeId}
          lines={draft.lines}
          onClose={() => setSakeId(undefined)}
          renderButtons={(line, disabled) => (
            <Button
              label={t('orders.walkIn.add')}
              detail={formatYen(shown(line.unitPriceJpy * line.qty))}
              disabled={disabled || draft.busy}
              onPress={() => {
                draft.edit(lineAdded(line));
                setSakeId(undefined);
              }}
            />
          )}
        />
      )}
    </Screen>
  );
}

function SlipPane({ draft }: { draft: WalkInDraft }) {
  const { t } = useTranslation();
  return (
    <Stack style={styles.pane}>
      <ScrollView contentContainerStyle={styles.slip} keyboardShouldPersistTaps="handled">
        <Text role="heading" variant="heading">
          {t('orders.walkIn.order')}
        </Text>
        <WalkInSlip draft={draft} />
      </ScrollView>
      <Stack gap="sm" padding="xl">
        <PlaceWalkInButton draft={draft} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  pane: { width: '45%', borderLeftWidth: 1, borderLeftColor: colors.rule },
  slip: { gap: space.lg, padding: space.xl },
});
