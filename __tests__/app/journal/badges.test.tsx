import { act, fireEvent, screen } from '@testing-library/react-native';
import { awardBadges } from '../../../domain/journal/badges';
import { firstPage } from '../../../domain/journal/pages';
import { noProgress } from '../../../domain/journal/progress';
import type { Progress } from '../../../domain/journal/records';
import { STARTER_BADGES } from '../../../domain/journal/starterBadges';
import { japanInstant } from '../../../domain/time';
import { BadgeCelebration } from '../../../src/components/journal/BadgeCelebration';
import BadgesScreen from '../../../src/screens/BadgesScreen';
import { deliver, memberStore, renderScreen, USER_ID } from '../../support/renderScreen';

const feedsWith = (counts: Partial<Progress>) => ({
  badgeDefs: {},
  journal: {
    [USER_ID]: {
      ...firstPage(USER_ID),
      progress: awardBadges(
        { ...noProgress(USER_ID), ...counts },
        STARTER_BADGES,
        japanInstant('2027-01-09', '00:30'),
      ),
    },
  },
});

test('an earned badge shows its date in Japan, and a locked one its progress and its goal', () => {
  renderScreen(BadgesScreen, { store: memberStore(feedsWith({ distinctSakes: 7 })) });
  expect(screen.getByRole('button', { name: 'First pour, earned on 9 Jan 2027' })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Ten labels, locked, 7/10' }));
  expect(screen.getByText('Taste 10 different sakes')).toBeOnTheScreen();
});

test('a badge whose goal has been raised stays as it was earned', () => {
  const badges = [{ ...STARTER_BADGES[0]!, titleEn: 'Fifty', threshold: 50 }];
  const feeds = { ...feedsWith({ distinctSakes: 1 }), badgeDefs: { current: { badges } } };
  renderScreen(BadgesScreen, { store: memberStore(feeds) });
  fireEvent.press(screen.getByRole('button', { name: 'First pour, earned on 9 Jan 2027' }));
  expect(screen.getByText('Taste your first sake')).toBeOnTheScreen();
});

test('badges earned together are celebrated one after another, and old ones not at all', () => {
  const store = renderScreen(BadgeCelebration);
  act(() => deliver(store, feedsWith({ distinctSakes: 9 })));
  expect(screen.queryByText('New badge!')).toBeNull();

  act(() => deliver(store, feedsWith({ distinctSakes: 10, styles: ['junmai', 'ginjo'] })));
  for (const title of ['Side by side', 'Ten labels']) {
    expect(screen.getByText(title)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  }
  expect(screen.queryByText('New badge!')).toBeNull();
});
