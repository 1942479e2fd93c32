import type { Stage } from './stages';

/** One worker is enough while the stages beside it keep the other cores busy. */
export const jestStage = (name: string, workers = 1): Stage => ({
  name,
  command: `jest --selectProjects ${name} --maxWorkers ${workers}`,
});

/** What needs neither emulators nor a browser, the longest first. */
export function quickStages({ cachedLint = false, appWorkers = 1 } = {}): Stage[] {
  // Its cache misses what a changed type does to the files that use it.
  const lintCache = cachedLint ? ' --cache --cache-strategy content --cache-location .cache/eslint' : '';
  return [
    jestStage('app', appWorkers),
    { name: 'lint', command: `eslint . --max-warnings 0${lintCache}` },
    { name: 'types', command: 'tsc --incremental --tsBuildInfoFile .cache/tsbuildinfo' },
    jestStage('domain'),
    {
      name: 'format',
      command: 'prettier --check . --cache --cache-location .cache/prettier --log-level warn',
    },
    { name: 'unused', command: 'knip' },
  ];
}
