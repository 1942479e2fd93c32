import { useEffect } from 'react';
import { Linking } from 'react-native';
import { SECOND } from '../../domain/time';
import { Button, EmptyState, Screen } from '../components/common';
import { useConfig } from '../context/config';
import { useDialogs } from '../context/dialogs';
import { openUpdate, updateUnasked } from '../device/update';
import { useTranslation } from '../i18n';

const RETRY_INTERVAL = 15 * SECOND;

/** Takes the whole app's place once the bar has moved past this build. The cart and the outbox wait for the next. */
export default function UpdateScreen() {
  const { t } = useTranslation();
  const { siteUrl } = useConfig();
  const { toast } = useDialogs();
  const failed = () => toast(t('common.update.failed'));

  useEffect(() => {
    if (!updateUnasked) return;
    updateUnasked();
    const timer = setInterval(updateUnasked, RETRY_INTERVAL);
    return () => clearInterval(timer);
  }, []);

  return (
    <Screen>
      <EmptyState pose="greeting" title={t('common.update.title')} hint={t('common.update.hint')}>
        {openUpdate && <Button label={t('common.update.now')} onPress={() => openUpdate?.().catch(failed)} />}
        {!updateUnasked && (
          <Button
            kind="secondary"
            label={t('common.update.inBrowser')}
            onPress={() => Linking.openURL(siteUrl).catch(failed)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
