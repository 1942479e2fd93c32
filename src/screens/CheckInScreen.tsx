import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useController, useForm } from 'react-hook-form';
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
import { CoverNotice } from '../components/visits/CoverNote';
import { PasscodeInput } from '../components/visits/PasscodeInput';
import { useOnline } from '../context/online';
import { hapticAttention, hapticSuccess } from '../device/haptics';
import { useTranslation } from '../i18n';
import { problemText, refusalText } from '../i18n/messages';
import { selectSettings } from '../store/bar';
import { useAction, useAppDispatch, useAppSelector, useNow } from '../store/hooks';
import { selectCartLines } from '../store/orders/cart';
import { selectLockedUntil } from '../store/visits/checkInLock';
import { checkIn, useActiveVisit, useCardSeat } from '../store/visits/ownVisit';
import { seatCardUsed } from '../store/visits/seatCard';
import type { ScreenProps } from '../types/routes';

export default function CheckInScreen({ navigation, route }: ScreenProps<'CheckIn'>) {
  const { t } = useTranslation();
  const online = useOnline();
  const now = useNow(SECOND);
  const lockedUntil = useAppSelector(selectLockedUntil);
  const { run, busy, refusal } = useAction(checkIn);
  const seat = useCardSeat();
  // A QR only fills the code in: the guest must see any cover first, and no link may use up their tries.
  const form = useForm({ resolver: yupResolver(checkInForm), values: { code: route.params?.code ?? '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  useLeaveOnceCheckedIn();

  const lockSeconds = Math.max(0, Math.ceil((lockedUntil - now) / SECOND));
  const blocked = !online || lockSeconds > 0;
  const problem = problemText(t, fieldState.error?.message);

  const submit = form.handleSubmit(async (input) => {
    if (blocked || busy) return;
    const outcome = await run({ ...input, ...(seat && { seat }) });
    if (outcome.ok || isTemporary(outcome.refusal)) return;
    hapticAttention();
    form.reset({ code: '' });
  });

  return (
    <Screen
      scroll
      color="deepPage"
      padding="xxl"
      gap="xxl"
      header={<TopBar />}
      footer={
        <>
          <CoverNotice />
          <Button
            size="large"
            label={t('visits.checkIn.submit')}
            busy={busy}
            disabled={blocked}
            onPress={submit}
          />
        </>
      }
    >
      <Question title={t('visits.checkIn.title')} hint={t('visits.checkIn.lead')} />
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
      {seat && <Text>{t('visits.checkIn.toSeat', { seat })}</Text>}
      {!blocked && field.value === '' && (
        <Button
          kind="plain"
          size="small"
          icon="scan-outline"
          label={t('visits.checkIn.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
      )}
    </Screen>
  );
}

/** Follows the visit rather than the reply, so that a check-in whose reply was lost still leads on. */
function useLeaveOnceCheckedIn(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const visit = useActiveVisit();
  const seat = useCardSeat();
  const { seats } = useAppSelector(selectSettings);
  const ordering = useAppSelector(selectCartLines).length > 0;
  const openMenu = useOpenMenu();
  const leave = useEffectEvent(() => {
    hapticSuccess();
    dispatch(seatCardUsed());
    openMenu();
    if (ordering) navigation.navigate('Cart');
    const seated = visit?.seat && visit.seat === (seat ?? visit.seat);
    if (seats.length > 0 && !seated) navigation.navigate('ChooseSeat', seat ? { seat } : undefined);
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
