import { localised } from '../../../domain/language';
import type { Notice } from '../../../domain/notices/records';
import { useTranslation } from '../../i18n';
import { useLookupLoading } from '../../store/hooks';
import { useEventGuestsQuery } from '../../store/notices/events';
import { formatDateTime } from '../../utils/format';
import { Loadable, Row, Sheet, Text } from '../common';
import { describePlaces } from './EventCard';

/** For staff: who is coming, in the order that they said so. */
export function EventGuestsSheet({ notice, onClose }: { notice: Notice; onClose: () => void }) {
  const { t, locale } = useTranslation();
  const lookup = useEventGuestsQuery(notice.id);
  const guests = lookup.currentData ?? [];
  return (
    <Sheet title={localised(notice, 'title', locale)} onClose={onClose}>
      <Loadable {...useLookupLoading(lookup)}>
        <Text color="lavender">{describePlaces(guests.length, notice.event?.places ?? null, t)}</Text>
        {guests.map(({ name, takenAt }, index) => (
          <Row key={index} accessible gap="md">
            <Text variant="lead" color="heading" fill>
              {`${index + 1}. ${name}`}
            </Text>
            <Text variant="caption">{formatDateTime(takenAt, locale)}</Text>
          </Row>
        ))}
      </Loadable>
    </Sheet>
  );
}
