import { useNavigation } from '@react-navigation/native';

/** Goes back to the tabs rather than stacking a second set on top. */
export function useOpenMenu(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Menu' }, { pop: true });
}
