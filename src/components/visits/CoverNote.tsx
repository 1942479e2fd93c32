import { useTranslation } from 'react-i18next';
import { localised } from '../../../domain/language';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { useShownPrice } from '../../store/menu/offers';
import { selectCover } from '../../store/menu/wares';
import { formatYen } from '../../utils/format';
import { Row, Stack, Text } from '../common';
import { WareThumbnail } from '../menu/wares/WareThumbnail';

/** Tells of the bar's cover charge, if it has one. With `due`, it is a line of the order for that many people. */
export function CoverNote({ due }: { due?: number }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const shown = useShownPrice();
  const cover = useAppSelector(selectCover);
  if (!cover || due === 0) return null;
  const name = localised(cover, 'name', locale);
  const description = localised(cover, 'description', locale);
  return (
    <Row accessible gap="md">
      <WareThumbnail ware={cover} size={56} />
      <Stack fill gap="xxs">
        <Text variant="strong">{due ? `${name}\u00a0×\u00a0${due}` : name}</Text>
        <Text variant="small" color="body">
          {t('menu.cover.each', { price: formatYen(shown(cover.priceJpy)) })}
        </Text>
        <Text variant="small">{t('menu.cover.once')} </Text>
        {description ? <Text variant="small">{description}</Text> : null}
      </Stack>
      {due ? <Text variant="strong">{formatYen(cover.priceJpy * due)}</Text> : null}
    </Row>
  );
}
