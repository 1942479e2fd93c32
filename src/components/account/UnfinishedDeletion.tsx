import { useTranslation } from 'react-i18next';
import { Button, RefusalNote, Screen } from '../common';
import { Interlude } from './Interlude';
import { SignOutButton } from './SignOut';
import { useDeletion } from './useDeletion';

export function UnfinishedDeletion() {
  const { t } = useTranslation();
  const { erase, busy, refusal } = useDeletion();
  const footer = (
    <>
      <RefusalNote refusal={refusal} />
      <Button kind="danger" label={t('account.deletion.unfinished.action')} busy={busy} onPress={erase} />
      <SignOutButton />
    </>
  );
  return (
    <Screen scroll color="deepPage" padding="xxl" footer={footer}>
      <Interlude
        pose="sorry"
        title={t('account.deletion.unfinished.title')}
        line={t('account.deletion.unfinished.line')}
      />
    </Screen>
  );
}
