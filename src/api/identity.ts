import { onIdTokenChanged } from 'firebase/auth';
import { asRole, type Role } from '../../domain/account/records';
import { client } from './client';

export interface Identity {
  userId: string;
  /** From the token's custom claims; null until a profile exists. */
  role: Role | null;
  email: string | null;
  emailVerified: boolean;
}

/** The role is left out when the token has expired and there is no network to renew it. */
export type ReportedIdentity = Omit<Identity, 'role'> & Partial<Pick<Identity, 'role'>>;

export function watchIdentity(onChange: (identity: ReportedIdentity | null) => void): () => void {
  const { auth } = client();
  return onIdTokenChanged(auth, (user) => {
    if (!user) return onChange(null);
    void user
      .getIdTokenResult()
      .then(
        ({ claims }) => ({ role: asRole(claims.role) }),
        () => ({}),
      )
      .then((claims) => {
        if (auth.currentUser?.uid !== user.uid) return;
        onChange({ userId: user.uid, email: user.email, emailVerified: user.emailVerified, ...claims });
      });
  });
}

/** Signs this phone out if its session has been revoked, as a change of password on another phone does. */
export const checkSession = async (): Promise<void> =>
  client()
    .auth.currentUser?.reload()
    .catch(() => undefined);
