import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Bottle } from '../../assets/art/Bottle';
import { useTranslation } from '../../i18n';
import { selectSakes } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectMenuSakeIds } from '../../store/menu/sorting';
import { useActiveVisit } from '../../store/visits/ownVisit';
import { colors, radius, space } from '../../theme';
import { Icon, Row, Stack, Tappable, Text } from '../common';
import { useOpenMenu } from './useOpenMenu';

const BOTTLES = 6;

/** The way to the Menu before check-in, after which the hero leads there. */
export function MenuPreview() {
  const { t } = useTranslation();
  const openMenu = useOpenMenu();
  const visit = useActiveVisit();
  const sakes = useAppSelector(selectSakes);
  const sakeIds = useAppSelector((state) => selectMenuSakeIds(state, null, 'rating'), shallowEqual);
  if (visit || sakeIds.length === 0) return null;
  const shown = sakeIds.slice(0, BOTTLES).flatMap((sakeId) => sakes[sakeId] ?? []);
  return (
    <Tappable onPress={openMenu} style={styles.card}>
      <Row gap="sm">
        <Stack fill gap="xxs">
          <Text variant="heading">{t('menu.list.title')}</Text>
          <Text variant="small">{t('menu.preview', { count: sakeIds.length })}</Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="dim" />
      </Row>
      <Row aria-hidden align="flex-end" justify="space-evenly" style={styles.plank}>
        {shown.map((sake) => (
          <Bottle key={sake.id} sake={sake} height={104} />
        ))}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.xl, borderRadius: radius.hero, backgroundColor: colors.tile },
  plank: { borderBottomWidth: space.xs, borderBottomColor: colors.strongRule },
});
