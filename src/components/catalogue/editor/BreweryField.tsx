import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { isRomaji } from 'wanakana';
import type { SakeForm } from '../../../../domain/catalogue/forms';
import { namesOf } from '../../../../domain/catalogue/names';
import { useTranslation } from '../../../i18n';
import { selectBreweries } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { Button, RefusalNote, Sheet, Stack, useSheetGuard } from '../../common';
import { BreweryIdentityFields } from './BreweryIdentityFields';
import { BreweryList } from './BreweryList';
import { PickerField } from '../PickerField';
import { useBreweryForm } from './useBreweryForm';

/** Lists the breweries, and turns into a short form if the one wanted is missing. */
function BrewerySheet({ onChoose, onClose }: { onChoose: (breweryId: string) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [adding, setAdding] = useState(false);
  const { control, dirty, busy, refusal, setValue, saveThen } = useBreweryForm();
  const close = useSheetGuard(dirty, onClose);

  function startAdding() {
    setValue(isRomaji(text) ? 'nameEn' : 'nameJa', text);
    setAdding(true);
  }

  const footer = adding ? (
    <>
      <RefusalNote refusal={refusal} />
      <Button label={t('catalogue.breweries.addAndChoose')} busy={busy} onPress={saveThen(onChoose)} />
    </>
  ) : (
    <Button kind="secondary" icon="add" label={t('catalogue.breweries.add')} onPress={startAdding} />
  );
  return (
    <Sheet
      tall
      title={t(adding ? 'catalogue.breweries.new' : 'catalogue.editor.brewery')}
      footer={footer}
      onClose={close}
    >
      {adding ? (
        <ScrollView keyboardShouldPersistTaps="handled">
          <Stack gap="lg" padding="xl">
            <BreweryIdentityFields control={control} />
          </Stack>
        </ScrollView>
      ) : (
        <BreweryList text={text} onChangeText={setText} onChoose={onChoose} />
      )}
    </Sheet>
  );
}

export function BreweryField({ control }: { control: Control<SakeForm> }) {
  const { t, locale } = useTranslation();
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
