import { screen } from '@testing-library/react-native';
import { Icon, Stars } from '../../../src/components/common';
import { SakeReviews } from '../../../src/components/community/SakeReviews';
import { networkChanged } from '../../../src/store/sync/device';
import { memberStore, renderScreen } from '../../support/renderScreen';

jest.useFakeTimers();

test('an average of 4.5 is four stars and a half', () => {
  const score = { ratingAvg: 4.5, ratingCount: 2, spread: [0, 0, 0, 1, 1], words: {}, revision: 0 };
  const store = memberStore({ scores: { pack: { sakes: { dassai: score } } } });
  store.dispatch(networkChanged(false));
  renderScreen(() => <SakeReviews sakeId="dassai" />, { store });
  const icons = screen.UNSAFE_getByType(Stars).findAllByType(Icon);
  expect(icons).toMatchObject(
    ['star', 'star', 'star', 'star', 'star-half'].map((name) => ({ props: { name } })),
  );
});
