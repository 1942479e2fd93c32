import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { localised } from '../../../../domain/language';
import type { Category, Ware } from '../../../../domain/menu/records';
import { FLIGHTS, waresIn } from '../../../../domain/menu/wares';
import { useOnline } from '../../../context/online';
import { useTranslation } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectMenu, useShownPrice } from '../../../store/menu/offers';
import { selectCategories } from '../../../store/menu/wares';
import { space } from '../../../theme';
import { formatYen, joinFacts } from '../../../utils/format';
import { Button, IconButton, PictureRow, Row, Stack, Text, Toggle } from '../../common';
import { useQuickOperation } from '../../orders/board/useQuickOperation';
import { useWareWords } from '../wares/useWareWords';
import { WaresLeft } from '../wares/WaresLeft';
import { WareThumbnail } from '../wares/WareThumbnail';
import { CategorySheet } from './CategorySheet';

/** Every flight and item, on the menu or off it, as the menu groups them. */
export function WareStock() {
  const { t } = useTranslation();
  const categories = useAppSelector(selectCategories);
  const [editing, setEditing] = useState<{ category?: Category }>();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <WareGroup />
      {categories.map((category) => (
        <WareGroup key={category.id} category={category} onEdit={() => setEditing({ category })} />
      ))}
      <Stack padding="lg">
        <Button
          kind="secondary"
          icon="add"
          label={t('menu.editor.newCategory')}
          onPress={() => setEditing({})}
        />
      </Stack>
      {editing && <CategorySheet {...editing} onClose={() => setEditing(undefined)} />}
    </ScrollView>
  );
}

/** A category's items, or with none, the flights. */
function WareGroup({ category, onEdit }: { category?: Category; onEdit?: () => void }) {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const sectionId = category?.id ?? FLIGHTS;
  const wares = useAppSelector((state) => waresIn(selectMenu(state), sectionId), shallowEqual);
  const name = category ? localised(category, 'name', locale) : t('menu.wares.flights');
  return (
    <>
      <Row style={styles.heading}>
        <Text role="heading" variant="heading" fill>
          {name}
        </Text>
        {onEdit && (
          <IconButton
            icon="create-outline"
            size={22}
            color="dim"
            label={t('menu.editor.edit', { name })}
            onPress={onEdit}
          />
        )}
        <Button
          kind="plain"
          size="small"
          icon="add"
          label={t('common.add')}
          aria-label={t('menu.editor.addTo', { name })}
          onPress={() => navigation.navigate('WareEditor', { sectionId })}
        />
      </Row>
      {wares.length === 0 && (
        <Text color="dim" style={styles.empty}>
          {t(category ? 'menu.editor.noItems' : 'menu.editor.noFlights')}
        </Text>
      )}
      {wares.map((ware) => (
        <StockedWare key={ware.id} ware={ware} />
      ))}
    </>
  );
}

function StockedWare({ ware }: { ware: Ware }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const shown = useShownPrice();
  const toggle = useQuickOperation('setWareOnMenu');
  const { name, size } = useWareWords(ware);
  const wareId = ware.id;
  return (
    <PictureRow
      picture={<WareThumbnail ware={ware} size={48} />}
      onPress={() => navigation.navigate('WareEditor', { wareId })}
      action={
        <Toggle
          label={t('menu.stock.onMenu', { name })}
          value={ware.onMenu}
          disabled={!online}
          onChange={(onMenu) => toggle.run({ wareId, onMenu })}
        />
      }
    >
      <Text variant="strong">{name}</Text>
      <Text variant="small">{joinFacts(formatYen(shown(ware.priceJpy)), size)}</Text>
      <WaresLeft wareId={wareId} />
    </PictureRow>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingLeft: space.lg },
  empty: { paddingHorizontal: space.lg },
});
