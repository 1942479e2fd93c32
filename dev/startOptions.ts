import { existsSync } from 'node:fs';
import { Advice } from '../scripts/processes';
import { holdsBar } from './dataFolder';
import { readFlags } from './flags';
import { GATEWAY_MODES } from './server/controls';

export function readStartOptions() {
  const flags = readFlags('npm start', {
    data: 'FOLDER',
    catalogue: 'FILE',
    gateway: GATEWAY_MODES.join('|'),
  });
  const { data, catalogue } = flags;
  const gateway = GATEWAY_MODES.find((mode) => mode === (flags.gateway ?? 'approve'));
  if (!gateway) throw new Advice(`--gateway takes one of ${GATEWAY_MODES.join(', ')}.`);
  if (catalogue && !existsSync(catalogue)) throw new Advice(`There is no file at ${catalogue}.`);
  const isKept = data !== undefined && holdsBar(data);
  if (isKept && catalogue)
    throw new Advice(
      `${data} holds a bar already. Leave out --catalogue, and import the list in its console.`,
    );
  return { data, isKept, catalogue, gateway };
}

export type StartOptions = ReturnType<typeof readStartOptions>;
