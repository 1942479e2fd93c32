import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDialogs } from '../../context/dialogs';
import { refreshIdentity, sendVerification } from '../../store/account/email';
import { selectIdentity } from '../../store/account/session';
import { useAction, useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button, Card, Icon, RefusalNote, Row, Stack, Text } from '../common';

function Reminder({ email }: { email: string }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const dispatch = useAppDispatch();
  const resend = useAction(sendVerification);
  const check = useAction(refreshIdentity);
  const [checked, setChecked] = useState(false);

  // The link is opened in a mail app, so coming back is the moment to look again.
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void dispatch(refreshIdentity());
    });
    return () => foreground.remove();
  }, [dispatch]);

  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <Icon name="mail-unread-outline" size={24} color="accentText" />
        <Stack fill gap="xxs">
          <Text variant="strong">{t('account.verify.title')}</Text>
          <Text variant="small" aria-live="polite" color={checked ? 'warning' : 'dim'}>
            {t(checked ? 'account.verify.notYet' : 'account.verify.line', { email })}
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
          onPress={async () => (await resend.run()).ok && toast(t('account.mailSent', { email }))}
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
    </Card>
  );
}

/** Shown until the address is confirmed. It holds nothing up: a guest at the counter can order first. */
export function VerifyEmailNote() {
  const identity = useAppSelector(selectIdentity);
  return identity?.email && !identity.emailVerified ? <Reminder email={identity.email} /> : null;
}
