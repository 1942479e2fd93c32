import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { lineSchema } from '../../../domain/community/operations';
import type { Author } from '../../../domain/community/records';
import type { ResultOf } from '../../../domain/operations';
import { useOnline } from '../../context/online';
import { useTranslation } from '../../i18n';
import { saveLine } from '../../store/community';
import { useAction } from '../../store/hooks';
import { Button, Callout, FormField, FormSheet, IconButton, Row, Text } from '../common';
import { HouseRules } from './HouseRulesSheet';
import { ReportSheet } from './ReportSheet';

type Line = ResultOf<'reviewer'>['line'];

/** What another reviewer says about themselves. */
export function ReviewerLine({ author, line }: { author: Author; line: Line }) {
  const { t } = useTranslation();
  const [reporting, setReporting] = useState(false);
  if (!line) return null;
  return (
    <Row gap="sm">
      <Text variant="prose" fill>
        {line.text}
      </Text>
      <IconButton
        icon="flag-outline"
        size={18}
        color="dim"
        label={t('community.line.report')}
        onPress={() => setReporting(true)}
      />
      {reporting && <ReportSheet review={{ id: line.id, author }} onClose={() => setReporting(false)} />}
    </Row>
  );
}

export function OwnLine({ line }: { line: Line }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const text = line?.text ?? '';
  return (
    <>
      {text ? <Text variant="prose">{text}</Text> : null}
      {line?.hidden && <Callout tone="warning" text={t('community.line.hidden')} />}
      <Button
        kind="secondary"
        size="small"
        icon="create-outline"
        label={t(text ? 'community.line.edit' : 'community.line.add')}
        onPress={() => setEditing(true)}
      />
      {editing && <LineSheet text={text} onClose={() => setEditing(false)} />}
    </>
  );
}

function LineSheet({ text, onClose }: { text: string; onClose: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { run, busy, refusal } = useAction(saveLine);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(lineSchema),
    defaultValues: { text },
  });
  const save = handleSubmit(async (line) => {
    if ((await run(line)).ok) onClose();
  });
  return (
    <FormSheet
      title={t('community.line.title')}
      action={<Button label={t('common.save')} busy={busy} disabled={!online} onPress={save} />}
      dirty={formState.isDirty}
      refusal={refusal}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="text"
        label={t('community.line.label')}
        placeholder={t('community.line.placeholder')}
        hint={t('community.line.hint')}
      />
      <HouseRules except="public" />
      <Text variant="caption">{t('community.rules.consent')}</Text>
    </FormSheet>
  );
}
