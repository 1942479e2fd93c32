import { AuthClientErrorCode, FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import { callerOf } from '../../../functions/src/core/tokens';

const bearer = (header: object) =>
  `Bearer ${Buffer.from(JSON.stringify(header)).toString('base64url')}.e30.c2ln`;
const GOOGLES = bearer({ alg: 'RS256', kid: 'one-of-googles-keys' });

const failingWith = (kind: object) =>
  ({
    verifyIdToken: () =>
      Promise.reject(Reflect.construct(FirebaseAuthError, [kind, 'Worded any way at all'])),
  }) as unknown as Auth;

test('a token that cannot be checked signs nobody out, however the error is worded', async () => {
  await expect(callerOf(failingWith(AuthClientErrorCode.INVALID_ARGUMENT), GOOGLES)).rejects.toThrow(
    'Worded',
  );
});

test.each([
  ['has expired', AuthClientErrorCode.ID_TOKEN_EXPIRED, GOOGLES],
  ['names no key', AuthClientErrorCode.INVALID_ARGUMENT, bearer({ alg: 'none' })],
])('a token that %s is nobody’s', async (_, kind, authorization) => {
  expect(await callerOf(failingWith(kind), authorization)).toBeNull();
});
