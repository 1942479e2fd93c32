import CreateProfileScreen from '../../screens/CreateProfileScreen';
import DeleteAccountScreen from '../../screens/DeleteAccountScreen';
import ResetPasswordScreen from '../../screens/ResetPasswordScreen';
import SettingsScreen from '../../screens/SettingsScreen';
import SignInMethodsScreen from '../../screens/SignInMethodsScreen';
import SignInScreen from '../../screens/SignInScreen';
import SignUpScreen from '../../screens/SignUpScreen';
import StaffAccountsScreen from '../../screens/staff/StaffAccountsScreen';
import WelcomeScreen from '../../screens/WelcomeScreen';
import type { Area } from '../area';

export const account: Area = {
  signedOut: {
    Welcome: WelcomeScreen,
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    ResetPassword: ResetPasswordScreen,
  },
  // SignUp is in both sets, so that it keeps what was typed between the Auth user being made and the profile.
  noProfile: { CreateProfile: CreateProfileScreen, SignUp: SignUpScreen },
  guest: { Settings: SettingsScreen, SignInMethods: SignInMethodsScreen, DeleteAccount: DeleteAccountScreen },
  admin: { StaffAccounts: StaffAccountsScreen },
};
