import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { memberCodeOf } from '../../../domain/account/profile';
import type { User } from '../../../domain/account/records';
import { useLocale } from '../../i18n';
import { selectProfile } from '../../store/account/profile';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { formatDate } from '../../utils/format';
import { Loadable, SettingsGroup, SettingsRow } from '../common';
import { NameSheet } from './NameSheet';

function ProfileRows({ profile }: { profile: User }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [renaming, setRenaming] = useState(false);
  return (
    <>
      <SettingsRow
        label={t('account.displayName')}
        value={profile.displayName}
        onPress={() => setRenaming(true)}
      />
      <SettingsRow label={t('account.settings.birthDate')} value={formatDate(profile.birthDate, locale)} />
      <SettingsRow label={t('account.settings.memberCode')} value={memberCodeOf(profile)} />
      {renaming && <NameSheet displayName={profile.displayName} onClose={() => setRenaming(false)} />}
    </>
  );
}

export function AccountGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);
  return (
    <SettingsGroup title={t('account.settings.accountGroup')}>
      <Loadable {...useFeedLoading('profile')}>{profile && <ProfileRows profile={profile} />}</Loadable>
      <SettingsRow label={t('account.methods.title')} onPress={() => navigation.navigate('SignInMethods')} />
      <SettingsRow
        label={t('account.settings.blocked')}
        onPress={() => navigation.navigate('BlockedReviewers')}
      />
    </SettingsGroup>
  );
}
