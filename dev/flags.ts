import { parseArgs } from 'node:util';
import { Advice } from '../scripts/processes';

const MAX_PORT_OFFSET = 50_000;

/**
 * Reads flags, each given with what its usage line shows for a value. It also applies `--port-offset`, so it comes
 * before anything imports the addresses.
 */
export function readFlags<Name extends string>(command: string, flags: Record<Name, string>) {
  const all = Object.entries({ ...flags, 'port-offset': 'N' });
  const usage = `Usage: ${command} -- ${all.map(([name, value]) => `[--${name} ${value}]`).join(' ')}`;
  if (process.argv.includes('--help')) {
    console.log(usage);
    process.exit();
  }
  try {
    const options = Object.fromEntries(all.map(([name]) => [name, { type: 'string' as const }]));
    const { values } = parseArgs({ options });
    const offset = values['port-offset'] ?? process.env.EXPO_PUBLIC_PORT_OFFSET ?? '0';
    if (!/^\d+$/.test(offset) || Number(offset) > MAX_PORT_OFFSET)
      throw new Error(`--port-offset takes a whole number from 0 to ${MAX_PORT_OFFSET}, such as 100.`);
    process.env.EXPO_PUBLIC_PORT_OFFSET = offset;
    return values as Partial<Record<Name, string>>;
  } catch (error) {
    throw new Advice(`${(error as Error).message}\n${usage}`);
  }
}
