import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm, useFormContext, useWatch } from 'react-hook-form';
import type { InferType } from 'yup';
import { MAX_FLIGHT_SAKES, type Flight } from '../../../../domain/menu/records';
import { flightForm } from '../../../../domain/menu/wareForms';
import { guestPicks } from '../../../../domain/menu/wares';
import { useTranslation } from '../../../i18n';
import { problemText } from '../../../i18n/messages';
import { useOperation } from '../../../store/hooks';
import { Button, Callout, ChoiceCard, FormNumberField, Section, Sheet, Stack, Text } from '../../common';
import { useSakeNames } from '../../orders/cart/useLineName';
import { PourList } from '../wares/PourList';
import { SakeChecklist } from '../wares/SakeChecklist';
import { EditorFrame } from './EditorFrame';
import { BLANK_WARE, WareFields } from './WareFields';

type Values = InferType<typeof flightForm>;

export function FlightEditor({ id, stored }: { id: string; stored?: Flight }) {
  const { t } = useTranslation();
  const { run, refusal } = useOperation('saveFlight');
  const form = useForm<Values>({
    resolver: yupResolver(flightForm, { stripUnknown: true }),
    defaultValues: { ...BLANK_WARE, pourMl: 60, guestPicks: false, sakeIds: [], excludedIds: [] },
    // Follows what is stored, so that saving never undoes a colleague's change to an untouched field.
    values: stored && { ...stored, guestPicks: guestPicks(stored) },
    resetOptions: { keepDirtyValues: true },
  });
  return (
    <EditorFrame
      title={t(stored ? 'menu.editor.editFlight' : 'menu.editor.newFlight')}
      stored={stored}
      form={form}
      refusal={refusal}
      onSave={(values) => run({ ...values, id })}
    >
      <WareFields />
      <FormNumberField
        control={form.control}
        name="pourMl"
        label={t('menu.editor.pour')}
        hint={t('menu.editor.pourHint')}
        suffix="ml"
        inputMode="numeric"
      />
      <Sakes />
    </EditorFrame>
  );
}

function Sakes() {
  const { t } = useTranslation();
  const { field: picks } = useController<Values, 'guestPicks'>({ name: 'guestPicks' });
  return (
    <Section title={t('menu.editor.sakes')}>
      <Stack role="radiogroup" aria-label={t('menu.editor.sakes')} gap="sm">
        {(['sakeIds', 'excludedIds'] as const).map((list) => (
          <ChoiceCard
            key={list}
            title={t(`menu.editor.${list}.label`)}
            line={t(`menu.editor.${list}.hint`)}
            selected={picks.value === (list === 'excludedIds')}
            onPress={() => picks.onChange(list === 'excludedIds')}
          />
        ))}
      </Stack>
      <SakeList key={String(picks.value)} name={picks.value ? 'excludedIds' : 'sakeIds'} />
    </Section>
  );
}

/** The sakes of the bar's set, or those that a guest may not pick. */
function SakeList({ name }: { name: 'sakeIds' | 'excludedIds' }) {
  const { t } = useTranslation();
  const { control } = useFormContext<Values>();
  const { field, fieldState } = useController({ control, name });
  const pourMl = useWatch({ control, name: 'pourMl' });
  const names = useSakeNames(field.value);
  const [choosing, setChoosing] = useState(false);
  const problem = problemText(t, fieldState.error?.message);
  const isSet = name === 'sakeIds';
  const close = () => setChoosing(false);
  return (
    <>
      {isSet && <PourList flight={{ sakeIds: field.value, pourMl }} />}
      {!isSet && names ? <Text>{t('menu.editor.leftOut', { names })}</Text> : null}
      {problem ? <Callout tone="danger" text={problem} /> : null}
      <Button kind="secondary" label={t(`menu.editor.${name}.choose`)} onPress={() => setChoosing(true)} />
      {choosing && (
        <Sheet
          tall
          title={t(`menu.editor.${name}.choose`)}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <SakeChecklist
            lead={t(`menu.editor.${name}.lead`)}
            value={field.value}
            most={isSet ? MAX_FLIGHT_SAKES : undefined}
            onChange={field.onChange}
          />
        </Sheet>
      )}
    </>
  );
}
