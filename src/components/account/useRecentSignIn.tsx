import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { passwordSchema } from '../../../domain/account/credentials';
import type { Outcome } from '../../../domain/operations';
import type { Refusal } from '../../../domain/refusal';
import { supportsPasskeys } from '../../device/passkey';
import { useTranslation } from '../../i18n';
import { confirmWithPassword } from '../../store/account/email';
import { usePasskeysQuery } from '../../store/account/lookups';
import { signInWithPasskey } from '../../store/account/passkeys';
import { selectIdentity } from '../../store/account/session';
import { useAction, useAppSelector } from '../../store/hooks';
import { Button, FormField, FormSheet, Text } from '../common';

/**
 * For changes that need a recent sign-in. `insist` runs one and, if it is refused for that, asks the member who they
 * are and runs it again. It resolves to null if they close the question. Draw `question` anywhere.
 */
export function useRecentSignIn() {
  const [asked, setAsked] = useState<{ answer: (confirmed: boolean) => void }>();

  async function insist<Result>(change: () => Promise<Outcome<Result>>): Promise<Outcome<Result> | null> {
    const outcome = await change();
    if (outcome.ok || outcome.refusal.code !== 'sign_in_again') return outcome;
    const confirmed = await new Promise<boolean>((answer) => setAsked({ answer }));
    setAsked(undefined);
    return confirmed ? change() : null;
  }

  return { insist, question: asked && <IdentitySheet onAnswer={asked.answer} /> };
}

function IdentitySheet({ onAnswer }: { onAnswer: (confirmed: boolean) => void }) {
  const { t } = useTranslation();
  const email = useAppSelector(selectIdentity)?.email;
  const hasPasskey = Boolean(usePasskeysQuery().data?.length) && supportsPasskeys();
  const form = useForm({ resolver: yupResolver(passwordSchema), defaultValues: { password: '' } });
  const byPassword = useAction(confirmWithPassword);
  const byPasskey = useAction(signInWithPasskey);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  function settle(outcome: Outcome<'dismissed' | null>): void {
    setRefusal(outcome.ok ? null : outcome.refusal);
    if (outcome.ok && outcome.result === null) onAnswer(true);
  }
  const submit = form.handleSubmit(async ({ password }) => {
    const outcome = await byPassword.run(password);
    if (outcome.ok || outcome.refusal.code !== 'wrong_credentials') return settle(outcome);
    form.setError('password', { message: 'account.problems.password' });
  });

  const buttons = (
    <>
      {email && <Button label={t('account.identity.withPassword')} busy={byPassword.busy} onPress={submit} />}
      {(!email || hasPasskey) && (
        <Button
          kind="light"
          icon="finger-print"
          label={t('account.identity.withPasskey')}
          busy={byPasskey.busy}
          onPress={async () => settle(await byPasskey.run())}
        />
      )}
    </>
  );
  return (
    <FormSheet
      title={t('account.identity.title')}
      action={buttons}
      refusal={refusal}
      onClose={() => onAnswer(false)}
    >
      <Text color="dim">{t('account.identity.line')}</Text>
      {email && (
        <FormField
          control={form.control}
          name="password"
          label={t('account.identity.password')}
          hint={email}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      )}
    </FormSheet>
  );
}
