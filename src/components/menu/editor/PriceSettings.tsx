import { useState } from 'react';
import { shownPrice } from '../../../../domain/orders/totals';
import { useTranslation } from '../../../i18n';
import { useAppSelector, useFeedLoading } from '../../../store/hooks';
import { selectPricing } from '../../../store/menu/offers';
import { selectCover } from '../../../store/menu/wares';
import { formatYen } from '../../../utils/format';
import { LinkCard, Loadable, Section } from '../../common';
import { PricingSheet } from '../PricingSheet';
import { CoverSheet } from './CoverSheet';

/** The bar's settings that live with its menu. Each is saved in its own sheet. */
export function PriceSettings() {
  const { t } = useTranslation();
  const pricing = useAppSelector(selectPricing);
  const cover = useAppSelector(selectCover);
  const [open, setOpen] = useState<'pricing' | 'cover'>();
  const close = () => setOpen(undefined);
  return (
    <Section title={t('menu.pricing.title')}>
      <Loadable {...useFeedLoading('menu')}>
        <LinkCard
          icon="pricetag-outline"
          title={t('menu.pricing.label')}
          line={t(`menu.pricing.${pricing.pricesIncludeTax ? 'included' : 'added'}.label`)}
          onPress={() => setOpen('pricing')}
        />
        <LinkCard
          icon="restaurant-outline"
          title={t('menu.cover.title')}
          line={
            cover
              ? t('menu.cover.each', { price: formatYen(shownPrice(cover.priceJpy, pricing)) })
              : t('menu.cover.none')
          }
          onPress={() => setOpen('cover')}
        />
      </Loadable>
      {open === 'pricing' && <PricingSheet onClose={close} />}
      {open === 'cover' && <CoverSheet onClose={close} />}
    </Section>
  );
}
