import type { ReactElement } from 'react';
import { underBarName } from '../components/bar/VisitorBanner';
import AboutScreen from '../screens/AboutScreen';
import BottleLinkScreen from '../screens/BottleLinkScreen';
import CartScreen from '../screens/CartScreen';
import CreateProfileScreen from '../screens/CreateProfileScreen';
import GlossaryScreen from '../screens/GlossaryScreen';
import LessonScreen from '../screens/LessonScreen';
import LicencesScreen from '../screens/LicencesScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import ResetPasswordScreen from '../screens/ResetPasswordScreen';
import SakeDetailScreen from '../screens/SakeDetailScreen';
import SeatCardScreen from '../screens/SeatCardScreen';
import SignInScreen from '../screens/SignInScreen';
import SignUpScreen from '../screens/SignUpScreen';
import TermsScreen from '../screens/TermsScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { PATHS } from './linking';
import { Stack } from './stack';

type Screens = ReactElement<{ children: ReactElement<{ name: string }>[] }>;

/** The same for members and for visitors. */
export const publicScreens: Screens = (
  <>
    <Stack.Screen name="BottleLink" component={underBarName(BottleLinkScreen)} />
    <Stack.Screen name="SakeDetail" component={underBarName(SakeDetailScreen)} />
    <Stack.Screen name="Lesson" component={underBarName(LessonScreen)} />
    <Stack.Screen name="Glossary" component={underBarName(GlossaryScreen)} />
    <Stack.Screen name="SeatCard" component={SeatCardScreen} />
    <Stack.Screen name="Cart" component={CartScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Terms" component={TermsScreen} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
  </>
);

export const signedOutScreens: Screens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);

const OPEN = [publicScreens, signedOutScreens].flatMap(({ props }) =>
  props.children.map((screen) => screen.props.name),
);
const NEEDING_ACCOUNT = (Object.keys(PATHS) as (keyof typeof PATHS)[]).filter((name) => !OPEN.includes(name));

/**
 * Every other route shows a way in until there is an account, and then becomes the screen that was wanted. Sign-up
 * stays put between the Auth user being made and the profile, so that it keeps what was typed.
 */
export function waysIn(signedIn: boolean) {
  const usual = signedIn ? CreateProfileScreen : WelcomeScreen;
  return NEEDING_ACCOUNT.map((name) => (
    <Stack.Screen
      key={name}
      name={name}
      component={name === 'SignUp' || name === 'CheckIn' ? SignUpScreen : usual}
    />
  ));
}
