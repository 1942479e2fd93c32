import { DEVICE_PLATFORMS } from '../account/records';
import { returns, type OperationTable } from '../operation';
import { choice, id, shape, text, textOr } from '../schema';

const EITHER_LANGUAGE = 'notices.problems.eitherLanguage';

export const noticeForm = shape({
  titleJa: textOr('titleEn', 60, EITHER_LANGUAGE),
  titleEn: text(0, 60),
  bodyJa: textOr('bodyEn', 1000, EITHER_LANGUAGE),
  bodyEn: text(0, 1000),
});

export const noticeOperations = {
  publishNotice: {
    access: 'staff',
    input: noticeForm.shape({ id: id() }),
    result: returns(),
    endpoint: 'imports',
  },
  withdrawNotice: { access: 'staff', input: shape({ id: id() }), result: returns() },
  registerDevice: {
    access: 'guest',
    input: shape({ deviceId: id(), channelId: text(1, 1024), platform: choice(DEVICE_PLATFORMS) }),
    result: returns(),
  },
  /** A phone may learn that it is signed out only once it is. Its random id, which nobody else can read, is the proof. */
  withdrawDevice: { access: 'anyone', input: shape({ userId: id(), deviceId: id() }), result: returns() },
} satisfies OperationTable;
