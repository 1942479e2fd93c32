import { fork, type ChildProcess } from 'node:child_process';
import { stopProcess } from '../../scripts/processes';
import { HOST } from '../addresses';
import { EMULATOR_ENVIRONMENT, FUNCTIONS_FOLDER } from '../emulators';

export interface FunctionServer {
  url: string;
  port: number;
  process: ChildProcess;
  stop: () => Promise<void>;
}

/** One process that serves every function, where the Functions emulator would start one for each request. */
export async function startFunctionServer({
  folder = FUNCTIONS_FOLDER,
  port = 0,
  env = {},
  quiet = false,
} = {}): Promise<FunctionServer> {
  const child = fork('dev/server/serve.cjs', [folder, String(port)], {
    execArgv: [],
    env: { ...process.env, ...EMULATOR_ENVIRONMENT, NODE_OPTIONS: '', ...env },
    stdio: ['ignore', 'ignore', quiet ? 'ignore' : 'inherit', 'ipc'],
  });
  const listening = await new Promise<number>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The function server stopped before it listened')));
  });
  return {
    url: `http://${HOST}:${listening}`,
    port: listening,
    process: child,
    stop: () => stopProcess(child, 'SIGKILL'),
  };
}
