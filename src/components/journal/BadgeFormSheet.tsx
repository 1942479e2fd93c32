import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import type { InferType } from 'yup';
import { BADGE_RULES, type BadgeDef } from '../../../domain/journal/records';
import { badgeSchema } from '../../../domain/journal/schemas';
import { useDialogs } from '../../context/dialogs';
import { newId } from '../../device/ids';
import { useTranslation } from '../../i18n';
import { useOperation } from '../../store/hooks';
import {
  Button,
  Card,
  ChipChoice,
  FormField,
  FormNumberField,
  FormSheet,
  Row,
  Stack,
  Text,
  Toggle,
} from '../common';
import { BadgeMedal } from './BadgeMedal';
import { useBadgeWords } from './useBadgeWords';

type BadgeValues = InferType<typeof badgeSchema>;
type PartProps = { control: Control<BadgeValues> };

const BLANK: BadgeValues = { titleJa: '', titleEn: '', rule: 'distinct_sakes', threshold: 5, retired: false };

/** Edits a badge, or with none makes a new one. */
export function BadgeFormSheet({ badge, onClose }: { badge?: BadgeDef; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const [id] = useState(() => badge?.id ?? newId());
  const { run, busy, refusal } = useOperation('saveBadge');
  const { control, handleSubmit, formState, watch, trigger } = useForm<BadgeValues>({
    resolver: yupResolver(badgeSchema, { stripUnknown: true }),
    defaultValues: badge ?? BLANK,
  });

  // Each title excuses the other and the rule bounds the goal, so any change may mend another field's error.
  const { isSubmitted } = formState;
  useEffect(
    () => (isSubmitted ? watch(() => void trigger()).unsubscribe : undefined),
    [isSubmitted, watch, trigger],
  );

  async function save(values: BadgeValues) {
    if (!(await run({ ...values, id })).ok) return;
    onClose();
    toast(t('common.saved'));
  }

  return (
    <FormSheet
      title={t(badge ? 'journal.editor.edit' : 'journal.editor.add')}
      action={<Button label={t('common.save')} busy={busy} onPress={handleSubmit(save)} />}
      dirty={formState.isDirty}
      refusal={refusal}
      onClose={onClose}
    >
      <FormField control={control} name="titleJa" label={t('journal.editor.titleJa')} />
      <FormField
        control={control}
        name="titleEn"
        label={t('journal.editor.titleEn')}
        hint={t('journal.editor.titleHint')}
      />
      <Goal control={control} />
      {badge && <Offered control={control} />}
    </FormSheet>
  );
}

function Goal({ control }: PartProps) {
  const { t } = useTranslation();
  const { goalOf } = useBadgeWords();
  const { field } = useController({ control, name: 'rule' });
  const goal = { rule: field.value, threshold: useWatch({ control, name: 'threshold' }) };
  return (
    <>
      <Stack gap="xs">
        <Text>{t('journal.editor.rule')}</Text>
        <ChipChoice
          options={BADGE_RULES.map((value) => ({ value, label: t(`journal.badges.rules.${value}`) }))}
          value={goal.rule}
          onChange={field.onChange}
        />
      </Stack>
      <FormNumberField
        control={control}
        name="threshold"
        inputMode="numeric"
        label={t('journal.editor.threshold')}
      />
      <Card color="stage" padding="md">
        <Row gap="md">
          <BadgeMedal badge={goal} size={56} />
          <Stack fill gap="xxs">
            {goal.threshold >= 1 && <Text variant="label">{goalOf(goal)}</Text>}
            <Text variant="caption">{t(`journal.badges.counting.${goal.rule}`)}</Text>
          </Stack>
        </Row>
      </Card>
    </>
  );
}

function Offered({ control }: PartProps) {
  const { t } = useTranslation();
  const { field: retired } = useController({ control, name: 'retired' });
  return (
    <Row gap="md">
      <Stack fill>
        <Text variant="lead">{t('journal.editor.offered')}</Text>
        <Text variant="caption">{t('journal.editor.offeredHint')}</Text>
      </Stack>
      <Toggle
        label={t('journal.editor.offered')}
        value={!retired.value}
        onChange={(offered) => retired.onChange(!offered)}
      />
    </Row>
  );
}
