import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isTemporary, type Refusal } from '../../domain/refusal';
import { SECOND } from '../../domain/time';
import { checkInForm } from '../../domain/visits/operations';
import {
  Button,
  Card,
  Icon,
  Question,
  Screen,
  Stack,
  Text,
  TopBar,
  useAnnouncement,
} from '../components/common';
import { useOpenMenu } from '../components/menu/useOpenMenu';
import { CoverNote } from '../components/visits/CoverNote';
import { PasscodeInput } from '../components/visits/PasscodeInput';
import { useOnline } from '../context/online';
import { hapticAttention, hapticSuccess } from '../device/haptics';
import { problemText, refusalText } from '../i18n/messages';
import { selectSettings } from '../store/bar';
import { useAction, useAppSelector, useNow } from '../store/hooks';
import { selectLockedUntil } from '../store/visits/checkInLock';
import { checkIn, useActiveVisit } from '../store/visits/ownVisit';
import type { ScreenProps } from '../types/routes';

export default function CheckInScreen({ navigation }: ScreenProps<'CheckIn'>) {
  const { t } = useTranslation();
  const online = useOnline();
  const now = useNow(SECOND);
  const lockedUntil = useAppSelector(selectLockedUntil);
  const { run, busy, refusal } = useAction(checkIn);
  const form = useForm({ resolver: yupResolver(checkInForm), defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  useLeaveOnceCheckedIn(() => navigation.navigate('ChooseSeat'));

  const lockSeconds = Math.max(0, Math.ceil((lockedUntil - now) / SECOND));
  const blocked = !online || lockSeconds > 0;
  const problem = problemText(t, fieldState.error?.message);

  const submit = form.handleSubmit(async (input) => {
    if (blocked || busy) return;
    const outcome = await run(input);
    if (outcome.ok || isTemporary(outcome.refusal)) return;
    hapticAttention();
    form.reset();
  });

  return (
    <Screen
      scroll
      color="deepPage"
      padding="xxl"
      gap="xxl"
      header={<TopBar />}
      footer={
        <Button
          size="large"
          label={t('visits.checkIn.submit')}
          busy={busy}
          disabled={blocked}
          onPress={submit}
        />
      }
    >
      <Question title={t('visits.checkIn.title')} hint={t('visits.checkIn.lead')} />
      <CoverNote />
      <PasscodeInput
        label={t('visits.checkIn.passcode')}
        value={field.value}
        wrong={problem !== undefined || (refusal?.code === 'passcode_invalid' && field.value === '')}
        locked={lockSeconds > 0}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
      />
      <PasscodeHelp
        problem={problem}
        refusal={lockSeconds > 0 ? { code: 'check_in_locked' } : refusal}
        lockSeconds={lockSeconds}
      />
    </Screen>
  );
}

/** Follows the visit rather than the reply, so that a check-in whose reply was lost still leads on. */
function useLeaveOnceCheckedIn(askForSeat: () => void): void {
  const visit = useActiveVisit();
  const { seats } = useAppSelector(selectSettings);
  const openMenu = useOpenMenu();
  const leave = useEffectEvent(() => {
    hapticSuccess();
    openMenu();
    if (seats.length > 0 && !visit?.seat) askForSeat();
  });
  const checkedIn = visit !== undefined;
  useEffect(() => {
    if (checkedIn) leave();
  }, [checkedIn]);
}

interface PasscodeHelpProps {
  problem: string | undefined;
  refusal: Refusal | null;
  lockSeconds: number;
}

const countdown = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Beneath the passcode: what was wrong with it, or how long the lock still lasts. */
function PasscodeHelp({ problem, refusal, lockSeconds }: PasscodeHelpProps) {
  const { t } = useTranslation();
  useAnnouncement(problem ?? (refusal && refusalText(t, refusal)));
  if (refusal && lockSeconds > 0) {
    return (
      <Card align="center" gap="sm" padding="xl" color="stage">
        <Icon name="lock-closed" size={24} color="dangerText" />
        <Text role="alert" align="center">
          {refusalText(t, refusal)}
        </Text>
        <Text role="timer" variant="title" align="center">
          {t('visits.checkIn.locked', { time: countdown(lockSeconds) })}
        </Text>
      </Card>
    );
  }
  const standing = refusal?.code === 'check_in_locked' ? null : refusal;
  const message = problem ?? (standing && refusalText(t, standing));
  const triesLeft = standing?.details?.triesLeft;
  if (!message) return null;
  return (
    <Stack accessible role="alert" aria-live="polite" gap="xxs">
      <Text variant="label" color="dangerText">
        {message}
      </Text>
      {triesLeft !== undefined && (
        <Text variant="small">{t('visits.checkIn.triesLeft', { count: Number(triesLeft) })}</Text>
      )}
    </Stack>
  );
}
