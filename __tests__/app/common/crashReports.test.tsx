import { captureException, init } from '@sentry/react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from '../../../src/components/common';
import { CrashBoundary } from '../../../src/components/common/CrashBoundary';
import { startCrashReports } from '../../../src/device/crashReports';
import { renderScreen } from '../../support/renderScreen';

jest.mock('@sentry/react-native', () => ({
  ...jest.requireActual('@sentry/react-native'),
  init: jest.fn(),
  captureException: jest.fn(),
}));

test('without a DSN, Sentry is never started', () => {
  startCrashReports(null);
  expect(init).not.toHaveBeenCalled();
});

test('a report keeps the stack and loses names, addresses, birth dates and review text', () => {
  startCrashReports('https://key@sentry.invalid/1');
  const personal = 'Aoi aoi@mokkiri.test 1990-04-01 Tastes of melon';
  const stacktrace = { frames: [{ function: 'saveRating' }] };
  const report = jest.mocked(init).mock.calls[0]![0].beforeSend!(
    {
      type: undefined,
      message: personal,
      user: { username: personal },
      extra: { personal },
      request: { data: personal },
      breadcrumbs: [{ message: personal }],
      contexts: {
        device: { name: personal, model: 'iPhone17,1' },
        state: { state: { type: 'redux', value: { personal } } },
      },
      exception: { values: [{ type: 'TypeError', value: personal, stacktrace }] },
    },
    {},
  );
  expect(report).toEqual({
    contexts: { device: { model: 'iPhone17,1' } },
    exception: { values: [{ type: 'TypeError', stacktrace }] },
  });
});

test('a screen that crashes is reported, and offers a way back in', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }
  renderScreen(() => (
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>
  ));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(captureException).toHaveBeenCalledWith(new Error('Broken'), {
    contexts: { react: { componentStack: expect.stringContaining('Fragile') } },
  });

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
