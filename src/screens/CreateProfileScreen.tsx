import type { NewProfile } from '../../domain/account/profile';
import { SECOND } from '../../domain/time';
import { HostMessage } from '../components/account/HostMessage';
import { SignOutButton } from '../components/account/SignOut';
import { SignUpSteps } from '../components/account/SignUpSteps';
import { useDeletion } from '../components/account/useDeletion';
import { Button, Loadable, RefusalNote, Screen, Spinner } from '../components/common';
import { useDialogs } from '../context/dialogs';
import { useTranslation } from '../i18n';
import { useStandingQuery } from '../store/account/lookups';
import { createProfile } from '../store/account/signUp';
import { useAction, useLookupLoading } from '../store/hooks';

function UnfinishedSignUp() {
  const { t } = useTranslation();
  const { inform } = useDialogs();
  const { run, ...creating } = useAction(createProfile);

  async function finish(profile: NewProfile) {
    const outcome = await run(profile);
    // That refusal ends the session, and this screen with it.
    if (!outcome.ok && outcome.refusal.code === 'under_age') {
      void inform({ title: t('account.refusals.under_age'), message: t('account.tooYoung.line') });
    }
    return outcome;
  }

  return <SignUpSteps finishLabel={t('account.signUp.finish')} onFinish={finish} {...creating} />;
}

/** For someone signed in with no role: their sign-up, or their deletion, was interrupted. */
export default function CreateProfileScreen() {
  const standing = useStandingQuery();
  const loading = useLookupLoading(standing);
  if (standing.data === 'new') return <UnfinishedSignUp />;
  if (standing.data === 'leaving') return <UnfinishedDeletion />;
  return (
    <Screen color="deepPage" footer={<SignOutButton />}>
      <Loadable {...loading}>
        <Spinner />
      </Loadable>
    </Screen>
  );
}

function UnfinishedDeletion() {
  const { t } = useTranslation();
  const { erase, busy, refusal } = useDeletion();
  // It may only be under way on another phone, and then this one leaves as soon as it ends.
  useStandingQuery(undefined, { pollingInterval: 3 * SECOND, skip: busy });
  const footer = (
    <>
      <RefusalNote refusal={refusal} />
      <Button kind="danger" label={t('account.deletion.unfinished.action')} busy={busy} onPress={erase} />
      <SignOutButton />
    </>
  );
  return (
    <Screen scroll color="deepPage" padding="xxl" footer={footer}>
      <HostMessage
        pose="sorry"
        title={t('account.deletion.unfinished.title')}
        line={t('account.deletion.unfinished.line')}
      />
    </Screen>
  );
}
