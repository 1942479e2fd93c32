import { useState } from 'react';
import { localised } from '../../../domain/language';
import type { Notice } from '../../../domain/notices/records';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  Loadable,
  RefusalNote,
  Row,
  Rule,
  Screen,
  SettingsRow,
  Stack,
  TopBar,
} from '../../components/common';
import { EventGuestsSheet } from '../../components/notices/EventGuestsSheet';
import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { useBusinessDay } from '../../store/bar';
import { useAppSelector, useFeedLoading, useOperation } from '../../store/hooks';
import { selectNotices } from '../../store/notices/published';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { formatDateTime, formatDateWithWeekday } from '../../utils/format';

export default function NoticesScreen({ navigation }: ScreenProps<'Notices'>) {
  const { t, locale } = useTranslation();
  const { confirm } = useDialogs();
  const loading = useFeedLoading('notices');
  const notices = useAppSelector(selectNotices);
  const today = useBusinessDay();
  const [listed, setListed] = useState<Notice>();
  const withdrawal = useOperation('withdrawNotice');

  async function withdraw(notice: Notice) {
    const question = {
      title: t('notices.withdraw.question', { title: localised(notice, 'title', locale) }),
      message: t(`notices.withdraw.${notice.event && notice.event.date >= today ? 'callsOff' : 'effect'}`),
    };
    if (await confirm({ ...question, confirmLabel: t('notices.withdraw.confirm'), destructive: true }))
      await withdrawal.run({ id: notice.id });
  }

  return (
    <Screen
      header={<TopBar title={t('notices.listTitle')} />}
      footer={
        <>
          <RefusalNote refusal={withdrawal.refusal} />
          <Button icon="add" label={t('notices.write')} onPress={() => navigation.navigate('NoticeEditor')} />
        </>
      }
    >
      <Loadable {...loading}>
        {notices.length === 0 ? (
          <EmptyState pose="writing" title={t('notices.empty')} hint={t('notices.emptyHint')} />
        ) : (
          <List
            data={notices}
            keyExtractor={({ id }) => id}
            ItemSeparatorComponent={Rule}
            renderItem={({ item }) => {
              const title = localised(item, 'title', locale);
              return (
                <Row style={{ paddingRight: space.sm }}>
                  <Stack fill>
                    <SettingsRow
                      label={title}
                      hint={
                        item.event
                          ? t('notices.event.on', { date: formatDateWithWeekday(item.event.date, locale) })
                          : formatDateTime(item.publishedAt, locale)
                      }
                      right={false}
                      onPress={() => navigation.navigate('Notice', { noticeId: item.id })}
                    />
                  </Stack>
                  {item.event && (
                    <IconButton
                      icon="people-outline"
                      size={20}
                      color="accentText"
                      label={t('notices.event.guests', { title })}
                      onPress={() => setListed(item)}
                    />
                  )}
                  <IconButton
                    icon="create-outline"
                    size={20}
                    color="accentText"
                    label={t('notices.editOf', { title })}
                    onPress={() => navigation.navigate('NoticeEditor', { noticeId: item.id })}
                  />
                  <IconButton
                    icon="trash-outline"
                    size={20}
                    color="dangerText"
                    label={t('notices.withdraw.label', { title })}
                    disabled={withdrawal.busy}
                    onPress={() => withdraw(item)}
                  />
                </Row>
              );
            }}
          />
        )}
      </Loadable>
      {listed && <EventGuestsSheet notice={listed} onClose={() => setListed(undefined)} />}
    </Screen>
  );
}
