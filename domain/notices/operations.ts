import { returns, type OperationTable } from '../operation';
import { id, shape, text, textOr } from '../schema';

const EITHER_LANGUAGE = 'notices.problems.eitherLanguage';

export const noticeForm = shape({
  titleJa: textOr('titleEn', 60, EITHER_LANGUAGE),
  titleEn: text(0, 60),
  bodyJa: textOr('bodyEn', 1000, EITHER_LANGUAGE),
  bodyEn: text(0, 1000),
});

export const noticeOperations = {
  publishNotice: { access: 'staff', input: noticeForm.shape({ id: id() }), result: returns() },
  withdrawNotice: { access: 'staff', input: shape({ id: id() }), result: returns() },
} satisfies OperationTable;
