import BottleQr from '../../screens/staff/BottleQrScreen';
import Breweries from '../../screens/staff/BreweriesScreen';
import BreweryEditor from '../../screens/staff/BreweryEditorScreen';
import Import from '../../screens/staff/ImportScreen';
import Labels from '../../screens/staff/LabelsScreen';
import Readings from '../../screens/staff/ReadingsScreen';
import SakeEditor from '../../screens/staff/SakeEditorScreen';
import Sakes from '../../screens/staff/SakesScreen';
import type { Area } from '../area';

export const catalogue: Area = {
  staff: { Sakes, SakeEditor, Breweries, BreweryEditor, BottleQr, Labels, Import, Readings },
};
