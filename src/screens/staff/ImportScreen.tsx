import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { namesSakes, SHEET_LIMITS, type ColumnMatch } from '../../../domain/catalogue/sheet/types';
import { hasRepeats } from '../../../domain/lists';
import { Host } from '../../assets/art/Host';
import { ColumnsStep } from '../../components/catalogue/import/ColumnsStep';
import { ImportDone } from '../../components/catalogue/import/ImportDone';
import { IconLine } from '../../components/catalogue/import/IconLine';
import { PricesStep } from '../../components/catalogue/import/PricesStep';
import { ReviewStep } from '../../components/catalogue/import/ReviewStep';
import { useExport } from '../../components/catalogue/import/useExport';
import {
  questionsOf,
  sakesToSave,
  useImport,
  type ImportDraft,
} from '../../components/catalogue/import/useImport';
import {
  Button,
  Callout,
  Card,
  EmptyState,
  ProgressBar,
  Question,
  RefusalNote,
  Screen,
  Stack,
  Text,
  TopBar,
  useDiscardGuard,
} from '../../components/common';
import { space } from '../../theme';
import { formatNumber } from '../../utils/format';

type Flow = ReturnType<typeof useImport>;

function ChooseFile({ flow }: { flow: Flow }) {
  const { t } = useTranslation();
  const { share, sharing } = useExport();
  const limits = { mb: SHEET_LIMITS.fileMb, rows: formatNumber(SHEET_LIMITS.rows) };
  return (
    <Screen
      scroll
      padding="xl"
      header={<TopBar title={t('catalogue.import.title')} />}
      footer={
        <>
          <RefusalNote refusal={flow.refusal} />
          <Button
            icon="document-outline"
            label={t('catalogue.import.chooseFile')}
            busy={flow.busy}
            onPress={flow.chooseFile}
          />
          <Button
            kind="plain"
            size="small"
            label={t('catalogue.import.export')}
            busy={sharing}
            onPress={share}
          />
        </>
      }
    >
      <Stack gap="xl">
        <Stack align="center">
          <Host pose="writing" size={170} />
        </Stack>
        <Question
          title={t('catalogue.import.intro.title')}
          hint={t('catalogue.import.intro.limits', limits)}
        />
        <Card gap="lg">
          <IconLine icon="grid-outline" text={t('catalogue.import.intro.shape')} />
          <IconLine icon="eye-outline" text={t('catalogue.import.intro.preview')} />
          <IconLine icon="repeat-outline" text={t('catalogue.import.intro.again')} />
        </Card>
      </Stack>
    </Screen>
  );
}

/** What staff must settle before these columns can be read. */
function lackIn(columns: ColumnMatch[]) {
  if (!columns.some(namesSakes)) return 'needName';
  const sizes = columns.filter(({ field }) => field === 'price').map(({ servingMl }) => servingMl);
  return hasRepeats(sizes) ? 'needSizes' : null;
}

function Questions({ flow, draft }: { flow: Flow; draft: ImportDraft }) {
  const { t } = useTranslation();
  const leave = useDiscardGuard(true);
  const { step, file, preview, choices } = draft;
  const questions = questionsOf(draft);
  const count = sakesToSave(preview);
  const lack = lackIn(choices.columns ?? []);
  const unanswered = lack !== null || (step === 'prices' && choices.pricesIncludeTax === null);

  return (
    <Screen
      key={step}
      scroll={step !== 'review'}
      header={
        <>
          <TopBar title={file.name} onBack={flow.back} />
          <View style={styles.progress}>
            <ProgressBar
              label={t('catalogue.import.title')}
              done={questions.indexOf(step) + 1}
              total={questions.length}
            />
          </View>
        </>
      }
      footer={
        <>
          {lack && <Callout tone="warning" text={t(`catalogue.import.columns.${lack}`)} />}
          <RefusalNote refusal={flow.refusal} />
          {step === 'review' && count === 0 ? (
            <Button kind="secondary" label={t('common.close')} onPress={leave} />
          ) : (
            <Button
              label={step === 'review' ? t('catalogue.import.confirm', { count }) : t('common.next')}
              disabled={unanswered}
              busy={flow.busy}
              onPress={flow.next}
            />
          )}
        </>
      }
    >
      {step === 'columns' && (
        <ColumnsStep
          outline={preview}
          choices={choices}
          onChoose={flow.choose}
          onChooseTable={flow.chooseTable}
        />
      )}
      {step === 'prices' && <PricesStep choices={choices} onChoose={flow.choose} />}
      {step === 'review' && <ReviewStep preview={preview} />}
    </Screen>
  );
}

function Saving({ flow, draft }: { flow: Flow; draft: ImportDraft }) {
  const { t } = useTranslation();
  const state = flow.refusal ? 'stopped' : 'saving';
  const total = sakesToSave(draft.preview);
  const done = Math.min(draft.saved, total);
  return (
    <Screen
      scroll
      header={<TopBar title={draft.file.name} />}
      footer={
        flow.refusal && (
          <>
            <RefusalNote refusal={flow.refusal} />
            <Button label={t('catalogue.import.carryOn')} onPress={flow.next} />
          </>
        )
      }
    >
      <EmptyState
        pose={flow.refusal ? 'sorry' : 'pouring'}
        title={t(`catalogue.import.${state}`)}
        hint={t(`catalogue.import.${state}Hint`)}
      >
        <ProgressBar label={t('catalogue.import.saving')} done={done} total={total} />
        <Text aria-live="polite" align="center">
          {formatNumber(done)} / {formatNumber(total)}
        </Text>
      </EmptyState>
    </Screen>
  );
}

export default function ImportScreen() {
  const flow = useImport();
  const { draft } = flow;
  if (!draft) return <ChooseFile flow={flow} />;
  if (draft.step === 'saving') return <Saving flow={flow} draft={draft} />;
  if (draft.step === 'done') return <ImportDone preview={draft.preview} />;
  return <Questions flow={flow} draft={draft} />;
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.xl, paddingVertical: space.md },
});
