import { run, runCommand } from '../scripts/processes';
import { withEmulators } from './emulators';

const [command = '', ...args] = process.argv.slice(2);

runCommand(() => withEmulators(() => run(command, args)));
