import { EmailGroup } from '../components/account/EmailGroup';
import { PasskeyGroup } from '../components/account/PasskeyGroup';
import { Loadable, Screen, TopBar } from '../components/common';
import { useTranslation } from '../i18n';
import { usePasskeysQuery } from '../store/account/lookups';
import { useLookupLoading } from '../store/hooks';

export default function SignInMethodsScreen() {
  const { t } = useTranslation();
  const passkeys = usePasskeysQuery();
  return (
    <Screen scroll header={<TopBar title={t('account.methods.title')} />}>
      <Loadable {...useLookupLoading(passkeys)}>
        <PasskeyGroup passkeys={passkeys.data ?? []} onChanged={passkeys.refetch} />
        <EmailGroup />
      </Loadable>
    </Screen>
  );
}
