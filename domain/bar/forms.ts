import { string } from 'yup';
import { clockTime, list, shape, text } from '../schema';
import { toHalfWidth } from '../text';

const MAX_SEATS = 100;

/** For a form's `transform`: tidies what was typed, and leaves anything else for the checks to refuse. */
export const typed =
  (tidy: (halfWidth: string) => string | null) =>
  (value: unknown): unknown =>
    typeof value === 'string' ? tidy(toHalfWidth(value)) : value;

export const seatName = () => text(1, 20);

/** Reads 900, 9:00 and １８：００ as times. */
export const typedTime = () =>
  clockTime().transform(
    typed((time) => (/^\d?\d:?\d\d$/.test(time) ? time.replace(/:?(\d\d)$/, ':$1').padStart(5, '0') : time)),
  );

export const settingsForm = shape({
  name: text(1, 60),
  address: text(0, 200),
  contact: text(0, 100),
  registrationNumber: string()
    .transform(typed((number) => number.replace(/[\s-]/g, '').toUpperCase() || null))
    .matches(/^T\d{13}$/, 'service.problems.registrationNumber')
    .nullable()
    .defined(),
  weeklyHours: list(shape({ opens: typedTime(), closes: typedTime() }).nullable(), 7, 7),
  seats: list(seatName(), 0, MAX_SEATS).test({
    message: 'service.problems.repeatedSeat',
    skipAbsent: true,
    test: (seats) => new Set(seats).size === seats.length,
  }),
  dayCutOff: typedTime(),
});
