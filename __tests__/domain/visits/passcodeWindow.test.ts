import { DEFAULT_SETTINGS } from '../../../domain/bar/records';
import { japanDate, japanInstant, japanTime } from '../../../domain/time';
import { windowOf } from '../../../domain/visits/passcodeWindow';

test.each([
  ['17:00', null, null, '08 16:59', '09 02:00'],
  ['17:00', '18:00', null, '08 18:00', '09 02:00'],
  ['18:05', '18:00', null, '08 18:00', '09 02:00'],
  ['01:00', '18:00', null, '07 18:00', '08 02:00'],
  ['23:30', '18:00', '23:00', '09 18:00', '09 23:00'],
  ['23:30', null, '00:30', '08 23:29', '09 00:30'],
])(
  'set at %s on the 8th, a passcode from %s until %s runs from %s to %s',
  (time, from, until, ...expected) => {
    const settings = { ...DEFAULT_SETTINGS, weeklyHours: Array(7).fill({ opens: '18:00', closes: '02:00' }) };
    const { validFrom, validTo } = windowOf({ from, until }, settings, japanInstant('2027-01-08', time));
    expect([validFrom, validTo].map((edge) => `${japanDate(edge).slice(8)} ${japanTime(edge)}`)).toEqual(
      expected,
    );
  },
);
