import type { TFunction } from 'i18next';
import type { NoticeEvent } from '../../../domain/notices/records';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { useTranslation } from '../../i18n';
import { useBusinessDay } from '../../store/bar';
import { useAction, useLookupLoading } from '../../store/hooks';
import { setComing, useAttendanceQuery } from '../../store/notices/events';
import { formatDateWithWeekday, joinFacts } from '../../utils/format';
import { Button, Callout, Card, Icon, Loadable, RefusalNote, Row, Text } from '../common';

interface Props {
  noticeId: string;
  event: NoticeEvent;
}

/** An event's day, and how many are coming. */
export function EventCard({ noticeId, event }: Props) {
  const { t, locale } = useTranslation();
  const over = event.date < useBusinessDay();
  return (
    <Card gap="md">
      <Row gap="sm">
        <Icon name="calendar-outline" color="accentText" />
        <Text variant="strong" fill>
          {formatDateWithWeekday(event.date, locale)}
        </Text>
      </Row>
      {over ? (
        <Text color="dim">{t('notices.refusals.event_over')}</Text>
      ) : (
        <Places noticeId={noticeId} event={event} />
      )}
    </Card>
  );
}

function Places({ noticeId, event }: Props) {
  const { t } = useTranslation();
  const lookup = useAttendanceQuery(noticeId);
  return (
    <Loadable {...useLookupLoading(lookup)}>
      <Row gap="sm">
        <Icon name="people-outline" color="accentText" />
        <Text aria-live="polite" fill>
          {describePlaces(lookup.currentData?.taken ?? 0, event.places, t)}
        </Text>
      </Row>
      <Text variant="caption">{t('notices.event.privacy')}</Text>
    </Loadable>
  );
}

export const describePlaces = (taken: number, places: number | null, t: TFunction): string =>
  joinFacts(
    t('notices.event.taken', { taken }),
    places !== null &&
      (taken >= places ? t('notices.event.full') : t('notices.event.left', { count: places - taken })),
  );

/** Takes the guest's own place, or gives it up. */
export function OwnPlace({ noticeId, event: { places } }: Props) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const online = useOnline();
  const { currentData: attendance } = useAttendanceQuery(noticeId);
  const { taken = 0, coming = false } = attendance ?? {};
  const { run, busy, refusal } = useAction(setComing, coming);
  const full = places !== null && taken >= places;

  async function withdraw() {
    const question = { title: t('notices.event.withdrawQuestion'), cancelLabel: t('notices.event.keep') };
    if (await confirm({ ...question, confirmLabel: t('notices.event.giveUp'), destructive: true }))
      await run({ noticeId, coming: false });
  }

  return (
    <>
      {coming && <Callout tone="success" text={t('notices.event.held')} />}
      <RefusalNote refusal={refusal} />
      <Button
        kind={coming ? 'secondary' : 'primary'}
        label={t(coming ? 'notices.event.withdraw' : 'notices.event.come')}
        busy={busy}
        disabled={!online || !attendance || (full && !coming)}
        onPress={coming ? withdraw : () => run({ noticeId, coming: true })}
      />
    </>
  );
}
