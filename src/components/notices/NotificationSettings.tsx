import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDialogs } from '../../context/dialogs';
import { askToNotify, notificationsAllowed, openNotificationSettings } from '../../device/notifications';
import { editProfile, selectProfile } from '../../store/account/profile';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SettingsGroup, SettingsRow, SettingsSwitch } from '../common';

function usePermission() {
  const [allowed, setAllowed] = useState<boolean>();
  useEffect(() => {
    const check = () => void notificationsAllowed().then(setAllowed);
    check();
    // It may be changed in the system's settings while the app waits behind them.
    const returning = AppState.addEventListener('change', check);
    return () => returning.remove();
  }, []);

  async function ask(): Promise<boolean> {
    const granted = await askToNotify();
    setAllowed(granted);
    return granted;
  }
  return { allowed, ask };
}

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
