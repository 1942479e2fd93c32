import { availableParallelism } from 'node:os';
import { runCommand } from '../scripts/processes';
import { readFlags } from './flags';
import { jestStage, quickStages } from './quickStages';
import { runStages } from './stages';

/** More would need over 10 GB. */
const MOST_AT_ONCE = 4;

runCommand(async () => {
  readFlags('npm test', {});
  const { default: prepareEmulators } = await import('./emulators');
  let emulators: Promise<unknown> | undefined;
  const prepare = () => (emulators ??= prepareEmulators());

  await runStages(
    [
      { name: 'web', command: 'tsx dev/build-web.ts' },
      { ...jestStage('rules'), prepare },
      { name: 'browser', command: 'playwright test', after: 'web', prepare },
      { ...jestStage('release'), after: 'web', prepare },
      ...quickStages(),
      { ...jestStage('functions'), prepare },
      jestStage('dev'),
      jestStage('native'),
    ],
    { atOnce: Math.min(MOST_AT_ONCE, availableParallelism() + 1) },
  );
});
