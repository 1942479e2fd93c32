import AboutScreen from '../../screens/AboutScreen';
import LicencesScreen from '../../screens/LicencesScreen';
import PrivacyScreen from '../../screens/PrivacyScreen';
import TermsScreen from '../../screens/TermsScreen';
import type { Area } from '../area';

export const legal: Area = {
  everyone: { About: AboutScreen, Privacy: PrivacyScreen, Terms: TermsScreen, Licences: LicencesScreen },
};
