import { localised, type Bilingual } from '../../../../domain/language';
import type { Seller } from '../../../../domain/till/sellers';
import { useLocale, useTranslation } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectWare } from '../../../store/menu/wares';
import { formatNumber, formatYen, joinFacts } from '../../../utils/format';
import { SakeThumbnail } from '../../catalogue/SakePicture';
import { Row, Section, Stack, Text } from '../../common';
import { WareThumbnail } from '../../menu/wares/WareThumbnail';

const BEST_SELLERS = 10;

interface Props extends Pick<Seller, 'id' | 'sakeId'> {
  name: Bilingual<'name'>;
  detail?: string;
  figure: string;
}

export function SellerRow({ id, sakeId, name, detail, figure }: Props) {
  const ware = useAppSelector((state) => selectWare(state, id));
  return (
    <Row accessible gap="md">
      {sakeId ? <SakeThumbnail sake={{ ...name, id }} size={48} /> : <WareThumbnail ware={ware} size={48} />}
      <Stack fill>
        <Text variant="label">{localised(name, 'name', useLocale())}</Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </Stack>
      <Text color="heading">{figure}</Text>
    </Row>
  );
}

export function BestSellers({ sellers }: { sellers: readonly Seller[] }) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('till.closing.bestSellers')}
      right={<Text variant="small">{t('till.closing.beforeTax')}</Text>}
    >
      {sellers.slice(0, BEST_SELLERS).map(({ id, sakeId, nameSnapshot, servings, ml, subtotalJpy }) => (
        <SellerRow
          key={id}
          id={id}
          sakeId={sakeId}
          name={nameSnapshot}
          detail={joinFacts(
            t('till.closing.sold', { servings }),
            ml > 0 && t('common.ml', { ml: formatNumber(ml) }),
          )}
          figure={formatYen(subtotalJpy)}
        />
      ))}
    </Section>
  );
}
