import { string, type InferType } from 'yup';
import { shape } from '../schema';
import { lengthOf, toHalfWidth } from '../text';
import { MINUTE } from '../time';

/** How long a sign-in may change the ways in or delete the account. Firebase Auth gives its own changes as long. */
export const RECENT_SIGN_IN = 5 * MINUTE;

export const MIN_PASSWORD = 8;
const MAX_PASSWORD = 128;

const email = () =>
  string()
    .transform(toHalfWidth)
    .required('common.problems.required')
    .email('account.refusals.email_invalid');

const password = () => string().required('common.problems.required');

export const addressSchema = shape({ email: email() });

export const passwordSchema = shape({ password: password() });

/** Takes a password of any length, since Firebase's reset page may have set it. */
export const credentialsSchema = shape({ email: email(), password: password() });

export const newCredentialsSchema = shape({
  email: email(),
  password: password()
    .test(
      'long enough',
      `common.problems.tooShort:${MIN_PASSWORD}`,
      (typed) => lengthOf(typed) >= MIN_PASSWORD,
    )
    .test(
      'short enough',
      `common.problems.tooLong:${MAX_PASSWORD}`,
      (typed) => lengthOf(typed) <= MAX_PASSWORD,
    ),
});

export type Credentials = InferType<typeof credentialsSchema>;

export const NO_CREDENTIALS: Credentials = { email: '', password: '' };
