import { seatName } from '../bar/forms';
import { returns, type OperationTable } from '../operation';
import { choice, id, instant, shape } from '../schema';
import { sixDigits } from './passcode';
import { CALL_REASONS, type Visit } from './records';

export type VisitRefusal =
  'passcode_invalid' | 'passcode_window' | 'check_in_locked' | 'no_visit' | 'visit_ended';

export const checkInForm = shape({ code: sixDigits() });

const ownCall = shape({ reason: choice(CALL_REASONS) });

export const visitOperations = {
  setPasscode: {
    access: 'staff',
    input: shape({ passcodeId: id(), code: sixDigits(), validFrom: instant(), validTo: instant() }),
    result: returns(),
  },
  /** `seat` is from a seat card. One that the bar no longer has is left out, and the guest is asked. */
  checkIn: {
    access: 'guest',
    input: checkInForm.shape({ seat: seatName().optional() }),
    result: returns<Visit>(),
  },
  chooseSeat: { access: 'guest', input: shape({ seat: seatName() }), result: returns() },
  checkOut: { access: 'guest', input: shape({ visitId: id() }), result: returns() },
  callStaff: { access: 'guest', input: ownCall, result: returns() },
  withdrawCall: { access: 'guest', input: ownCall, result: returns() },
  answerCall: { access: 'staff', input: ownCall.shape({ holderId: id() }), result: returns() },
  moveGuest: { access: 'staff', input: shape({ holderId: id(), seat: seatName() }), result: returns() },
  endVisit: { access: 'staff', input: shape({ holderId: id(), visitId: id() }), result: returns() },
} satisfies OperationTable;
