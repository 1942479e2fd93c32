import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { memberCodeOf, nameSchema } from '../../../domain/account/profile';
import type { User } from '../../../domain/account/records';
import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { selectProfile } from '../../store/account/profile';
import { useAppSelector, useFeedLoading, useOperation } from '../../store/hooks';
import { formatDate } from '../../utils/format';
import { Button, FormSheet, Loadable, SettingsGroup, SettingsRow, Text } from '../common';
import { NameField } from './ProfileFields';

function ProfileRows({ profile }: { profile: User }) {
  const { t, locale } = useTranslation();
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

function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const form = useForm({ resolver: yupResolver(nameSchema), defaultValues: { displayName } });
  const { run, busy, refusal } = useOperation('renameProfile');
  const submit = form.handleSubmit(async (name) => {
    if (!(await run(name)).ok) return;
    onClose();
    toast(t('common.saved'));
  });
  return (
    <FormSheet
      title={t('account.settings.rename')}
      action={<Button label={t('common.save')} busy={busy} onPress={submit} />}
      dirty={form.formState.isDirty}
      refusal={refusal}
      onClose={onClose}
    >
      <Text color="dim">{t('account.settings.renameHint')}</Text>
      <NameField form={form} onSubmit={submit} />
    </FormSheet>
  );
}
