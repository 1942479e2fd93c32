import { string } from 'yup';
import { TEMPERATURES } from '../catalogue/vocabulary';
import { hasRepeats } from '../lists';
import { choice, clockTime, list, shape, text, typed, whole } from '../schema';
import { isWithin } from './businessDay';

const MAX_SEATS = 100;
const MAX_LAST_ORDERS_MINUTES = 180;

export const seatName = () => text(1, 20);

/** Reads 9, 900, 9:00 and ９：００ alike, and 26:00 as 02:00, which is how Japanese bars write their closing. */
function asClockTime(time: string): string {
  const [, hour, minute = '00'] = /^([0-2]?\d)(?::?(\d\d))?$/.exec(time) ?? [];
  return hour === undefined ? time : `${String(Number(hour) % 24).padStart(2, '0')}:${minute}`;
}

export const typedTime = () => clockTime().transform(typed(asClockTime));

const weeklyHours = list(shape({ opens: typedTime(), closes: typedTime() }).nullable(), 7, 7);

export const settingsForm = shape({
  name: text(1, 60),
  address: text(0, 200),
  contact: text(0, 100),
  registrationNumber: string()
    .transform(typed((number) => number.replace(/[\s-]/g, '').toUpperCase() || null))
    .matches(/^T\d{13}$/, 'bar.problems.registrationNumber')
    .nullable()
    .defined(),
  weeklyHours,
  seats: list(seatName(), 0, MAX_SEATS).test({
    message: 'bar.problems.repeatedSeat',
    skipAbsent: true,
    test: (seats) => !hasRepeats(seats),
  }),
  lastOrdersMinutes: whole(0, MAX_LAST_ORDERS_MINUTES),
  temperatures: list(choice(TEMPERATURES), 0, TEMPERATURES.length),
  dayCutOff: typedTime().test({
    message: 'bar.problems.cutOffWhileOpen',
    skipAbsent: true,
    test(cutOff, { parent }) {
      const week: unknown = (parent as Record<string, unknown>).weeklyHours;
      return !weeklyHours.isValidSync(week) || !week.some((hours) => hours && isWithin(cutOff, hours));
    },
  }),
});
