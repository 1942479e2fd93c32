import { parseArgs, type ParseArgsConfig } from 'node:util';
import { Advice } from '../scripts/processes';

const MAX_PORT_OFFSET = 50_000;

/** Reads a command's flags and applies `--port-offset`, so it comes before anything imports the addresses. */
export function readFlags<const Options extends NonNullable<ParseArgsConfig['options']>>(
  usage: string,
  options: Options,
) {
  const help = `Usage: ${usage} [--port-offset N]`;
  try {
    const { values } = parseArgs({
      options: { ...options, 'port-offset': { type: 'string' }, help: { type: 'boolean' } } as Options,
    });
    const common = values as { 'port-offset'?: string; help?: boolean };
    if (common.help) {
      console.log(help);
      process.exit();
    }
    const offset = common['port-offset'] ?? process.env.EXPO_PUBLIC_PORT_OFFSET ?? '0';
    if (!/^\d+$/.test(offset) || Number(offset) > MAX_PORT_OFFSET)
      throw new Error(`--port-offset takes a whole number from 0 to ${MAX_PORT_OFFSET}, such as 100.`);
    process.env.EXPO_PUBLIC_PORT_OFFSET = offset;
    return values;
  } catch (error) {
    throw new Advice(`${(error as Error).message}\n${help}`);
  }
}
