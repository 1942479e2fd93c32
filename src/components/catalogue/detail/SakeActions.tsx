import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Sake } from '../../../../domain/catalogue/records';
import { isInStock, leadItem } from '../../../../domain/menu/servings';
import { useTranslation } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectRating } from '../../../store/journal/ratings';
import { selectMenuOffer, useShownPrice } from '../../../store/menu/offers';
import { formatYen, joinFacts } from '../../../utils/format';
import { Button, ButtonPair, Row, Text } from '../../common';
import { AddToCartSheet } from '../../orders/cart/AddToCartSheet';
import { CartButton } from '../../orders/cart/CartButton';

export function SakeActions({ sake: { id: sakeId, archived } }: { sake: Sake }) {
  const { t } = useTranslation();
  const shown = useShownPrice();
  const navigation = useNavigation();
  const [adding, setAdding] = useState(false);
  const offer = useAppSelector((state) => selectMenuOffer(state, sakeId));
  const rating = useAppSelector((state) => selectRating(state, sakeId));
  const item = offer && leadItem(offer);
  const whyNot = item
    ? t('common.soldOut')
    : t(archived ? 'catalogue.detail.archived' : 'catalogue.detail.offMenu');
  const rate = {
    icon: rating ? 'star' : 'star-outline',
    label: t(rating ? 'catalogue.detail.editRating' : 'catalogue.detail.rate'),
    onPress: () => navigation.navigate('Rate', { sakeId }),
  } as const;
  return (
    <>
      <CartButton kind="secondary" />
      {item && isInStock(item) ? (
        <ButtonPair
          minor={rate}
          main={{
            label: joinFacts(t('orders.serving.addToCart'), formatYen(shown(item.priceJpy))),
            onPress: () => setAdding(true),
          }}
        />
      ) : (
        <Row gap="md">
          <Button {...rate} />
          <Text align="center" fill>
            {whyNot}
          </Text>
        </Row>
      )}
      {adding && <AddToCartSheet id={sakeId} onClose={() => setAdding(false)} />}
    </>
  );
}
