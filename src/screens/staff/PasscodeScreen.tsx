import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SECOND } from '../../../domain/time';
import { passcodeForm, passcodeHours, windowOf } from '../../../domain/visits/passcodeWindow';
import {
  Button,
  Callout,
  FormField,
  Loadable,
  RefusalNote,
  Screen,
  Section,
  Text,
  TopBar,
  useDiscardGuard,
} from '../../components/common';
import { windowLabel } from '../../components/visits/labels';
import { PasscodeCard } from '../../components/visits/PasscodeCard';
import { WindowEdge } from '../../components/visits/WindowEdge';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { randomDigits } from '../../device/randomDigits';
import { useLocale } from '../../i18n';
import { selectSettings } from '../../store/bar';
import { useAction, useAppSelector, useFeedLoading, useNow } from '../../store/hooks';
import { changePasscode } from '../../store/visits/floor';
import { formatDateTime } from '../../utils/format';

export default function PasscodeScreen() {
  const { t } = useTranslation();
  const locale = useLocale();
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
        <PasscodeCard now={now} />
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
