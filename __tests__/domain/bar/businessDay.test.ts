import fc from 'fast-check';
import { businessDayOf, visitEndFor } from '../../../domain/bar/businessDay';
import { settingsForm } from '../../../domain/bar/forms';
import { DEFAULT_SETTINGS } from '../../../domain/bar/records';
import { addDays, DAY, japanDate, japanInstant, japanTime, MINUTE } from '../../../domain/time';

fc.configureGlobal({ seed: 500 });

const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2101, 0) });
const times = fc.nat(1439).map((minutes) => japanTime(minutes * MINUTE));
const settings = fc.record({
  dayCutOff: times,
  weeklyHours: fc.array(fc.option(fc.record({ opens: times, closes: times })), {
    minLength: 7,
    maxLength: 7,
  }),
});

test('Japan time agrees with the time-zone database', () => {
  const tokyo = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Asia/Tokyo',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(instants, (now) => {
      expect(`${japanDate(now)} ${japanTime(now)}`).toBe(tokyo.format(now));
    }),
  );
});

test('a business day is the 24 hours from one cut-off to the next', () => {
  fc.assert(
    fc.property(instants, settings, fc.nat(DAY - 1), (now, bar, elapsed) => {
      const cutOff = japanInstant(japanDate(now), bar.dayCutOff);
      expect(businessDayOf(cutOff + elapsed, bar)).toBe(addDays(businessDayOf(cutOff - 1, bar), 1));
    }),
  );
});

const everyDay = (opens: string, closes: string) => Array(7).fill({ opens, closes });

test('an evening belongs to its own date, wherever outside the hours the cut-off falls', () => {
  const weeklyHours = everyDay('17:00', '23:00');
  const closedTimes = times.filter((time) => time <= '17:00' || time >= '23:00');
  fc.assert(
    fc.property(closedTimes, (dayCutOff) => {
      expect(businessDayOf(japanInstant('2027-05-01', '19:00'), { dayCutOff, weeklyHours })).toBe(
        '2027-05-01',
      );
    }),
    { examples: [['23:30'], ['23:00'], ['17:00'], ['14:00'], ['00:00']] },
  );
});

describe('a visit', () => {
  test('ends after it starts, within its business day, and together with any that start later in it', () => {
    fc.assert(
      fc.property(instants, settings, (now, bar) => {
        const endsAt = visitEndFor(now, bar);
        expect(endsAt).toBeGreaterThan(now);
        expect(businessDayOf(endsAt - 1, bar)).toBe(businessDayOf(now, bar));
        expect(visitEndFor(endsAt - 1, bar)).toBe(endsAt);
      }),
    );
  });

  test.each([
    ['2027-01-08', '23:50', '02:00'],
    ['2027-01-09', '01:59', '02:00'],
    ['2027-01-09', '02:00', '05:00'],
  ])('begun on %s at %s, with Friday hours of 18:00 to 02:00, ends on Saturday at %s', (date, time, end) => {
    const weeklyHours = [null, null, null, null, null, { opens: '18:00', closes: '02:00' }, null];
    expect(visitEndFor(japanInstant(date, time), { dayCutOff: '05:00', weeklyHours })).toBe(
      japanInstant('2027-01-09', end),
    );
  });
});

describe('the settings form', () => {
  const read = (fields: object) =>
    settingsForm.validateSync({ ...DEFAULT_SETTINGS, name: '升や', ...fields });

  test.each(['4', '400', '4:00', '０４：００', '28:00'])('reads %s as a time', (dayCutOff) => {
    expect(read({ dayCutOff }).dayCutOff).toBe('04:00');
  });

  test('takes a cut-off at closing time', () => {
    expect(read({ dayCutOff: '2', weeklyHours: everyDay('18:00', '02:00') }).dayCutOff).toBe('02:00');
  });

  test('tidies a registration number, and takes a blank for none', () => {
    expect(read({ registrationNumber: 'ｔ１-2345-6789-0123' }).registrationNumber).toBe('T1234567890123');
    expect(read({ registrationNumber: ' ' }).registrationNumber).toBeNull();
  });

  test.each([
    [{ registrationNumber: 'T123' }, 'registrationNumber'],
    [{ seats: ['A', 'A '] }, 'repeatedSeat'],
    [{ dayCutOff: '22:00', weeklyHours: everyDay('17:00', '23:00') }, 'cutOffWhileOpen'],
    [{ dayCutOff: '00:00', weeklyHours: everyDay('18:00', '26:00') }, 'cutOffWhileOpen'],
    [{ dayCutOff: '5:60' }, 'notTime'],
  ])('refuses %j', (fields, problem) => {
    expect(() => read(fields)).toThrow(problem);
  });
});
