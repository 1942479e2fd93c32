import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { wordsForm } from '../../../domain/community/operations';
import { itemsIn } from '../../../domain/text';
import {
  Button,
  FormField,
  Loadable,
  Pill,
  RefusalNote,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  TopBar,
} from '../../components/common';
import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { refusalText } from '../../i18n/messages';
import { filterWord, useFilteredWordsQuery } from '../../store/community';
import { useAction, useLookupLoading } from '../../store/hooks';

export default function WordFilterScreen() {
  const { t } = useTranslation();
  const lookup = useFilteredWordsQuery();
  const loading = useLookupLoading(lookup);
  return (
    <Screen scroll padding="xl" gap="xxl" header={<TopBar title={t('community.words.title')} />}>
      <Loadable {...loading}>
        <Text>{t('community.words.lead')}</Text>
        <NewWord />
        <Words words={lookup.currentData ?? []} />
      </Loadable>
    </Screen>
  );
}

function NewWord() {
  const { t } = useTranslation();
  const { run, busy, refusal } = useAction(filterWord);
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(wordsForm),
    defaultValues: { words: '' },
  });
  const add = handleSubmit(async ({ words }) => {
    for (const word of itemsIn(words)) if (!(await run({ word, filtered: true })).ok) return;
    reset();
  });
  return (
    <Stack gap="md">
      <FormField
        control={control}
        name="words"
        label={t('community.words.label')}
        hint={t('community.words.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={add}
      />
      <RefusalNote refusal={refusal} />
      <Button icon="add" label={t('common.add')} busy={busy} onPress={add} />
    </Stack>
  );
}

function Words({ words }: { words: readonly string[] }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const { run } = useAction(filterWord);
  async function remove(word: string) {
    const outcome = await run({ word, filtered: false });
    toast(outcome.ok ? t('community.words.removed', { word }) : refusalText(t, outcome.refusal));
  }
  return (
    <Section title={t('community.words.count', { count: words.length })}>
      {words.length === 0 && <Text color="dim">{t('community.words.empty')}</Text>}
      <Row wrap gap="xs">
        {words.map((word) => (
          <Pill
            key={word}
            label={word}
            aria-label={t('community.words.remove', { word })}
            trailingIcon="close"
            onPress={() => remove(word)}
          />
        ))}
      </Row>
    </Section>
  );
}
