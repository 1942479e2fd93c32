import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sake } from '../../../../domain/catalogue/records';
import { isInStock, leadItem } from '../../../../domain/menu/servings';
import { withTax } from '../../../../domain/orders/totals';
import { Button, ButtonPair, Row, Text } from '../../../components/common';
import { selectMenuOffer } from '../../../store/bar';
import { useAppSelector } from '../../../store/hooks';
import { selectRating } from '../../../store/ratings';
import { formatYen, joinFacts } from '../../../utils/format';
import { AddToCartSheet } from '../ordering/AddToCartSheet';
import { CartButton } from '../ordering/CartButton';

export function SakeActions({ sake: { id: sakeId, archived } }: { sake: Sake }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [adding, setAdding] = useState(false);
  const offer = useAppSelector((state) => selectMenuOffer(state, sakeId));
  const rating = useAppSelector((state) => selectRating(state, sakeId));
  const item = offer && leadItem(offer);
  const whyNot = item
    ? t('common.soldOut')
    : t(archived ? 'discover.detail.archived' : 'discover.detail.offMenu');
  const rate = {
    icon: rating ? 'star' : 'star-outline',
    label: t(rating ? 'discover.detail.editRating' : 'discover.detail.rate'),
    onPress: () => navigation.navigate('Rate', { sakeId }),
  } as const;
  return (
    <>
      <CartButton kind="secondary" />
      {item && isInStock(item) ? (
        <ButtonPair
          minor={rate}
          main={{
            label: joinFacts(t('ordering.serving.addToCart'), formatYen(withTax(item.priceJpy))),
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
      {adding && <AddToCartSheet sakeId={sakeId} onClose={() => setAdding(false)} />}
    </>
  );
}
