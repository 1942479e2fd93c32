import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { namesOf } from '../../../../domain/catalogue/names';
import type { Sake } from '../../../../domain/catalogue/records';
import { TEMPERATURES, type Temperature } from '../../../../domain/catalogue/vocabulary';
import type { Offer } from '../../../../domain/menu/records';
import { firstServing, isInStock, type ServingChoice } from '../../../../domain/menu/servings';
import { guestPicks } from '../../../../domain/menu/wares';
import { useTranslation } from '../../../i18n';
import { selectSakeAsServed } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { selectMenuOffer, useShownPrice } from '../../../store/menu/offers';
import { selectWare } from '../../../store/menu/wares';
import { formatYen, joinFacts } from '../../../utils/format';
import { plainTemperature, temperatureName } from '../../../utils/orderText';
import { Callout, Chip, ChipGrid, NumberCircles, Row, Sheet, Stack, Text } from '../../common';
import { BasketButtons, Choice, type Basket } from './choosing';
import { PickSheet, WareSheet } from './WareSheet';

interface Props extends Basket {
  onClose: () => void;
}

export interface Choosable {
  /** A sake's or a ware's. */
  id: string;
  /** The sakes to start from, for a flight that the guest picks. */
  picked?: string[];
}

/** Chooses one line from the live menu. */
export function ServingSheet({ id, picked, ...props }: Props & Choosable) {
  const ware = useAppSelector((state) => selectWare(state, id));
  if (!ware) return <GlassSheet sakeId={id} {...props} />;
  if (ware.kind === 'flight' && guestPicks(ware))
    return <PickSheet flight={ware} picked={picked} {...props} />;
  return <WareSheet ware={ware} {...props} />;
}

function GlassSheet({ sakeId, onClose, ...basket }: Props & { sakeId: string }) {
  const { t, locale } = useTranslation();
  const sake = useAppSelector((state) => selectSakeAsServed(state, sakeId));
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
    <Sheet
      title={title}
      onClose={onClose}
      footer={<BasketButtons wanted={{ ...serving, sakeIds: [sakeId] }} {...basket} />}
    >
      <ServingPicker sake={sake} offer={offer} value={serving} onChange={setServing} />
    </Sheet>
  );
}

interface ServingPickerProps {
  sake: Sake;
  offer: Offer;
  value: ServingChoice;
  onChange: (value: ServingChoice) => void;
}

/** Size, quantity and temperature. Low stock warns but never caps the quantity: the server decides. */
function ServingPicker({ sake, offer, value, onChange }: ServingPickerProps) {
  const { t } = useTranslation();
  const shown = useShownPrice();
  const left = offer.items.find((item) => item.id === value.menuItemId)?.stockServings ?? 0;
  return (
    <Stack gap="xl">
      <Choice label={joinFacts(t('orders.serving.size'), t('common.taxIncluded'))}>
        <Row wrap gap="sm" align="stretch">
          {offer.items.map((item) => (
            <Chip
              key={item.id}
              label={`${t('common.ml', { ml: item.servingMl })}\n${formatYen(shown(item.priceJpy))}`}
              detail={
                isInStock(item) ? t('menu.list.left', { count: item.stockServings }) : t('common.soldOut')
              }
              selected={item.id === value.menuItemId}
              disabled={!isInStock(item)}
              onPress={() => onChange({ ...value, menuItemId: item.id })}
              style={styles.size}
            />
          ))}
        </Row>
      </Choice>
      <Choice label={t('orders.serving.quantity')}>
        <NumberCircles
          label={t('orders.serving.quantity')}
          value={value.qty}
          onChange={(qty) => onChange({ ...value, qty })}
        />
        {left > 0 && value.qty > left && (
          <Callout tone="warning" text={t('orders.serving.fewLeft', { count: left })} />
        )}
      </Choice>
      {sake.temperatures.length > 0 && (
        <Choice label={t('orders.serving.temperature')}>
          <TemperaturePicker
            offered={sake.temperatures}
            value={value.temperature}
            onChange={(temperature) => onChange({ ...value, temperature })}
          />
        </Choice>
      )}
    </Stack>
  );
}

interface TemperaturePickerProps {
  offered: readonly Temperature[];
  value: Temperature | null;
  onChange: (value: Temperature) => void;
}

/** The temperatures offered, coldest first, and what the chosen one's traditional name means. */
function TemperaturePicker({ offered, value, onChange }: TemperaturePickerProps) {
  const { t, locale } = useTranslation();
  const options = TEMPERATURES.filter((temperature) => offered.includes(temperature)).map((temperature) => ({
    value: temperature,
    label: temperatureName(temperature, locale),
    detail: plainTemperature(temperature, t),
  }));
  return (
    <Stack gap="sm">
      <ChipGrid label={t('orders.serving.temperature')} options={options} value={value} onChange={onChange} />
      {value && (
        <Text variant="small" aria-live="polite">
          {t(`orders.temperatures.${value}.story`)}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  size: { flexGrow: 1, minWidth: '30%' },
});
