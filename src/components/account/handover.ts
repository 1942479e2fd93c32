import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { NO_CREDENTIALS, type Credentials } from '../../../domain/account/credentials';
import { supportsPasskeys } from '../../device/passkey';

export type SignUpMethod = 'passkey' | 'email';

export const easiestSignUp = (): SignUpMethod => (supportsPasskeys() ? 'passkey' : 'email');

/** What one signed-out screen passes to the next, so that nothing is chosen or typed twice. */
interface Handover {
  signUpMethod: SignUpMethod;
  credentials: Credentials;
}

const NOTHING: Handover = { signUpMethod: 'email', credentials: NO_CREDENTIALS };

// Kept in memory: route parameters reach the address bar and crash reports, and this may hold a password.
let waiting = NOTHING;

export function useHandOver(): (
  screen: 'SignUp' | 'SignIn' | 'ResetPassword',
  handover: Partial<Handover>,
) => void {
  const navigation = useNavigation();
  return (screen, handover) => {
    waiting = { ...NOTHING, ...handover };
    navigation.navigate(screen);
  };
}

export function useHandedOver(): Handover {
  const [received] = useState(waiting);
  useEffect(() => {
    waiting = NOTHING;
  }, []);
  return received;
}
