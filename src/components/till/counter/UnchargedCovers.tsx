import { sumOf } from '../../../../domain/numbers';
import { useOnline } from '../../../context/online';
import { useTranslation } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { useShownPrice } from '../../../store/menu/offers';
import { selectCover } from '../../../store/menu/wares';
import { formatYen, joinFacts } from '../../../utils/format';
import { Button, Card, Text } from '../../common';
import { useQuickOperation } from '../../orders/board/useQuickOperation';
import type { OpenBill } from './useBill';

/** Offers to bill the cover of those at the table who ordered nothing themselves. */
export function UnchargedCovers({ bill }: { bill: OpenBill }) {
  const { t } = useTranslation();
  const online = useOnline();
  const shown = useShownPrice();
  const cover = useAppSelector(selectCover);
  const { run, busy } = useQuickOperation('chargeCovers');
  const { uncharged } = bill;
  if (!cover || uncharged.length === 0) return null;

  const holderIds = uncharged.map(({ holderId }) => holderId);
  const dues = uncharged.map(({ covers }) => covers.heads - covers.charged);
  return (
    <Card color="banner" padding="md" gap="sm">
      <Text color="heading">
        {t('menu.cover.uncharged', {
          names: joinFacts(...uncharged.map(({ guestName }) => guestName ?? t('visits.walkInGuest'))),
        })}
      </Text>
      <Button
        kind="secondary"
        size="small"
        label={t('menu.cover.chargeNow', { due: sumOf(dues, (due) => due) })}
        detail={formatYen(sumOf(dues, (due) => shown(cover.priceJpy * due)))}
        busy={busy}
        disabled={!online}
        onPress={() => {
          bill.awaitCovers(holderIds);
          return run({ holderIds });
        }}
      />
    </Card>
  );
}
