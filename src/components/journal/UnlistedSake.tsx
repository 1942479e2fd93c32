import { useDeferredValue } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { EntryFields } from '../../../domain/journal/schemas';
import { lengthOf } from '../../../domain/text';
import { useTranslation } from '../../i18n';
import { selectBreweries, selectUnarchivedSakes } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { FlavourScale } from '../catalogue/FlavourScale';
import { PrefectureField } from '../catalogue/PrefectureField';
import { SakeSummary } from '../catalogue/SakeSummary';
import { Card, FormField, Section, Tappable, Text } from '../common';
import { useSearch } from '../search/useSearch';

const SUGGESTED = 3;

interface Props {
  control: Control<EntryFields>;
}

/** Names a sake that the bar does not list. */
export function UnlistedSake({ control }: Props) {
  const { t } = useTranslation();
  const { field: prefecture } = useController({ control, name: 'prefecture' });
  return (
    <Section title={t('journal.entry.sake')}>
      <FormField
        control={control}
        name="name"
        label={t('journal.entry.name')}
        hint={t('journal.entry.nameHint')}
      />
      <Namesakes control={control} />
      <FormField control={control} name="brewery" label={t('journal.entry.brewery')} />
      <PrefectureField value={prefecture.value} onChange={prefecture.onChange} />
    </Section>
  );
}

/** The bar may list it after all. */
function Namesakes({ control }: Props) {
  const { t } = useTranslation();
  const { field: sakeId } = useController({ control, name: 'sakeId' });
  const name = useDeferredValue(useWatch({ control, name: 'name' }).trim());
  const breweries = useAppSelector(selectBreweries);
  const sought = lengthOf(name) < 2 ? '' : name;
  const { matches, approximate } = useSearch(sought, useAppSelector(selectUnarchivedSakes), breweries);
  const offered = sought && !approximate ? matches : [];
  if (offered.length === 0) return null;
  return (
    <Card color="stage" padding="md" gap="sm">
      <Text variant="small">{t('journal.entry.namesakes')}</Text>
      {offered.slice(0, SUGGESTED).map((sake) => (
        <Tappable key={sake.id} onPress={() => sakeId.onChange(sake.id)}>
          <SakeSummary sake={sake} size={44} />
        </Tappable>
      ))}
    </Card>
  );
}

/** Gives such a sake its place on the flavour map. */
export function UnlistedFlavour({ control }: Props) {
  const { t } = useTranslation();
  const { field: sweetDry } = useController({ control, name: 'sweetDry' });
  const { field: lightRich } = useController({ control, name: 'lightRich' });
  return (
    <Section title={t('journal.entry.flavour')}>
      <Text variant="small">{t('journal.entry.flavourHint')}</Text>
      {[sweetDry, lightRich].map(({ name, value, onChange }) => (
        <FlavourScale key={name} axis={name} value={value} onChange={onChange} />
      ))}
    </Section>
  );
}
