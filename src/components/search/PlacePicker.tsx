import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  PLACES,
  prefecturesIn,
  REGION_NAMES,
  REGIONS,
  type Prefecture,
  type Region,
} from '../../../domain/catalogue/places';
import { localised } from '../../../domain/language';
import { useTranslation } from '../../i18n';
import { colors, space } from '../../theme';
import { termOptions } from '../catalogue/termOptions';
import { Chip, ChipChecklist, Row, Stack, Tag, Tappable, Text } from '../common';

interface Props {
  value: readonly Prefecture[];
  onChange: (prefectures: Prefecture[]) => void;
}

/** Regions on a side rail, and the open region's prefectures beside it. */
export function PlacePicker({ value, onChange }: Props) {
  const { t, locale } = useTranslation();
  const [open, setOpen] = useState<Region>(value[0] ? PLACES[value[0]].region : 'tohoku');
  const chosenIn = (region: Region) => value.filter((code) => PLACES[code].region === region).length;
  const here = prefecturesIn(open);
  const elsewhere = value.filter((code) => !here.includes(code));
  const whole = chosenIn(open) === here.length;
  return (
    <Row fill align="stretch">
      <ScrollView style={styles.rail}>
        <Stack role="tablist">
          {REGIONS.map((region) => (
            <Tappable
              key={region}
              role="tab"
              aria-selected={region === open}
              onPress={() => setOpen(region)}
              style={[styles.region, region === open && styles.open]}
            >
              <Text variant={region === open ? 'label' : 'body'} fill>
                {localised(REGION_NAMES[region], 'name', locale)}
              </Text>
              {chosenIn(region) > 0 && <Tag label={String(chosenIn(region))} color="accentText" />}
            </Tappable>
          ))}
        </Stack>
      </ScrollView>
      <ScrollView style={styles.pane} contentContainerStyle={styles.chips}>
        {here.length > 1 && (
          <Chip
            role="checkbox"
            label={t('search.filters.wholeRegion', {
              region: localised(REGION_NAMES[open], 'name', locale),
            })}
            selected={whole}
            onPress={() => onChange(whole ? elsewhere : [...elsewhere, ...here])}
          />
        )}
        <ChipChecklist options={termOptions(here, PLACES, locale)} value={value} onChange={onChange} />
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { width: '36%', flexGrow: 0, flexShrink: 0, backgroundColor: colors.stage },
  region: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.lg,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderLeftWidth: 4,
    borderLeftColor: colors.clear,
  },
  open: { borderLeftColor: colors.accentText, backgroundColor: colors.page },
  pane: { flex: 1 },
  chips: { gap: space.lg, padding: space.lg },
});
