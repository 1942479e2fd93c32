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
import { windowLabel } from '../../components/console/labels';
import { PasscodeCard } from '../../components/console/PasscodeCard';
import { WindowEdge } from '../../components/console/WindowEdge';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { randomDigits } from '../../device/randomDigits';
import { useLocale } from '../../i18n';
import { selectSettings } from '../../store/bar';
import { changePasscode, selectPasscode } from '../../store/console';
import { useAction, useAppSelector, useFeedLoading, useNow } from '../../store/hooks';
import { formatDateTime } from '../../utils/format';

export default function PasscodeScreen() {
  const { t } = useTranslation();
  const locale = useLocale();
  const online = useOnline();
  const { toast } = useDialogs();
  const now = useNow(10 * SECOND);
  const loading = useFeedLoading('passcode', 'settings');
  const passcode = useAppSelector(selectPasscode);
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
    toast(t('staff.passcode.done', { code: form.code }));
  });

  return (
    <Screen
      scroll
      padding="xl"
      gap="xxl"
      header={<TopBar title={t('staff.routes.Passcode')} />}
      footer={
        loading.status === 'ready' && (
          <>
            <RefusalNote refusal={refusal} />
            <Button
              label={t('staff.passcode.submit')}
              busy={busy}
              disabled={!online}
              onPress={() => submit()}
            />
          </>
        )
      }
    >
      <Loadable {...loading}>
        <PasscodeCard passcode={passcode} now={now} />
        <Section
          title={t('staff.passcode.new')}
          right={
            <Button
              kind="secondary"
              size="small"
              icon="shuffle"
              label={t('staff.passcode.random')}
              onPress={() => setValue('code', randomDigits(6), { shouldDirty: true, shouldValidate: true })}
            />
          }
        >
          <FormField control={control} name="code" label={t('staff.passcode.code')} inputMode="numeric" />
          <WindowEdge control={control} edge="from" />
          <WindowEdge control={control} edge="until" />
          {planned && <Text color="heading">{windowLabel(planned, t, locale)}</Text>}
          {planned && planned.validFrom > now ? (
            <Callout
              tone="warning"
              text={t('staff.passcode.startsLater', { from: formatDateTime(planned.validFrom, locale) })}
            />
          ) : (
            <Text variant="small">{t('staff.passcode.effect')}</Text>
          )}
        </Section>
      </Loadable>
    </Screen>
  );
}
