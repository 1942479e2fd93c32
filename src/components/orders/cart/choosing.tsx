import type { ReactNode } from 'react';
import type { RequestedLine } from '../../../../domain/orders/lines';
import { MAX_LINES, MAX_QTY } from '../../../../domain/orders/records';
import { useTranslation } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectMenu } from '../../../store/menu/offers';
import { findLine, type CartLine } from '../../../store/orders/cart';
import { cartLineFor } from '../../../store/orders/checkout';
import { Button, Callout, Stack, Text } from '../../common';

// What the sheets for a glass and for a ware have in common.

export interface Basket {
  /** What has been chosen already, which limits how much more can be. */
  lines: readonly CartLine[];
  renderButtons: (line: CartLine, disabled: boolean) => ReactNode;
}

/** What, if anything, keeps a line from joining these. */
export function roomFor(lines: readonly CartLine[], line: CartLine) {
  const held = findLine(lines, line)?.qty ?? 0;
  const tooMany = held + line.qty > MAX_QTY;
  const full = held === 0 && lines.length >= MAX_LINES;
  return { held, tooMany, full, fits: !tooMany && !full };
}

export function BasketButtons({ wanted, lines, renderButtons }: Basket & { wanted: RequestedLine }) {
  const { t } = useTranslation();
  const line = cartLineFor(useAppSelector(selectMenu), wanted);
  if (!line) return <Button disabled label={t('common.soldOut')} />;
  const { held, tooMany, full, fits } = roomFor(lines, line);
  return (
    <>
      {tooMany && <Callout text={t('orders.serving.tooMany', { limit: MAX_QTY, count: held })} />}
      {full && <Callout text={t('orders.serving.cartFull')} />}
      {renderButtons(line, !fits)}
    </>
  );
}

export function Choice({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Stack gap="sm">
      <Text>{label}</Text>
      {children}
    </Stack>
  );
}
