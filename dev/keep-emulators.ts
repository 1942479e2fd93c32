import { runCommand } from '../scripts/processes';
import { readFlags } from './flags';

runCommand(async () => {
  readFlags('npm run emulators', {});
  const { startEmulators, TEST_EMULATORS } = await import('./emulators');
  const emulators = await startEmulators(TEST_EMULATORS);
  console.log('Auth and Firestore are up for the tests of any checkout. Ctrl-C stops them.');
  await emulators.untilFailure();
});
