import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ImportPreview, MenuListing, PreviewedChange } from '../../../../domain/catalogue/import/types';
import type { Remark } from '../../../../domain/catalogue/sheet/types';
import { useTranslation } from '../../../i18n';
import { colors, radius, space } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { Callout, List, Question, Row, Stack, Tappable, Text } from '../../common';
import { OfferRow } from '../../menu/MenuRow';
import { IconLine } from './IconLine';
import { ChangeRow, RemarkRow } from './PreviewRows';

const TABS = ['menu', 'added', 'changed', 'problems', 'adjustments'] as const;
type Tab = (typeof TABS)[number];

const FACTS = [
  ['unchanged', 'checkmark-done-outline'],
  ['newBreweries', 'home-outline'],
  ['joiningMenu', 'restaurant-outline'],
  ['keptStock', 'cube-outline'],
  ['withoutReading', 'language-outline'],
] as const;

function CountTab({
  tab,
  count,
  selected,
  onPress,
}: {
  tab: Tab;
  count: number;
  selected: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const color = tab === 'problems' ? 'warning' : 'heading';
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tab, selected && styles.selected]}
    >
      <Text variant="heading" color={count > 0 ? color : 'dim'}>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color={selected ? 'lavender' : 'dim'}>
        {t(`catalogue.import.preview.${tab}`)}
      </Text>
    </Tappable>
  );
}

export function PreviewStep({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState(
    (['menu', 'problems', ...TABS] as const).find((name) => preview[name].count > 0) ?? 'added',
  );
  const { count, first } = preview[tab];
  const question = preview.toSave > 0 ? 'title' : 'nothing';

  const summary = (
    <Stack gap="lg" style={styles.summary}>
      <Question
        title={t(`catalogue.import.preview.${question}`)}
        hint={t(`catalogue.import.preview.${question}Hint`)}
      />
      <Stack gap="sm">
        {FACTS.filter(([fact]) => preview[fact] > 0).map(([fact, icon]) => (
          <IconLine
            key={fact}
            icon={icon}
            text={t(`catalogue.import.preview.${fact}`, { count: preview[fact] })}
          />
        ))}
      </Stack>
      {preview.problems.count > 0 && (
        <Callout tone="warning" text={t('catalogue.import.preview.seeProblems')} />
      )}
      <Row role="tablist" wrap gap="xs" align="stretch">
        {TABS.map((name) => (
          <CountTab
            key={name}
            tab={name}
            count={preview[name].count}
            selected={name === tab}
            onPress={() => setTab(name)}
          />
        ))}
      </Row>
    </Stack>
  );
  const ending = (text: string) => (
    <Stack padding="section">
      <Text color="dim" align="center">
        {text}
      </Text>
    </Stack>
  );

  return (
    <List<MenuListing | PreviewedChange | Remark>
      data={first}
      ListHeaderComponent={summary}
      ListEmptyComponent={ending(t('catalogue.import.preview.empty'))}
      ListFooterComponent={
        count > first.length
          ? ending(t('catalogue.import.preview.more', { more: count - first.length }))
          : null
      }
      renderItem={({ item }) => {
        if ('code' in item)
          return <RemarkRow remark={item} color={tab === 'problems' ? 'warning' : 'info'} />;
        return 'offer' in item ? <OfferRow {...item} /> : <ChangeRow change={item} />;
      }}
    />
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.xl, paddingBottom: space.xs },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.selected },
});
