import { eachRecord } from '../eachRecord';

export const accountSteps = [
  // A withdrawn notice kept its words, which any member could still read.
  eachRecord<{ withdrawn: boolean }>('notices', ({ withdrawn }, { id }) =>
    withdrawn ? { id, withdrawn } : undefined,
  ),
  // Wrong passcodes had no time, so they are forgiven. A lock that is running runs on.
  eachRecord<object>('checkInLocks', (lock) => ({ ...lock, lastFailedAt: 0 })),
];
