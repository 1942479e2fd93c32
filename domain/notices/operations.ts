import { returns, type OperationTable } from '../operation';
import { id, shape, text } from '../schema';

/** One language is enough, since an empty translation falls back to the other. */
const inOneLanguageAtLeast = (otherLanguage: string, max: number) =>
  text(0, max).when(otherLanguage, {
    is: '',
    then: (schema) => schema.min(1, 'notices.problems.eitherLanguage'),
  });

export const noticeForm = shape({
  titleJa: inOneLanguageAtLeast('titleEn', 60),
  titleEn: text(0, 60),
  bodyJa: inOneLanguageAtLeast('bodyEn', 1000),
  bodyEn: text(0, 1000),
});

export const noticeOperations = {
  publishNotice: { access: 'staff', input: noticeForm.shape({ id: id() }), result: returns() },
  withdrawNotice: { access: 'staff', input: shape({ id: id() }), result: returns() },
} satisfies OperationTable;
