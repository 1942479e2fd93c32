import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { namesOf } from '../../../../domain/catalogue/names';
import type { Sake } from '../../../../domain/catalogue/records';
import type { Offer } from '../../../../domain/menu/records';
import { MAX_LINES, MAX_QTY } from '../../../../domain/orders/records';
import { totalsOf } from '../../../../domain/orders/totals';
import { Button, Callout, Sheet } from '../../../components/common';
import { ButtonPair } from '../../../components/ordering/ButtonPair';
import { ServingPicker } from '../../../components/ordering/ServingPicker';
import { useDialogs } from '../../../context/dialogs';
import { hapticTap } from '../../../device/haptics';
import { useLocale } from '../../../i18n';
import { selectMenuOffer, selectSake } from '../../../store/bar';
import { findLine, lineAdded, selectCartLines, type CartLine } from '../../../store/cart';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useActiveVisit } from '../../../store/visit';
import { formatYen, joinFacts } from '../../../utils/format';
import { firstServing, isInStock, type Serving } from '../../../utils/servings';

function toCartLine(sake: Sake, offer: Offer, serving: Serving): CartLine | undefined {
  const item = offer.items.filter(isInStock).find(({ id }) => id === serving.menuItemId);
  return item && { ...serving, sakeId: sake.id, servingMl: item.servingMl, unitPriceJpy: item.priceJpy };
}

export function AddToCartSheet({ sakeId, onClose }: { sakeId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const sake = useAppSelector((state) => selectSake(state, sakeId));
  const offer = useAppSelector((state) => selectMenuOffer(state, sakeId));
  const [serving, setServing] = useState(() => sake && offer && firstServing(sake, offer));
  if (!sake) return null;

  const title = namesOf(sake, locale).primary;
  if (!offer || !serving) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Callout tone="warning" text={t('ordering.serving.offMenu')} />
      </Sheet>
    );
  }
  const line = toCartLine(sake, offer, serving);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        line ? <AddButtons line={line} onAdded={onClose} /> : <Button disabled label={t('common.soldOut')} />
      }
    >
      <ServingPicker sake={sake} offer={offer} value={serving} onChange={setServing} />
    </Sheet>
  );
}

function AddButtons({ line, onAdded }: { line: CartLine; onAdded: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { toast } = useDialogs();
  const visit = useActiveVisit();
  const lines = useAppSelector(selectCartLines);
  const held = findLine(lines, line)?.qty ?? 0;
  const tooMany = held + line.qty > MAX_QTY;
  const cartFull = held === 0 && lines.length >= MAX_LINES;

  function addThen(next: () => void) {
    dispatch(lineAdded(line));
    hapticTap();
    onAdded();
    next();
  }

  return (
    <>
      {tooMany && <Callout text={t('ordering.serving.tooMany', { limit: MAX_QTY, count: held })} />}
      {cartFull && <Callout text={t('ordering.serving.cartFull')} />}
      <ButtonPair
        minor={{
          label: t('ordering.serving.addToCart'),
          disabled: tooMany || cartFull,
          onPress: () => addThen(() => toast(t('ordering.serving.added'))),
        }}
        main={{
          label: joinFacts(t('ordering.serving.orderNow'), formatYen(totalsOf([line]).totalJpy)),
          disabled: tooMany || cartFull,
          onPress: () => addThen(() => navigation.navigate(visit ? 'Cart' : 'CheckIn')),
        }}
      />
    </>
  );
}
