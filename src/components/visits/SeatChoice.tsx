import { useTranslation } from '../../i18n';
import { selectSettings } from '../../store/bar';
import { useAppSelector } from '../../store/hooks';
import { useParties } from '../../store/visits/floor';
import { ChipGrid } from '../common';

/** Every seat, marked free or in use. One in use can still be chosen, since friends share a table. */
export function SeatChoice({ value, onChange }: { value: string | null; onChange: (seat: string) => void }) {
  const { t } = useTranslation();
  const { seats } = useAppSelector(selectSettings);
  const { freeSeats } = useParties();
  const options = seats.map((seat) => ({
    value: seat,
    label: seat,
    detail: t(freeSeats.includes(seat) ? 'visits.seats.vacant' : 'visits.seats.taken'),
  }));
  return <ChipGrid label={t('visits.seat.label')} options={options} value={value} onChange={onChange} />;
}
