import { seatName } from '../bar/forms';
import { returns, type OperationTable } from '../operation';
import { choice, id, instant, shape } from '../schema';
import { sixDigits } from './passcode';
import { CALL_REASONS, type Visit } from './records';

export type VisitRefusal =
  'passcode_invalid' | 'passcode_window' | 'check_in_locked' | 'no_visit' | 'visit_ended';

export const checkInForm = shape({ code: sixDigits() });

const oneCall = shape({ holderId: id(), reason: choice(CALL_REASONS) });

export const visitOperations = {
  setPasscode: {
    access: 'staff',
    input: shape({ passcodeId: id(), code: sixDigits(), validFrom: instant(), validTo: instant() }),
    result: returns(),
  },
  checkIn: { access: 'guest', input: checkInForm, result: returns<Visit>() },
  chooseSeat: { access: 'guest', input: shape({ seat: seatName() }), result: returns() },
  checkOut: { access: 'guest', input: shape({ visitId: id() }), result: returns() },
  callStaff: { access: 'guest', input: shape({ reason: choice(CALL_REASONS) }), result: returns() },
  answerCall: { access: 'staff', input: oneCall, result: returns() },
  /** Staff clear anyone's call; a guest withdraws their own. */
  clearCall: { access: 'guest', input: oneCall, result: returns() },
  moveGuest: { access: 'staff', input: shape({ holderId: id(), seat: seatName() }), result: returns() },
  endVisit: { access: 'staff', input: shape({ holderId: id(), visitId: id() }), result: returns() },
} satisfies OperationTable;
