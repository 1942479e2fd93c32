import { localised } from '../../../domain/language';
import { useTranslation } from '../../i18n';
import { selectProfile } from '../../store/account/profile';
import { useBusinessDay } from '../../store/bar';
import { useAppSelector } from '../../store/hooks';
import { formatDateWithWeekday } from '../../utils/format';
import { Callout } from '../common';

/** For a guest who was coming, until its day has passed. */
export function EventChanges() {
  const { t, locale } = useTranslation();
  const today = useBusinessDay();
  const events = useAppSelector((state) => selectProfile(state)?.eventChanges) ?? [];
  return events
    .filter(({ date }) => date >= today)
    .map((event) => (
      <Callout
        key={event.id}
        tone="warning"
        text={t(`notices.event.${event.kind}`, {
          title: localised(event, 'title', locale),
          date: formatDateWithWeekday(event.date, locale),
        })}
      />
    ));
}
