import type { ReactElement } from 'react';
import { underBarName } from '../components/bar/VisitorBanner';
import BottleLinkScreen from '../screens/BottleLinkScreen';
import CartScreen from '../screens/CartScreen';
import SakeDetailScreen from '../screens/SakeDetailScreen';
import SeatCardScreen from '../screens/SeatCardScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { screenIn } from './awaited';
import { MEMBER, READING } from './chunks';
import { PATHS } from './linking';
import { Stack } from './stack';

type Screens = ReactElement<{ children: ReactElement<{ name: string }>[] }>;

/** The same for members and for visitors. */
export const publicScreens: Screens = (
  <>
    <Stack.Screen name="BottleLink" component={underBarName(BottleLinkScreen)} />
    <Stack.Screen name="SakeDetail" component={underBarName(SakeDetailScreen)} />
    <Stack.Screen name="Lesson" component={underBarName(screenIn(READING, 'Lesson'))} />
    <Stack.Screen name="Glossary" component={underBarName(screenIn(READING, 'Glossary'))} />
    <Stack.Screen name="SeatCard" component={SeatCardScreen} />
    <Stack.Screen name="Cart" component={CartScreen} />
    <Stack.Screen name="About" component={screenIn(READING, 'About')} />
    <Stack.Screen name="Privacy" component={screenIn(READING, 'Privacy')} />
    <Stack.Screen name="Terms" component={screenIn(READING, 'Terms')} />
    <Stack.Screen name="Licences" component={screenIn(READING, 'Licences')} />
  </>
);

export const signedOutScreens: Screens = (
  <>
    <Stack.Screen name="SignIn" component={screenIn(MEMBER, 'SignIn')} />
    <Stack.Screen name="ResetPassword" component={screenIn(MEMBER, 'ResetPassword')} />
  </>
);

export const CreateProfileScreen = screenIn(MEMBER, 'CreateProfile');
const SignUpScreen = screenIn(MEMBER, 'SignUp');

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
