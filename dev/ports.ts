import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { Advice } from '../scripts/processes';
import { HOST } from './addresses';

/** Listens on loopback only, on any free port unless one is named, and resolves to that port. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    const probe = createServer();
    await listenOnLoopback(probe, port).catch(() => {
      throw new Advice(
        `Port ${port} is busy: stop the program that is using it (see \`lsof -i :${port}\`), or choose other ports with --port-offset.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
