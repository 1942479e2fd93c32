import { useState } from 'react';
import { hasOrdered, MAX_HEADS } from '../../../domain/visits/covers';
import type { Party } from '../../../domain/visits/parties';
import { useOnline } from '../../context/online';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { useShownPrice } from '../../store/menu/offers';
import { selectCover } from '../../store/menu/wares';
import { formatYen } from '../../utils/format';
import { Button, Card, Row, Stack, Stepper, Text } from '../common';
import { useQuickOperation } from '../orders/board/useQuickOperation';

/** For staff: how many of a party pay the cover. Nothing at a bar that has none. */
export function HeadCount({ party: { visit, orders } }: { party: Party }) {
  const { t } = useTranslation();
  const online = useOnline();
  const shown = useShownPrice();
  const cover = useAppSelector(selectCover);
  const { run, busy } = useQuickOperation('setHeadCount');
  const [counted, setCounted] = useState<number>();
  if (!cover || !visit) return null;

  const { holderId, covers } = visit;
  const heads = Math.max(counted ?? covers.heads, covers.charged);
  const due = hasOrdered(visit, orders) ? heads - covers.charged : 0;
  const save = async () => (await run({ holderId, heads })) && setCounted(undefined);
  return (
    <Card padding="md" gap="sm">
      <Row gap="md">
        <Stack fill>
          <Text variant="label">{t('menu.cover.heads')}</Text>
          <Text variant="caption">
            {t(covers.charged > 0 ? 'menu.cover.onBill' : 'menu.cover.toWaive', { charged: covers.charged })}
          </Text>
        </Stack>
        <Stepper
          name={t('menu.cover.heads')}
          value={heads}
          min={covers.charged}
          max={MAX_HEADS}
          onStep={(step) => setCounted(heads + step)}
        />
      </Row>
      {(due > 0 || heads !== covers.heads) && (
        <Button
          kind="secondary"
          size="small"
          label={due > 0 ? t('menu.cover.chargeNow', { due }) : t('common.save')}
          detail={due > 0 ? formatYen(shown(cover.priceJpy * due)) : undefined}
          busy={busy}
          disabled={!online}
          onPress={save}
        />
      )}
    </Card>
  );
}
