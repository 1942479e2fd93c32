import { accountExists, deleteAccount } from './deletion';
import { beginAddingPasskey, finishAddingPasskey, listPasskeys, removePasskey } from './ownPasskeys';
import {
  beginPasskeySignIn,
  beginPasskeySignUp,
  finishPasskeySignIn,
  finishPasskeySignUp,
} from './passkeyEntry';
import { findPeople, listStaff } from './people';
import { abandonSignUp, createProfile, resumeAccount } from './profile';
import { renameProfile } from './rename';
import { setRole } from './roles';
import { canSignTokens } from './signing';

export const accountHandlers = {
  createProfile,
  resumeAccount,
  abandonSignUp,
  renameProfile,
  deleteAccount,
  accountExists,
  beginPasskeySignUp,
  finishPasskeySignUp,
  beginPasskeySignIn,
  finishPasskeySignIn,
  canSignTokens,
  beginAddingPasskey,
  finishAddingPasskey,
  listPasskeys,
  removePasskey,
  listStaff,
  findPeople,
  setRole,
};
