import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { namesOf } from '../../../domain/catalogue/names';
import { localised } from '../../../domain/language';
import type { MenuItem } from '../../../domain/menu/records';
import { withTax } from '../../../domain/orders/totals';
import type { Reason, Suggestion } from '../../../domain/taste/suggest';
import { useLocale } from '../../i18n';
import { colors } from '../../theme';
import { formatYen, joinFacts } from '../../utils/format';
import { DesignationTag } from '../catalogue/DesignationTag';
import { SakeThumbnail } from '../catalogue/SakePicture';
import { Button, Card, Icon, Row, Stack, Tag, Tappable, Text, type IconName } from '../common';
import { reasonText } from './tasteWords';

const ICONS: Record<Reason['kind'], IconName> = {
  onTarget: 'checkmark-circle',
  near: 'checkmark-circle-outline',
  nearestLeft: 'compass-outline',
  unmapped: 'help-circle-outline',
  character: 'sparkles',
  food: 'restaurant',
  enjoyed: 'star',
  likeEnjoyed: 'star',
};

interface Props extends Suggestion {
  glass: MenuItem;
  best: boolean;
  onOpen: () => void;
  onAdd: () => void;
}

export function SuggestionCard({ sake, reasons, glass, best, onOpen, onAdd }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { primary, secondary } = namesOf(sake, locale);
  const notes = localised(sake, 'notes', locale);
  return (
    <Card color="stage" gap="md" style={[styles.card, best && styles.best]}>
      <Tappable onPress={onOpen}>
        <Row gap="md">
          <SakeThumbnail sake={sake} size={72} />
          <Stack fill gap="xxs">
            <Row wrap gap="xs">
              {best && <Tag label={t('taste.finder.best')} color="accent" textColor="heading" />}
              <DesignationTag designation={sake.designation} />
            </Row>
            <Text variant="strong">{primary}</Text>
            {secondary ? <Text variant="small">{secondary}</Text> : null}
          </Stack>
          <Icon name="chevron-forward" size={18} color="dim" />
        </Row>
      </Tappable>
      {notes ? (
        <Text color="heading" numberOfLines={3}>
          {notes}
        </Text>
      ) : null}
      <Stack gap="xs">
        {reasons.map((reason) => (
          <Row key={reason.kind} gap="sm">
            <Icon name={ICONS[reason.kind]} size={16} color="accentText" />
            <Text fill>{reasonText(t, locale, sake, reason)}</Text>
          </Row>
        ))}
      </Stack>
      <Row gap="sm">
        <Stack fill accessible>
          <Text variant="strong">{formatYen(withTax(glass.priceJpy))}</Text>
          <Text variant="caption">
            {joinFacts(t('common.ml', { ml: glass.servingMl }), t('common.taxIncluded'))}
          </Text>
        </Stack>
        <Button
          kind={best ? 'primary' : 'secondary'}
          size="small"
          icon="add"
          label={t('common.add')}
          aria-label={t('menu.list.add', { name: primary })}
          onPress={onAdd}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.rule },
  best: { borderColor: colors.accentText },
});
