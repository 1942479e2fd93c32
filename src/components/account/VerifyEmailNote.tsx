import { useState } from 'react';
import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { refreshIdentity, selectNextEmail, sendVerification } from '../../store/account/email';
import { selectIdentity } from '../../store/account/session';
import { useAction, useAppSelector } from '../../store/hooks';
import { Button, Card, Icon, RefusalNote, Row, Stack, Text } from '../common';
import { useRecentSignIn } from './useRecentSignIn';

function Reminder({ email, replacing }: { email: string; replacing: boolean }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const resend = useAction(sendVerification);
  const check = useAction(refreshIdentity);
  const [checked, setChecked] = useState(false);
  const { insist, question } = useRecentSignIn();
  const line = replacing ? 'account.verify.replacing' : 'account.verify.line';

  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <Icon name="mail-unread-outline" size={24} color="accentText" />
        <Stack fill gap="xxs">
          <Text variant="strong">{t('account.verify.title')}</Text>
          <Text variant="small" aria-live="polite" color={checked ? 'warning' : 'dim'}>
            {t(checked ? 'account.verify.notYet' : line, { email })}
          </Text>
        </Stack>
      </Row>
      <RefusalNote refusal={resend.refusal ?? check.refusal} />
      <Row gap="sm" align="stretch">
        <Button
          fill
          kind="secondary"
          size="small"
          label={t('account.verify.resend')}
          busy={resend.busy}
          onPress={async () => (await insist(resend.run))?.ok && toast(t('account.mailSent', { email }))}
        />
        <Button
          fill
          kind="secondary"
          size="small"
          label={t('account.verify.done')}
          busy={check.busy}
          onPress={async () => setChecked((await check.run()).ok)}
        />
      </Row>
      {question}
    </Card>
  );
}

/** Shown until the address is confirmed. It holds nothing up: a guest at the counter can order first. */
export function VerifyEmailNote() {
  const identity = useAppSelector(selectIdentity);
  const next = useAppSelector(selectNextEmail);
  if (!identity?.email || identity.emailVerified) return null;
  return <Reminder key={next} email={next ?? identity.email} replacing={next !== null} />;
}
