import { useNavigation } from '@react-navigation/native';
import type { ImportPreview } from '../../../../domain/catalogue/import/types';
import { useTranslation } from '../../../i18n';
import { selectUnreadCount } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { Button, EmptyState, Screen, SettingsGroup, SettingsRow, TopBar } from '../../common';

export function ImportDone({ preview: { added, changed } }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unread = useAppSelector(selectUnreadCount);
  return (
    <Screen
      scroll
      header={<TopBar closes title={t('catalogue.import.title')} />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        pose="toasting"
        title={t('catalogue.import.done.title')}
        hint={t('catalogue.import.done.counts', { added: added.count, changed: changed.count })}
      />
      <SettingsGroup title={t('catalogue.import.done.next')}>
        {unread > 0 && (
          <SettingsRow
            icon="language-outline"
            label={t('catalogue.import.done.readings')}
            hint={t('catalogue.readings.left', { count: unread })}
            onPress={() => navigation.navigate('Readings')}
          />
        )}
        <SettingsRow
          icon="cube-outline"
          label={t('catalogue.import.done.stock')}
          onPress={() => navigation.navigate('Stock')}
        />
        <SettingsRow
          icon="print-outline"
          label={t('catalogue.labels.print')}
          onPress={() => navigation.navigate('Labels')}
        />
      </SettingsGroup>
    </Screen>
  );
}
