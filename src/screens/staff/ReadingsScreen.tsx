import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import { ValidationError } from 'yup';
import { reading } from '../../../domain/catalogue/fields';
import { latinName, namesOf } from '../../../domain/catalogue/names';
import type { Sake } from '../../../domain/catalogue/records';
import {
  Button,
  EmptyState,
  Field,
  Loadable,
  RefusalNote,
  Row,
  Screen,
  Stack,
  Tag,
  Text,
  TopBar,
  useDiscardGuard,
} from '../../components/common';
import { useDialogs } from '../../context/dialogs';
import { useLocale } from '../../i18n';
import { problemText } from '../../i18n/messages';
import { saveReadings, selectBreweryOf, selectSakesWithoutReading } from '../../store/catalogue';
import { useAction, useAppSelector, useFeedLoading } from '../../store/hooks';
import { selectMenu } from '../../store/menu/offers';
import { colors, space } from '../../theme';
import { joinFacts } from '../../utils/format';

export default function ReadingsScreen() {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const loading = useFeedLoading('catalogue', 'menu');
  const sakes = useAppSelector(selectSakesWithoutReading);
  const { run, busy, refusal } = useAction(saveReadings);

  // Rows are recycled as they scroll, so what is typed lives here.
  const [typed, setTyped] = useState<Record<string, string>>({});
  const drafts = sakes.flatMap(({ id }) => {
    const text = typed[id]?.trim();
    return text ? { sakeId: id, reading: text } : [];
  });
  const ready = drafts.filter((draft) => reading.isValidSync(draft.reading));
  const leave = useDiscardGuard(drafts.length > 0);

  const list = useRef<FlashListRef<Sake>>(null);
  const inputs = useRef(new Map<number, TextInput | null>());

  function moveTo(index: number) {
    inputs.current.get(index)?.focus();
    if (index < sakes.length) void list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: true });
  }

  async function save() {
    if ((await run(ready)).ok) toast(t('common.saved'));
  }

  return (
    <Screen
      header={<TopBar title={t('catalogue.readings.title')} />}
      footer={
        sakes.length > 0 && (
          <>
            <RefusalNote refusal={refusal} />
            <Button
              label={
                ready.length > 0 ? t('catalogue.readings.save', { count: ready.length }) : t('common.save')
              }
              disabled={ready.length === 0}
              busy={busy}
              onPress={save}
            />
          </>
        )
      }
    >
      <Loadable {...loading}>
        {sakes.length === 0 ? (
          <EmptyState
            pose="toasting"
            title={t('catalogue.readings.none')}
            hint={t('catalogue.readings.noneHint')}
          >
            <Button label={t('common.done')} onPress={leave} />
          </EmptyState>
        ) : (
          <FlashList
            ref={list}
            data={sakes}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
            ListHeaderComponent={
              <Stack gap="xs" padding="lg">
                <Text variant="heading">{t('catalogue.readings.left', { count: sakes.length })}</Text>
                <Text color="dim">{t('catalogue.readings.why')}</Text>
              </Stack>
            }
            renderItem={({ item: sake, index }) => (
              <ReadingRow
                ref={(input) => void inputs.current.set(index, input)}
                sake={sake}
                text={typed[sake.id] ?? ''}
                onChangeText={(text) => setTyped((all) => ({ ...all, [sake.id]: text }))}
                onNext={() => moveTo(index + 1)}
              />
            )}
          />
        )}
      </Loadable>
    </Screen>
  );
}

function problemWith(text: string): string | undefined {
  try {
    reading.validateSync(text);
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
  }
}

interface RowProps {
  sake: Sake;
  text: string;
  onChangeText: (text: string) => void;
  onNext: () => void;
  ref: Ref<TextInput>;
}

function ReadingRow({ sake, text, onChangeText, onNext, ref }: RowProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const brewery = useAppSelector((state) => selectBreweryOf(state, sake.id));
  const onMenu = useAppSelector((state) => sake.id in selectMenu(state).offers);
  return (
    <Stack gap="xxs" style={styles.row}>
      <Row gap="sm">
        <Text variant="strong" fill>
          {sake.nameJa}
        </Text>
        {onMenu && <Tag label={t('catalogue.filters.onMenu')} color="plum" textColor="lavender" />}
      </Row>
      <Field
        ref={ref}
        label={joinFacts(sake.nameEn, brewery && namesOf(brewery, locale).primary)}
        aria-label={t('catalogue.readings.of', { name: sake.nameJa })}
        placeholder={t('catalogue.readings.placeholder')}
        hint={latinName({ nameJa: '', nameEn: '', reading: text })}
        error={problemText(t, problemWith(text))}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onNext}
        enterKeyHint="next"
        submitBehavior="submit"
        autoCapitalize="none"
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
});
