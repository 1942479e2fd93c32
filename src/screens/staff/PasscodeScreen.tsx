import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import type { InferType } from 'yup';
import { SECOND, type Instant } from '../../../domain/time';
import { passcodeLink } from '../../../domain/visits/links';
import {
  passcodeForm,
  passcodeHours,
  passcodeStateOf,
  windowOf,
} from '../../../domain/visits/passcodeWindow';
import {
  Button,
  Callout,
  Card,
  ChipChoice,
  FormField,
  Loadable,
  RefusalNote,
  Row,
  Screen,
  Section,
  Sheet,
  Stack,
  Tag,
  Text,
  TopBar,
  useDiscardGuard,
} from '../../components/common';
import { QrPaper } from '../../components/common/QrPaper';
import { windowLabel } from '../../components/visits/labels';
import { useConfig } from '../../context/config';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { randomDigits } from '../../device/randomDigits';
import { useTranslation } from '../../i18n';
import { selectSettings } from '../../store/bar';
import { useAction, useAppSelector, useFeedLoading, useNow } from '../../store/hooks';
import { changePasscode, selectPasscode } from '../../store/visits/floor';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { formatDateTime } from '../../utils/format';

export default function PasscodeScreen({ navigation }: ScreenProps<'Passcode'>) {
  const { t, locale } = useTranslation();
  const online = useOnline();
  const { toast } = useDialogs();
  const now = useNow(10 * SECOND);
  const loading = useFeedLoading('passcode', 'settings');
  const settings = useAppSelector(selectSettings);
  const { run, busy, refusal } = useAction(changePasscode);
  const { control, handleSubmit, setValue, reset, formState } = useForm({
    resolver: yupResolver(passcodeForm),
    defaultValues: { code: '', hours: { from: null, until: null } },
  });
  useDiscardGuard(formState.isDirty);
  const hours = useWatch({ control, name: 'hours' });
  const planned = passcodeHours.isValidSync(hours) && windowOf(passcodeHours.cast(hours), settings, now);

  const submit = handleSubmit(async (form) => {
    if (!(await run(form)).ok) return;
    Keyboard.dismiss();
    reset();
    toast(t('visits.passcode.done', { code: form.code }));
  });

  return (
    <Screen
      scroll
      padding="xl"
      gap="xxl"
      header={<TopBar title={t('bar.routes.Passcode')} />}
      footer={
        loading.status === 'ready' && (
          <>
            <RefusalNote refusal={refusal} />
            <Button
              label={t('visits.passcode.submit')}
              busy={busy}
              disabled={!online}
              onPress={() => submit()}
            />
          </>
        )
      }
    >
      <Loadable {...loading}>
        <Stack gap="md">
          <PasscodeCard now={now} />
          <Row gap="sm" align="stretch">
            <PasscodeQrButton now={now} />
            <Button
              fill
              kind="secondary"
              size="small"
              icon="print-outline"
              label={t('visits.cards.title')}
              onPress={() => navigation.navigate('SeatCards')}
            />
          </Row>
        </Stack>
        <Section
          title={t('visits.passcode.new')}
          right={
            <Button
              kind="secondary"
              size="small"
              icon="shuffle"
              label={t('visits.passcode.random')}
              onPress={() => setValue('code', randomDigits(6), { shouldDirty: true, shouldValidate: true })}
            />
          }
        >
          <FormField control={control} name="code" label={t('visits.passcode.code')} inputMode="numeric" />
          <WindowEdge control={control} edge="from" />
          <WindowEdge control={control} edge="until" />
          {planned && <Text color="heading">{windowLabel(planned, t, locale)}</Text>}
          {planned && planned.validFrom > now ? (
            <Callout
              tone="warning"
              text={t('visits.passcode.startsLater', { from: formatDateTime(planned.validFrom, locale) })}
            />
          ) : (
            <Text variant="small">{t('visits.passcode.effect')}</Text>
          )}
        </Section>
      </Loadable>
    </Screen>
  );
}

const TAG_COLORS = { valid: 'paper', upcoming: 'warning', expired: 'slate' } as const;

function PasscodeCard({ now }: { now: Instant }) {
  const { t, locale } = useTranslation();
  const passcode = useAppSelector(selectPasscode);
  if (!passcode) return <Callout tone="warning" text={t('visits.passcode.none')} />;
  const state = passcodeStateOf(passcode, now);
  return (
    <Card accessible color={state === 'valid' ? 'accent' : 'card'} align="center" gap="sm" padding="xl">
      <Tag label={t(`visits.passcode.states.${state}`)} color={TAG_COLORS[state]} />
      <Text
        variant="display"
        color={state === 'expired' ? 'dim' : 'heading'}
        maxFontSizeMultiplier={1}
        style={styles.code}
      >
        {passcode.code}
      </Text>
      <Text variant="small" color="heading" align="center">
        {windowLabel(passcode, t, locale)}
      </Text>
    </Card>
  );
}

function PasscodeQrButton({ now }: { now: Instant }) {
  const { t } = useTranslation();
  const { siteUrl } = useConfig();
  const passcode = useAppSelector(selectPasscode);
  const [shown, setShown] = useState(false);
  if (!passcode || passcodeStateOf(passcode, now) !== 'valid') return null;
  const title = t('visits.passcode.qr.title');
  return (
    <>
      <Button
        fill
        kind="secondary"
        size="small"
        icon="qr-code-outline"
        label={t('visits.passcode.qr.show')}
        onPress={() => setShown(true)}
      />
      {shown && (
        <Sheet title={title} onClose={() => setShown(false)}>
          <QrPaper link={passcodeLink(siteUrl, passcode.code)} label={title} title={passcode.code} />
          <Text color="dim" align="center">
            {t('visits.passcode.qr.hint')}
          </Text>
        </Sheet>
      )}
    </>
  );
}

interface WindowEdgeProps {
  control: Control<InferType<typeof passcodeForm>>;
  edge: 'from' | 'until';
}

/** One end of a passcode's validity: the usual moment, or a time of the staff's choosing. */
function WindowEdge({ control, edge }: WindowEdgeProps) {
  const { t } = useTranslation();
  const name = `hours.${edge}` as const;
  const { field } = useController({ control, name });
  const timed = field.value !== null;
  return (
    <Stack gap="sm" role="group" aria-label={t(`visits.passcode.${edge}.label`)}>
      <Text>{t(`visits.passcode.${edge}.label`)}</Text>
      <ChipChoice
        options={[
          { value: false, label: t(`visits.passcode.${edge}.usual`) },
          { value: true, label: t('visits.passcode.setTime') },
        ]}
        value={timed}
        onChange={(wanted) => field.onChange(wanted ? (field.value ?? '') : null)}
      />
      {timed && (
        <FormField
          autoFocus
          control={control}
          name={name}
          label={t(`visits.passcode.${edge}.time`)}
          hint={t('common.timeHint')}
          inputMode="numeric"
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Large enough to show to a guest across the counter.
  code: { fontSize: 48, lineHeight: 60, letterSpacing: space.sm, paddingLeft: space.sm },
});
