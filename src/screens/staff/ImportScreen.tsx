import { StyleSheet } from 'react-native';
import { taxOf, unansweredIn } from '../../../domain/catalogue/sheet/priceColumns';
import { namesSakes, SHEET_LIMITS } from '../../../domain/catalogue/sheet/types';
import { hasRepeats } from '../../../domain/lists';
import { Host } from '../../assets/art/Host';
import { ColumnsStep } from '../../components/catalogue/import/ColumnsStep';
import { ImportDone } from '../../components/catalogue/import/ImportDone';
import { IconLine } from '../../components/catalogue/import/IconLine';
import { MatchesStep } from '../../components/catalogue/import/MatchesStep';
import { PricesStep } from '../../components/catalogue/import/PricesStep';
import { PreviewStep } from '../../components/catalogue/import/PreviewStep';
import { useExport } from '../../components/catalogue/useExport';
import {
  chosenColumns,
  openQuestions,
  stepsOf,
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
import { useTranslation } from '../../i18n';
import { space } from '../../theme';
import { formatNumber } from '../../utils/format';

type Flow = ReturnType<typeof useImport>;

function ChooseFile({ flow }: { flow: Flow }) {
  const { t } = useTranslation();
  const { share, sharing } = useExport('exportCatalogue');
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

/** What staff must settle before they leave this step. */
function lackIn(draft: ImportDraft) {
  const { step, choices } = draft;
  const columns = chosenColumns(draft);
  if (step === 'prices') return unansweredIn(columns, choices)[0];
  if (step === 'matches' && openQuestions(draft).length > 0) return 'matches';
  if (!columns.some(namesSakes)) return 'name';
  const prices = columns.filter(({ field }) => field === 'price');
  return hasRepeats(prices.map((price) => `${price.servingMl} ${taxOf(price, columns)}`))
    ? 'sizes'
    : undefined;
}

function Questions({ flow, draft }: { flow: Flow; draft: ImportDraft }) {
  const { t } = useTranslation();
  const leave = useDiscardGuard(true);
  const { step, file, preview } = draft;
  const steps = stepsOf(draft);
  const count = preview.toSave;
  const lack = lackIn(draft);

  return (
    <Screen
      key={step}
      scroll={step === 'columns' || step === 'prices'}
      header={
        <>
          <TopBar title={file.name} onBack={flow.back} />
          <Stack style={styles.progress}>
            <ProgressBar
              label={t('catalogue.import.title')}
              done={steps.indexOf(step) + 1}
              total={steps.length}
            />
          </Stack>
        </>
      }
      footer={
        <>
          {lack && (
            <Callout
              tone={step === 'columns' ? 'warning' : 'info'}
              text={t(`catalogue.import.lacking.${lack}`)}
            />
          )}
          <RefusalNote refusal={flow.refusal} />
          {step === 'preview' && count === 0 ? (
            <Button kind="secondary" label={t('common.close')} onPress={leave} />
          ) : (
            <Button
              label={step === 'preview' ? t('catalogue.import.confirm', { count }) : t('common.next')}
              disabled={lack !== undefined}
              busy={flow.busy}
              onPress={flow.next}
            />
          )}
        </>
      }
    >
      {step === 'columns' && (
        <ColumnsStep draft={draft} onChoose={flow.choose} onChooseTable={flow.chooseTable} />
      )}
      {step === 'prices' && <PricesStep draft={draft} onChoose={flow.choose} />}
      {step === 'matches' && <MatchesStep draft={draft} onChoose={flow.choose} />}
      {step === 'preview' && <PreviewStep preview={preview} />}
    </Screen>
  );
}

function Saving({ flow, draft }: { flow: Flow; draft: ImportDraft }) {
  const { t } = useTranslation();
  const state = flow.refusal ? 'stopped' : 'saving';
  const total = draft.preview.toSave;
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
