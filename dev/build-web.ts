import { runCommand } from '../scripts/processes';
import buildWeb from './harness/webBuild';

runCommand(buildWeb);
