import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { isRomaji } from 'wanakana';
import type { SakeForm } from '../../../../domain/catalogue/forms';
import { namesOf } from '../../../../domain/catalogue/names';
import { BreweryIdentityFields } from '../../../components/catalogue/BreweryIdentityFields';
import { PickerField } from '../../../components/catalogue/PickerField';
import { Button, RefusalNote, Sheet, Stack } from '../../../components/common';
import { useLocale } from '../../../i18n';
import { selectBreweries } from '../../../store/bar';
import { useAppSelector } from '../../../store/hooks';
import { BreweryList } from './BreweryList';
import { useBreweryForm } from './useBreweryForm';

type Choose = (breweryId: string) => void;

function NewBrewery({ name, onSaved }: { name: string; onSaved: Choose }) {
  const { t } = useTranslation();
  const { control, busy, refusal, saveThen } = useBreweryForm(
    isRomaji(name) ? { nameEn: name } : { nameJa: name },
  );
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Stack gap="lg" padding="xl">
        <BreweryIdentityFields control={control} />
        <RefusalNote refusal={refusal} />
        <Button label={t('catalogue.breweries.addAndChoose')} busy={busy} onPress={saveThen(onSaved)} />
      </Stack>
    </ScrollView>
  );
}

function BrewerySheet({ onChoose, onClose }: { onChoose: Choose; onClose: () => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [adding, setAdding] = useState(false);
  const add = (
    <Button
      kind="secondary"
      icon="add"
      label={t('catalogue.breweries.add')}
      onPress={() => setAdding(true)}
    />
  );
  return (
    <Sheet
      tall
      title={t(adding ? 'catalogue.breweries.new' : 'catalogue.editor.brewery')}
      footer={!adding && add}
      onClose={onClose}
    >
      {adding ? (
        <NewBrewery name={text} onSaved={onChoose} />
      ) : (
        <BreweryList text={text} onChangeText={setText} onChoose={onChoose} />
      )}
    </Sheet>
  );
}

export function BreweryField({ control }: { control: Control<SakeForm> }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { field, fieldState } = useController({ control, name: 'breweryId' });
  const brewery = useAppSelector((state) => selectBreweries(state)[field.value]);
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('catalogue.editor.brewery')}
        value={brewery && namesOf(brewery, locale).primary}
        error={fieldState.error && t('catalogue.problems.noBrewery')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <BrewerySheet
          onClose={() => setOpen(false)}
          onChoose={(breweryId) => {
            field.onChange(breweryId);
            setOpen(false);
          }}
        />
      )}
    </>
  );
}
