import { useTranslation } from 'react-i18next';
import { Loadable, Screen, TopBar } from '../components/common';
import { usePasskeysQuery } from '../store/account/lookups';
import { useLookupLoading } from '../store/hooks';
import { EmailGroup } from './parts/account/EmailGroup';
import { PasskeyGroup } from './parts/account/PasskeyGroup';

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
