import type { PasskeySummary } from '../../../domain/account/passkeys';
import type { Outcome } from '../../../domain/operations';
import { useDialogs } from '../../context/dialogs';
import { supportsPasskeys } from '../../device/passkey';
import { useTranslation } from '../../i18n';
import { refusalText } from '../../i18n/messages';
import { addPasskey } from '../../store/account/passkeys';
import { selectIdentity } from '../../store/account/session';
import { useAction, useAppSelector, useOperation } from '../../store/hooks';
import { formatDateTime } from '../../utils/format';
import { IconButton, SettingsGroup, SettingsRow } from '../common';
import { useRecentSignIn } from './useRecentSignIn';

interface Props {
  passkeys: PasskeySummary[];
  onChanged: () => void;
}

export function PasskeyGroup({ passkeys, onChanged }: Props) {
  const { t, locale } = useTranslation();
  const { confirm, inform, toast } = useDialogs();
  const hasEmail = Boolean(useAppSelector(selectIdentity)?.email);
  const adding = useAction(addPasskey);
  const removing = useOperation('removePasskey');
  const { insist, question } = useRecentSignIn();

  function report(change: 'add' | 'remove', outcome: Outcome<'dismissed' | null> | null): void {
    if (!outcome) return;
    onChanged();
    if (!outcome.ok) {
      void inform({
        title: t(`account.methods.${change}Passkey.failed`),
        message: refusalText(t, outcome.refusal),
      });
    } else if (outcome.result !== 'dismissed') toast(t(`account.methods.${change}Passkey.done`));
  }

  async function remove(passkeyId: string): Promise<void> {
    if (passkeys.length === 1 && !hasEmail)
      return report('remove', { ok: false, refusal: { code: 'last_way_in' } });
    const sure = await confirm({
      title: t('account.methods.removePasskey.title'),
      message: t('account.methods.removePasskey.line'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) report('remove', await insist(() => removing.run({ passkeyId })));
  }

  return (
    <SettingsGroup title={t('account.methods.passkeyGroup')}>
      {passkeys.map(({ id, platform, createdAt, lastUsedAt }) => {
        const name = t(`account.methods.platforms.${platform}`);
        const added = formatDateTime(createdAt, locale);
        const used = formatDateTime(lastUsedAt ?? createdAt, locale);
        return (
          <SettingsRow
            key={id}
            icon="key-outline"
            label={name}
            hint={t('account.methods.passkeyDates', { added, used })}
            right={
              <IconButton
                icon="trash-outline"
                size={20}
                color="dangerText"
                label={t('account.methods.removePasskey.label', { name, added })}
                disabled={removing.busy}
                onPress={() => remove(id)}
              />
            }
          />
        );
      })}
      <SettingsRow
        icon="add-circle-outline"
        label={t('account.methods.addPasskey.title')}
        hint={t(
          supportsPasskeys() ? 'account.methods.addPasskey.hint' : 'account.methods.addPasskey.unsupported',
        )}
        disabled={adding.busy}
        onPress={supportsPasskeys() ? async () => report('add', await insist(adding.run)) : undefined}
      />
      {question}
    </SettingsGroup>
  );
}
