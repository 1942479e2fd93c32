import { availableParallelism } from 'node:os';
import { run, runCommand } from '../scripts/processes';
import { quickStages } from './quickStages';
import { runStages } from './stages';

runCommand(() =>
  process.argv.includes('--watch')
    ? run('jest', ['--watch', '--selectProjects', 'domain', 'app'])
    : runStages(quickStages({ cachedLint: true }), { atOnce: availableParallelism() }),
);
