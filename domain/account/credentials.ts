import { string, type InferType } from 'yup';
import { shape } from '../schema';
import { lengthOf, toHalfWidth } from '../text';

export const MIN_PASSWORD = 8;
const MAX_PASSWORD = 128;

const email = () =>
  string()
    .transform(toHalfWidth)
    .required('common.problems.required')
    .email('account.refusals.email_invalid');

const password = () => string().required('common.problems.required');

export const addressSchema = shape({ email: email() });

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
