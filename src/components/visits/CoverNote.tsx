import { localised } from '../../../domain/language';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { useShownPrice } from '../../store/menu/offers';
import { selectCover } from '../../store/menu/wares';
import { formatYen } from '../../utils/format';
import { Row, Stack, Text } from '../common';
import { WareThumbnail } from '../menu/wares/WareThumbnail';

function useCoverWords() {
  const { t, locale } = useTranslation();
  const shown = useShownPrice();
  const cover = useAppSelector(selectCover);
  return (
    cover && {
      cover,
      name: localised(cover, 'name', locale),
      description: localised(cover, 'description', locale),
      each: t('menu.cover.each', { price: formatYen(shown(cover.priceJpy)) }),
    }
  );
}

/** Tells of the bar's cover charge, if it has one, before a guest checks in. */
export function CoverNotice() {
  const { t } = useTranslation();
  const words = useCoverWords();
  if (!words) return null;
  return (
    <Text variant="small" color="heading" align="center">
      {t('menu.cover.notice', { name: words.name, each: words.each })}
    </Text>
  );
}

/** The cover as a line of an order that is about to be placed, for this many people. */
export function CoverNote({ due }: { due: number }) {
  const words = useCoverWords();
  if (!words || due === 0) return null;
  const { cover, name, description, each } = words;
  return (
    <Row accessible gap="md">
      <WareThumbnail ware={cover} size={56} />
      <Stack fill gap="xxs">
        <Text variant="strong">{`${name}\u00a0×\u00a0${due}`}</Text>
        {description ? <Text variant="small">{description}</Text> : null}
        <Text variant="small">{each}</Text>
      </Stack>
      <Text variant="strong">{formatYen(cover.priceJpy * due)}</Text>
    </Row>
  );
}
