import { createBottomTabNavigator, type BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FlaskIcon } from '../assets/art/FlaskIcon';
import { underBarName } from '../components/bar/VisitorBanner';
import { Icon } from '../components/common';
import { useSingleTap } from '../components/common/useSingleTap';
import { useTranslation } from '../i18n';
import MenuScreen from '../screens/MenuScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { selectRole } from '../store/account/session';
import { useAppSelector } from '../store/hooks';
import { colors, COLUMN_WIDTH, typography } from '../theme';
import type { TabRoutes } from '../types/routes';
import { screenIn } from './awaited';
import { MEMBER, READING } from './chunks';
import { PreloadableTab, Preloading } from './preloading';
import { HiddenWhenCovered } from './stackSetup';
import { useNotificationTaps } from './useNotificationTaps';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 58;
/** Set tightly, so that five Japanese characters fit a fifth of the narrowest phone. */
const LABEL = { ...typography.tag, letterSpacing: -0.3 };
const ICONS = { Home: 'home', Search: 'search', Learn: 'book', MySake: 'person' } as const;

const HomeScreen = screenIn(MEMBER, 'Home');
const MySakeScreen = screenIn(MEMBER, 'MySake');
const SearchScreen = screenIn(MEMBER, 'Search');
const PublicMenu = underBarName(MenuScreen);
const PublicLearn = underBarName(screenIn(READING, 'Learn'));
/** A visitor is not shown the tab, and is asked to sign in if a link leads there. */
const FOR_MEMBERS = { component: WelcomeScreen, options: { tabBarItemStyle: { display: 'none' } } } as const;

function TabIcon({ tab, focused }: { tab: keyof TabRoutes; focused: boolean }) {
  const color = focused ? 'accentText' : 'dim';
  if (tab === 'Menu') return <FlaskIcon size={24} color={colors[color]} filled={focused} />;
  return <Icon name={focused ? ICONS[tab] : `${ICONS[tab]}-outline`} size={24} color={color} />;
}

function TabButton({ onPress, ...rest }: BottomTabBarButtonProps) {
  return <PlatformPressable {...rest} onPress={useSingleTap(onPress)} />;
}

const tabLayout: ComponentProps<typeof Tab.Navigator>['screenLayout'] = ({ route, children }) => (
  <HiddenWhenCovered>
    <PreloadableTab>{children}</PreloadableTab>
    {route.name === 'Home' && <Preloading />}
  </HiddenWhenCovered>
);

export function Tabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const besideColumn = Math.max(0, useWindowDimensions().width - COLUMN_WIDTH) / 2;
  const isMember = useAppSelector(selectRole) !== null;
  useNotificationTaps();
  return (
    <Tab.Navigator
      screenLayout={tabLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarIcon: ({ focused }) => <TabIcon tab={route.name} focused={focused} />,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.dim,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: LABEL,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingHorizontal: besideColumn },
      })}
    >
      <Tab.Screen
        name="Home"
        component={isMember ? HomeScreen : WelcomeScreen}
        options={isMember ? {} : { title: t('account.welcome.tab') }}
      />
      <Tab.Screen name="Menu" component={PublicMenu} />
      <Tab.Screen name="Search" {...(isMember ? { component: SearchScreen } : FOR_MEMBERS)} />
      <Tab.Screen name="Learn" component={PublicLearn} />
      <Tab.Screen name="MySake" {...(isMember ? { component: MySakeScreen } : FOR_MEMBERS)} />
    </Tab.Navigator>
  );
}
