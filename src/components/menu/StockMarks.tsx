import { StyleSheet } from 'react-native';
import { daysOpen } from '../../../domain/menu/newness';
import type { Offer } from '../../../domain/menu/records';
import { isInStock } from '../../../domain/menu/servings';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { newId } from '../../device/ids';
import { useTranslation } from '../../i18n';
import { selectSettings } from '../../store/bar';
import { useAppSelector } from '../../store/hooks';
import { serverNow } from '../../store/sync/device';
import { space } from '../../theme';
import { Pill, Row } from '../common';
import { useQuickOperation } from '../orders/board/useQuickOperation';

/** Whether the bar recommends a sake, and how long its bottle has been open. */
export function StockMarks({ name, offer }: { name: string; offer: Offer }) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const online = useOnline();
  const pick = useQuickOperation('setHousePick');
  const bottle = useQuickOperation('openBottle');
  const days = useAppSelector((state) => daysOpen(offer, selectSettings(state), serverNow(state)));
  const { sakeId, housePick } = offer;
  const age = days ? t('menu.bottle.days', { count: days }) : t('menu.bottle.today');

  async function openBottle() {
    const question = {
      title: t('menu.bottle.question', { name }),
      message: t('menu.bottle.effect'),
      confirmLabel: t('menu.bottle.confirm'),
    };
    if (await confirm(question)) await bottle.run({ editId: newId(), sakeId });
  }

  return (
    <Row wrap style={styles.marks}>
      <Pill
        role="checkbox"
        aria-checked={housePick}
        label={t('menu.marks.housePick')}
        trailingIcon={housePick ? 'star' : 'star-outline'}
        selected={housePick}
        disabled={!online}
        onPress={() => pick.run({ sakeId, housePick: !housePick })}
      />
      {offer.items.some(isInStock) && (
        <Pill
          label={days === null ? t('menu.bottle.open') : age}
          trailingIcon={days === null ? 'add' : 'refresh'}
          disabled={!online}
          onPress={openBottle}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  marks: { columnGap: space.sm },
});
