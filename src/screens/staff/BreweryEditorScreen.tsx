import { useState } from 'react';
import { namesOf } from '../../../domain/catalogue/names';
import type { Brewery } from '../../../domain/catalogue/records';
import { BreweryIdentityFields } from '../../components/catalogue/editor/BreweryIdentityFields';
import { useBreweryForm } from '../../components/catalogue/editor/useBreweryForm';
import {
  AwaitedRecord,
  Button,
  FormField,
  FormNumberField,
  RefusalNote,
  Screen,
  Section,
  Stack,
  Text,
  TopBar,
  useDiscardGuard,
} from '../../components/common';
import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { selectBreweries, selectSakeCounts } from '../../store/catalogue';
import { useAppSelector, useFeedLoading, useOperation } from '../../store/hooks';
import type { ScreenProps } from '../../types/routes';

/** Only a brewery with no sakes can go. */
function DeleteButton({ brewery, onDeleted }: { brewery: Brewery; onDeleted: () => void }) {
  const { t, locale } = useTranslation();
  const { confirm } = useDialogs();
  const { run, busy, refusal } = useOperation('deleteBrewery');
  const hasSakes = useAppSelector((state) => selectSakeCounts(state).has(brewery.id));
  if (hasSakes) return null;

  async function remove() {
    const question = {
      title: t('catalogue.breweries.deleteQuestion', { name: namesOf(brewery, locale).primary }),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if ((await confirm(question)) && (await run({ breweryId: brewery.id })).ok) onDeleted();
  }

  return (
    <Stack gap="sm">
      <RefusalNote refusal={refusal} />
      <Button
        kind="plainDanger"
        icon="trash-outline"
        label={t('catalogue.breweries.delete')}
        busy={busy}
        onPress={remove}
      />
    </Stack>
  );
}

function BreweryEditor({ brewery }: { brewery: Brewery | undefined }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const { control, dirty, busy, refusal, saveThen } = useBreweryForm(brewery);
  const leave = useDiscardGuard(dirty);
  const save = saveThen(() => {
    toast(t('common.saved'));
    leave();
  });

  return (
    <Screen
      scroll
      padding="xl"
      gap="section"
      header={<TopBar closes title={t(brewery ? 'catalogue.breweries.edit' : 'catalogue.breweries.new')} />}
      footer={
        <>
          <RefusalNote refusal={refusal} />
          <Button label={t('common.save')} busy={busy} onPress={save} />
        </>
      }
    >
      <Section title={t('catalogue.breweries.identity')}>
        <BreweryIdentityFields control={control} />
      </Section>
      <Section title={t('catalogue.breweries.story')}>
        <Text color="dim">{t('catalogue.breweries.storyHint')}</Text>
        <FormNumberField
          control={control}
          name="founded"
          label={t('catalogue.fields.founded')}
          inputMode="numeric"
        />
        <FormField control={control} name="historyJa" label={t('catalogue.fields.historyJa')} multiline />
        <FormField control={control} name="historyEn" label={t('catalogue.fields.historyEn')} multiline />
      </Section>
      {brewery && <DeleteButton brewery={brewery} onDeleted={leave} />}
    </Screen>
  );
}

export default function BreweryEditorScreen({ route }: ScreenProps<'BreweryEditor'>) {
  const { t } = useTranslation();
  const breweryId = route.params?.breweryId;
  const loading = useFeedLoading('catalogue');
  const live = useAppSelector((state) => (breweryId ? selectBreweries(state)[breweryId] : undefined));
  // Held on to, so that the form outlives the brewery's deletion until it has closed.
  const [brewery, setBrewery] = useState(live);
  if (live && live !== brewery) setBrewery(live);

  if (loading.status !== 'ready' || (breweryId && !brewery))
    return <AwaitedRecord title={t('catalogue.breweries.edit')} loading={loading} />;
  return <BreweryEditor key={brewery?.id} brewery={brewery} />;
}
