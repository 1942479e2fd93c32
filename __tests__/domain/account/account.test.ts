import fc from 'fast-check';
import { isOfAge } from '../../../domain/account/age';
import { newCredentialsSchema } from '../../../domain/account/credentials';
import {
  memberCodeOf,
  nameSchema,
  readMemberCode,
  toPlainDate,
  typedBirthDateSchema,
} from '../../../domain/account/profile';
import { seatName } from '../../../domain/bar/forms';
import { noticeForm } from '../../../domain/notices/operations';
import { DAY, HOUR, japanInstant } from '../../../domain/time';
import { contactLink } from '../../../src/utils/contactLink';

describe('age', () => {
  test.each([
    ['2008-02-29', '2028-02-28', false],
    ['2008-02-29', '2028-02-29', true],
    ['2080-02-29', '2100-02-28', false],
    ['2080-02-29', '2100-03-01', true],
    ['2007-01-01', '2026-12-31', false],
    ['2030-01-01', '2027-01-01', false],
  ])('born %s, on %s in Tokyo: of age is %s all day', (birthDate, today, verdict) => {
    expect(isOfAge(birthDate, japanInstant(today))).toBe(verdict);
    expect(isOfAge(birthDate, japanInstant(today) + DAY - 1)).toBe(verdict);
  });

  test('everyone comes of age at midnight in Tokyo on their twentieth birthday, and stays so', () => {
    const births = fc.date({ min: new Date('1900-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });
    const distances = fc.oneof(fc.constant(0), fc.nat(2 * DAY), fc.integer({ min: 0, max: 30_000 * DAY }));
    fc.assert(
      fc.property(births, distances, (born, distance) => {
        const birthDate = born.toISOString().slice(0, 10);
        const birthday =
          Date.UTC(born.getUTCFullYear() + 20, born.getUTCMonth(), born.getUTCDate()) - 9 * HOUR;
        expect(isOfAge(birthDate, birthday + distance)).toBe(true);
        expect(isOfAge(birthDate, birthday - 1 - distance)).toBe(false);
      }),
      { seed: 20, numRuns: 2000 },
    );
  });
});

describe('a typed birth date', () => {
  const read = (year: string, month: string, day: string) =>
    toPlainDate(typedBirthDateSchema.validateSync({ year, month, day }, { abortEarly: false }));

  test('may use full-width digits and leave out zeros', () => {
    expect(read('１９９０', '４', ' 1 ')).toBe('1990-04-01');
  });

  test.each([
    ['90', '4', '1', 'account.problems.year'],
    ['1990', '13', '1', 'account.problems.month'],
    ['1990', '4', '', 'account.problems.day'],
    ['1990', '2', '29', 'common.problems.notDate'],
  ])('%s/%s/%s is refused with %s', (year, month, day, problem) => {
    expect(() => read(year, month, day)).toThrow(expect.objectContaining({ errors: [problem] }));
  });
});

test.each([
  ['𠮷', false],
  ['𠮷田', true],
  ['𠮷'.repeat(30), true],
  ['a'.repeat(31), false],
  ['\u3000a ', false],
  ['two\nlines', false],
  ['\u200b\u200b\u200b', false],
  ['\u3164 \u2800', false],
  ['a\u2060\ufe0f', false],
  ['👩‍🍳 Aoi', true],
])('the display name %j is valid: %s', (displayName, valid) => {
  expect(nameSchema.isValidSync({ displayName })).toBe(valid);
});

test('no required text may be made of characters that draw nothing', () => {
  const notice = { titleJa: '\u200b', titleEn: '\u200b', bodyJa: '本日から', bodyEn: '' };
  expect(noticeForm.isValidSync(notice)).toBe(false);
  expect(noticeForm.isValidSync({ ...notice, titleEn: 'New sake' })).toBe(true);
  expect(['\u200b', '1'].map((name) => seatName().isValidSync(name))).toEqual([false, true]);
});

test('a full-width address is read as a plain one, and a password exactly as typed', () => {
  const typed = { email: ' ａｏｉ＠example.com ', password: ' ｋanpai ' };
  expect(newCredentialsSchema.validateSync(typed)).toEqual({ ...typed, email: 'aoi@example.com' });
});

test('a member code reads back however it is typed', () => {
  const code = memberCodeOf({ authorId: '3f9a12bc-0000-4000-8000-000000000000' });
  expect([code, '3f9a 12bc', '３Ｆ９Ａー１２ＢＣ'].map(readMemberCode)).toEqual(Array(3).fill('3f9a12bc'));
  expect(readMemberCode('Haru')).toBeNull();
});

test.each([
  ['TEL ０３（００００）００００ 18:00-24:00', 'tel:0300000000'],
  ['+81 3 0000 0000', 'tel:+81300000000'],
  ['okami@mokkiri.test?bcc=other', 'mailto:okami@mokkiri.test'],
  ['Ask at the counter', null],
])('the bar’s contact %j links to %s', (contact, link) => {
  expect(contactLink(contact)).toBe(link);
});
