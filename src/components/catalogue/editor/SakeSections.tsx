import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Platform } from 'react-native';
import { flavourOf, type Flavour } from '../../../../domain/catalogue/flavour';
import type { SakeForm } from '../../../../domain/catalogue/forms';
import {
  DESIGNATION_TERMS,
  DESIGNATIONS,
  FOOD_TERMS,
  FOODS,
  METHOD_TAGS,
  METHOD_TERMS,
} from '../../../../domain/catalogue/vocabulary';
import { useTranslation } from '../../../i18n';
import {
  ChipChecklist,
  ChipChoice,
  FormField,
  FormNumberField,
  Row,
  Section,
  Stack,
  Text,
  type Option,
} from '../../common';
import { FlavourScale } from '../FlavourScale';
import { temperatureOptions, termOptions } from '../termOptions';

interface Props {
  control: Control<SakeForm>;
}

function Labelled({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Stack role="group" aria-label={label} gap="sm">
      <Text>{label}</Text>
      {children}
    </Stack>
  );
}

function Checklist({
  control,
  name,
  options,
}: Props & { name: 'tags' | 'temperatures' | 'pairings'; options: Option<string>[] }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const inOrder = (chosen: string[]) =>
    options.map(({ value }) => value).filter((value) => chosen.includes(value));
  return (
    <Labelled label={t(`catalogue.fields.${name}`)}>
      <ChipChecklist
        options={options}
        value={field.value}
        onChange={(chosen) => field.onChange(inOrder(chosen))}
      />
    </Labelled>
  );
}

function FlavourField({ control, name }: Props & { name: keyof Flavour }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [smv, acidity] = useWatch({ control, name: ['smv', 'acidity'] });
  const measured = Number.isFinite(smv) && Number.isFinite(acidity);
  const estimate = measured && flavourOf({ sweetDry: null, lightRich: null, smv, acidity })[name];
  const unset = estimate ? t('catalogue.editor.estimated', { level: estimate.level }) : undefined;
  return <FlavourScale axis={name} value={field.value} unset={unset} onChange={field.onChange} />;
}

/** Its child is the brewery's picker. */
export function NameSection({ control, children }: Props & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Section title={t('catalogue.editor.names')}>
      <FormField control={control} name="nameJa" label={t('catalogue.fields.nameJa')} />
      <FormField
        control={control}
        name="reading"
        label={t('catalogue.fields.reading')}
        hint={t('catalogue.editor.readingHint')}
      />
      <FormField
        control={control}
        name="nameEn"
        label={t('catalogue.fields.nameEn')}
        hint={t('catalogue.editor.nameEnHint')}
        autoCapitalize="words"
      />
      {children}
    </Section>
  );
}

const KEYPAD_WITH_MINUS = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

export function BrewingSection({ control }: Props) {
  const { t, locale } = useTranslation();
  const { field: designation } = useController({ control, name: 'designation' });
  const measure = (name: 'polishingRatio' | 'abv' | 'smv' | 'acidity') => ({
    control,
    name,
    label: t(`catalogue.fields.${name}`),
    fill: true,
  });
  return (
    <Section title={t('catalogue.editor.brewing')}>
      <Labelled label={t('catalogue.fields.designation')}>
        <ChipChoice
          options={[
            ...termOptions(DESIGNATIONS, DESIGNATION_TERMS, locale),
            { value: null, label: t('catalogue.none') },
          ]}
          value={designation.value}
          onChange={designation.onChange}
        />
      </Labelled>
      <FormField control={control} name="rice" label={t('catalogue.fields.rice')} />
      <Row gap="md" align="flex-start">
        <FormNumberField {...measure('polishingRatio')} suffix="%" inputMode="numeric" />
        <FormNumberField {...measure('abv')} suffix="%" />
      </Row>
      <Row gap="md" align="flex-start">
        <FormNumberField {...measure('smv')} inputMode={undefined} keyboardType={KEYPAD_WITH_MINUS} />
        <FormNumberField {...measure('acidity')} />
      </Row>
      <Checklist control={control} name="tags" options={termOptions(METHOD_TAGS, METHOD_TERMS, locale)} />
    </Section>
  );
}

export function TasteSection({ control }: Props) {
  const { t } = useTranslation();
  return (
    <Section title={t('catalogue.editor.taste')}>
      <FlavourField control={control} name="sweetDry" />
      <FlavourField control={control} name="lightRich" />
      <FormField control={control} name="notesJa" label={t('catalogue.fields.notesJa')} multiline />
      <FormField control={control} name="notesEn" label={t('catalogue.fields.notesEn')} multiline />
    </Section>
  );
}

export function EnjoyingSection({ control }: Props) {
  const { t, locale } = useTranslation();
  return (
    <Section title={t('catalogue.editor.enjoying')}>
      <Checklist control={control} name="temperatures" options={temperatureOptions(locale)} />
      <Checklist control={control} name="pairings" options={termOptions(FOODS, FOOD_TERMS, locale)} />
    </Section>
  );
}
