import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { settingsForm } from '../../../domain/bar/forms';
import type { BarSettings } from '../../../domain/bar/records';
import { withSeats } from '../../../domain/bar/seatRuns';
import { TEMPERATURES } from '../../../domain/catalogue/vocabulary';
import { HoursEditor } from '../../components/bar/HoursEditor';
import { SeatsEditor } from '../../components/bar/SeatsEditor';
import { temperatureOptions } from '../../components/catalogue/termOptions';
import {
  Button,
  Callout,
  ChipChecklist,
  FormField,
  FormNumberField,
  Loadable,
  OutOfSight,
  RefusalNote,
  Screen,
  Section,
  Text,
  TopBar,
  useDiscardGuard,
} from '../../components/common';
import { PriceSettings } from '../../components/menu/editor/PriceSettings';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { useLocale, useTranslation } from '../../i18n';
import { selectSettings } from '../../store/bar';
import { useAppSelector, useFeedLoading, useOperation } from '../../store/hooks';

export default function BarSettingsScreen() {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const locale = useLocale();
  const online = useOnline();
  const loading = useFeedLoading('settings');
  const { run, busy, refusal } = useOperation('saveSettings');
  const form = useForm<BarSettings>({
    resolver: yupResolver(settingsForm),
    // Follows the stored settings, so that saving never undoes another admin's change to an untouched field.
    values: useAppSelector(selectSettings),
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState } = form;
  const [typedSeat, setTypedSeat] = useState('');
  const leave = useDiscardGuard(formState.isDirty || typedSeat !== '');

  function addSeats() {
    if (!typedSeat) return;
    form.setValue('seats', withSeats(form.getValues('seats'), typedSeat), {
      shouldDirty: true,
      shouldValidate: true,
    });
    setTypedSeat('');
  }

  const submit = form.handleSubmit(async (settings) => {
    if (!(await run(settings)).ok) return;
    toast(t('common.saved'));
    leave();
  });

  const footer = loading.status === 'ready' && (
    <>
      {formState.isSubmitted && Object.keys(formState.errors).length > 0 && (
        <Callout tone="danger" text={t('bar.settings.fix')} />
      )}
      <RefusalNote refusal={refusal} />
      <Button
        label={t('common.save')}
        busy={busy}
        disabled={!online}
        onPress={() => {
          // A seat that was typed but not yet added is meant to be saved too.
          addSeats();
          return submit();
        }}
      />
    </>
  );
  return (
    <Screen
      scroll
      padding="xl"
      gap="section"
      header={<TopBar closes title={t('bar.routes.BarSettings')} />}
      footer={footer}
    >
      <Loadable {...loading}>
        <Section title={t('bar.settings.receipt')}>
          <FormField control={control} name="name" label={t('bar.settings.name')} />
          <FormField control={control} name="address" label={t('bar.settings.address')} />
          <FormField
            control={control}
            name="contact"
            label={t('bar.settings.contact')}
            autoCapitalize="none"
          />
          <FormField
            control={control}
            name="registrationNumber"
            label={t('bar.settings.registration')}
            hint={t('bar.settings.registrationHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Section>
        <PriceSettings />
        <Section title={t('bar.settings.temperatures')}>
          <Text variant="small">{t('bar.settings.temperaturesHint')}</Text>
          <Controller
            control={control}
            name="temperatures"
            render={({ field }) => (
              <ChipChecklist
                options={temperatureOptions(locale)}
                value={field.value}
                onChange={(chosen) => field.onChange(TEMPERATURES.filter((one) => chosen.includes(one)))}
              />
            )}
          />
        </Section>
        <OutOfSight>
          <Section title={t('bar.settings.seats')}>
            <SeatsEditor control={control} typed={typedSeat} onType={setTypedSeat} onAdd={addSeats} />
          </Section>
          <Section title={t('bar.settings.hours')}>
            <Text variant="small">{`${t('bar.settings.hoursHint')} ${t('common.timeHint')}`}</Text>
            <HoursEditor form={form} />
            <FormNumberField
              control={control}
              name="lastOrdersMinutes"
              label={t('bar.settings.lastOrders')}
              hint={t('bar.settings.lastOrdersHint')}
              inputMode="numeric"
              selectTextOnFocus
            />
            <FormField
              control={control}
              name="dayCutOff"
              label={t('bar.settings.cutOff')}
              hint={t('bar.settings.cutOffHint')}
              inputMode="numeric"
              selectTextOnFocus
            />
          </Section>
        </OutOfSight>
      </Loadable>
    </Screen>
  );
}
