import { useDialogs } from '../../context/dialogs';
import { openNotificationSettings } from '../../device/notifications';
import { useTranslation } from '../../i18n';
import { editProfile, selectProfile } from '../../store/account/profile';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SettingsGroup, SettingsRow, SettingsSwitch } from '../common';
import { usePermission } from './usePermission';

export function NotificationSettings() {
  const { t } = useTranslation();
  const { inform } = useDialogs();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const permission = usePermission();

  async function turnOn() {
    if (await permission.ask()) return;
    if (openNotificationSettings) await openNotificationSettings();
    else await inform({ title: t('notices.settings.off'), message: t('notices.settings.inBrowser') });
  }

  const switchFor = (field: 'notifyOrders' | 'notifyContent') => ({
    value: profile?.[field] ?? false,
    disabled: !profile,
    onChange(on: boolean) {
      dispatch(editProfile({ [field]: on }));
      if (on) void permission.ask();
    },
  });

  return (
    <SettingsGroup title={t('notices.settings.title')}>
      {permission.allowed === false && (
        <SettingsRow
          icon="notifications-off-outline"
          label={t('notices.settings.off')}
          hint={t('notices.settings.offHint')}
          onPress={turnOn}
        />
      )}
      <SettingsSwitch
        label={t('notices.settings.order')}
        hint={t('notices.settings.orderHint')}
        {...switchFor('notifyOrders')}
      />
      <SettingsSwitch
        label={t('notices.settings.notice')}
        hint={t('notices.settings.noticeHint')}
        {...switchFor('notifyContent')}
      />
    </SettingsGroup>
  );
}
