import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../../domain/bar/records';
import { CURRENT } from '../../../domain/collections';
import { dependencies, version } from '../../../package.json';
import { describeRelease } from '../../../scripts/describeRelease';
import about from '../../../src/assets/about.json';
import { barLegal as en } from '../../../src/i18n/en/barLegal';
import { barLegal as ja } from '../../../src/i18n/ja/barLegal';
import AboutScreen from '../../../src/screens/AboutScreen';
import LicencesScreen from '../../../src/screens/LicencesScreen';
import PrivacyScreen from '../../../src/screens/PrivacyScreen';
import { createStore } from '../../../src/store';
import { networkChanged } from '../../../src/store/sync/device';
import { memberStore, renderScreen } from '../../support/renderScreen';

test('the version and licences match package.json (if not, run `npm run about`)', () => {
  const credited = about.licences.flatMap(({ works }) => works.map(({ name }) => name));
  expect(credited).toEqual(expect.arrayContaining(Object.keys(dependencies)));
  expect(about).toEqual(describeRelease());
});

test.each(['privacy', 'terms'] as const)('%s has the same clauses in both languages', (page) => {
  const outline = (texts: typeof ja) => Array.from(texts[page].sections, ({ points }) => points.length);
  expect(outline(ja)).toEqual(outline(en));
});

test('About gives the version, the age warning and what is known of the bar', () => {
  const settings = { ...DEFAULT_SETTINGS, name: 'Sakaba Akari', contact: '03-0000-0000' };
  renderScreen(AboutScreen, { store: memberStore({ settings: { [CURRENT]: settings } }) });
  for (const text of [`Version ${version}`, en.ageWarning.title, settings.name, settings.contact]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText(en.bar.address)).toBeNull();
});

test('the privacy policy can be read before there is an account to delete, and with no network', async () => {
  const store = createStore();
  store.dispatch(networkChanged(false));
  renderScreen(PrivacyScreen, { store });
  expect(await screen.findByText(en.privacy.lead)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: en.deleteData })).toBeNull();
});

test('a library opens with its copyright and the licence’s terms', () => {
  renderScreen(LicencesScreen);
  fireEvent.press(screen.getByText('wanakana'));
  expect(screen.getByText(/^Copyright .* WaniKani/)).toBeOnTheScreen();
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
