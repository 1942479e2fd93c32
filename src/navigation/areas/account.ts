import SignInScreen from '../../screens/SignInScreen';
import WelcomeScreen from '../../screens/WelcomeScreen';
import type { Area } from '../area';

export const account: Area = {
  signedOut: { Welcome: WelcomeScreen, SignIn: SignInScreen },
};
