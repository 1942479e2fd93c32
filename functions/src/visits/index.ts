import { answerCall, callStaff, withdrawCall } from './calls';
import { checkIn, setPasscode } from './checkIn';
import { checkOut, chooseSeat, endVisit, moveGuest } from './seating';

export const visitHandlers = {
  setPasscode,
  checkIn,
  chooseSeat,
  checkOut,
  callStaff,
  answerCall,
  withdrawCall,
  moveGuest,
  endVisit,
};
