import { useTranslation } from 'react-i18next';
import type { Refusal } from '../../../domain/refusal';
import { refusalText } from '../../i18n/messages';
import { Card, Icon, Stack, Text, useAnnouncement } from '../common';

interface Props {
  problem: string | undefined;
  refusal: Refusal | null;
  lockSeconds: number;
}

const countdown = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Beneath the passcode: what was wrong with it, or how long the lock still lasts. */
export function PasscodeHelp({ problem, refusal, lockSeconds }: Props) {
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
