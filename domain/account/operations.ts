import { returns, type OperationTable } from '../operation';
import { choice, id, shape, text } from '../schema';
import {
  assertionSchema,
  attestationSchema,
  type CreationOptions,
  type PasskeySummary,
  type RequestOptions,
} from './passkeys';
import { nameSchema, profileSchema } from './profile';
import { ROLES, type Role } from './records';

export type AccountRefusal =
  | 'under_age'
  | 'born_in_future'
  | 'name_not_allowed'
  | 'being_deleted'
  | 'last_admin'
  | 'last_way_in'
  | 'wrong_credentials'
  | 'email_taken'
  | 'email_invalid'
  | 'password_weak'
  | 'sign_in_again'
  | 'passkey_expired'
  | 'passkey_invalid'
  | 'passkey_unknown'
  | 'passkey_exists'
  | 'passkey_failed'
  | 'passkey_of_another'
  | 'too_many_passkeys'
  | 'too_many_devices';

/** Where someone stands whose token carries no role. */
export type Standing = 'new' | 'member' | 'leaving';

/** What an admin sees of a member. */
export interface Person {
  userId: string;
  displayName: string;
  memberCode: string;
  role: Role;
  email: string | null;
  emailVerified: boolean;
}

export const MAX_PEOPLE_FOUND = 20;

interface CustomToken {
  token: string;
}

export const accountOperations = {
  createProfile: { access: 'signed_in', input: profileSchema, result: returns() },
  resumeAccount: { access: 'signed_in', input: shape({}), result: returns<Standing>() },
  abandonSignUp: { access: 'signed_in', input: shape({}), result: returns() },
  renameProfile: { access: 'guest', input: nameSchema, result: returns() },
  // Not `guest`: a deletion that was interrupted has taken the role away.
  deleteAccount: { access: 'signed_in', input: shape({}), result: returns() },
  /** Lets a phone drop what it still stores for an account that was deleted on another. */
  accountExists: { access: 'anyone', input: shape({ userId: id() }), result: returns<boolean>() },

  beginPasskeySignUp: {
    access: 'anyone',
    input: profileSchema,
    result: returns<{ userId: string; options: CreationOptions }>(),
  },
  finishPasskeySignUp: {
    access: 'anyone',
    input: shape({ userId: id(), profile: profileSchema, attestation: attestationSchema }),
    result: returns<CustomToken>(),
  },
  beginPasskeySignIn: { access: 'anyone', input: shape({}), result: returns<RequestOptions>() },
  finishPasskeySignIn: { access: 'anyone', input: assertionSchema, result: returns<CustomToken>() },
  canSignTokens: { access: 'anyone', input: shape({}), result: returns<boolean>() },
  beginAddingPasskey: { access: 'guest', input: shape({}), result: returns<CreationOptions>() },
  finishAddingPasskey: { access: 'guest', input: attestationSchema, result: returns() },
  listPasskeys: { access: 'guest', input: shape({}), result: returns<PasskeySummary[]>() },
  removePasskey: { access: 'guest', input: shape({ passkeyId: id() }), result: returns() },

  listStaff: { access: 'admin', input: shape({}), result: returns<Person[]>() },
  findPeople: { access: 'admin', input: shape({ query: text(1, 254) }), result: returns<Person[]>() },
  setRole: { access: 'admin', input: shape({ userId: id(), role: choice(ROLES) }), result: returns() },
} satisfies OperationTable;
