import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { namesOf } from '../../../../domain/catalogue/names';
import type { Offer } from '../../../../domain/menu/records';
import { firstServing, isInStock, type ServingChoice } from '../../../../domain/menu/servings';
import { MAX_LINES, MAX_QTY } from '../../../../domain/orders/records';
import { useLocale } from '../../../i18n';
import { selectSake } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { selectMenuOffer } from '../../../store/menu/offers';
import { findLine, type CartLine } from '../../../store/orders/cart';
import { Button, Callout, Sheet } from '../../common';
import { ServingPicker } from './ServingPicker';

interface Basket {
  /** What has been chosen already, which limits how much more can be. */
  lines: readonly CartLine[];
  renderButtons: (line: CartLine, disabled: boolean) => ReactNode;
}

interface Props extends Basket {
  sakeId: string;
  onClose: () => void;
}

function toCartLine({ sakeId, items }: Offer, serving: ServingChoice): CartLine | undefined {
  const item = items.filter(isInStock).find(({ id }) => id === serving.menuItemId);
  return item && { ...serving, sakeId, servingMl: item.servingMl, unitPriceJpy: item.priceJpy };
}

/** Chooses one serving of a sake from the live menu. */
export function ServingSheet({ sakeId, onClose, ...basket }: Props) {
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
        <Callout tone="warning" text={t('orders.serving.offMenu')} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} footer={<Footer line={toCartLine(offer, serving)} {...basket} />}>
      <ServingPicker sake={sake} offer={offer} value={serving} onChange={setServing} />
    </Sheet>
  );
}

function Footer({ line, lines, renderButtons }: Basket & { line: CartLine | undefined }) {
  const { t } = useTranslation();
  if (!line) return <Button disabled label={t('common.soldOut')} />;
  const held = findLine(lines, line)?.qty ?? 0;
  const tooMany = held + line.qty > MAX_QTY;
  const full = held === 0 && lines.length >= MAX_LINES;
  return (
    <>
      {tooMany && <Callout text={t('orders.serving.tooMany', { limit: MAX_QTY, count: held })} />}
      {full && <Callout text={t('orders.serving.cartFull')} />}
      {renderButtons(line, tooMany || full)}
    </>
  );
}
