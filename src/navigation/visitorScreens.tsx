import AboutScreen from '../screens/AboutScreen';
import CreateProfileScreen from '../screens/CreateProfileScreen';
import LicencesScreen from '../screens/LicencesScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import ResetPasswordScreen from '../screens/ResetPasswordScreen';
import SignInScreen from '../screens/SignInScreen';
import SignUpScreen from '../screens/SignUpScreen';
import TermsScreen from '../screens/TermsScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { Stack } from './stack';

export const signedOutScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);

export const noProfileScreen = <Stack.Screen name="CreateProfile" component={CreateProfileScreen} />;

/** Stays registered between the Auth user being made and the profile, so that it keeps what was typed. */
export const signUpScreen = <Stack.Screen name="SignUp" component={SignUpScreen} />;

export const legalScreens = (
  <>
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Terms" component={TermsScreen} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
  </>
);
