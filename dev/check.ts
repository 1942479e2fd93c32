import { availableParallelism } from 'node:os';
import { run, runCommand } from '../scripts/processes';
import { quickStages } from './quickStages';
import { runStages } from './stages';

const cores = availableParallelism();

runCommand(() =>
  process.argv.includes('--watch')
    ? run('jest', ['--watch', '--selectProjects', 'domain', 'app'])
    : runStages(quickStages({ cachedLint: true, appWorkers: Math.max(1, cores - 1) }), { atOnce: cores }),
);
