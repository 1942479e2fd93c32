import { useTranslation } from 'react-i18next';
import { ChipGrid } from '../../../components/common';
import { selectSettings } from '../../../store/bar';
import { useParties } from '../../../store/console';
import { useAppSelector } from '../../../store/hooks';

/** Every seat, marked free or in use. One in use can still be chosen, since friends share a table. */
export function SeatChoice({ value, onChange }: { value: string | null; onChange: (seat: string) => void }) {
  const { t } = useTranslation();
  const { seats } = useAppSelector(selectSettings);
  const { freeSeats } = useParties();
  const options = seats.map((seat) => ({
    value: seat,
    label: seat,
    detail: t(freeSeats.includes(seat) ? 'staff.seats.vacant' : 'staff.seats.taken'),
  }));
  return <ChipGrid label={t('staff.walkIn.seat')} options={options} value={value} onChange={onChange} />;
}
