import { runCommand } from '../scripts/processes';
import { readStartOptions } from './startOptions';

runCommand(async () => {
  const options = readStartOptions();
  // These read the ports as they load.
  const { startBundler } = await import('./bundler');
  const { greeting, openLocalBar } = await import('./localBar');

  console.log('Starting the emulators and the bundler. The first time takes a minute or two.');
  const bundler = await startBundler({ newBar: !options.isKept });
  const [bar] = await Promise.all([openLocalBar(options), bundler.untilReady()]);
  console.log(greeting(bar));
  await Promise.race([bar.untilFailure(), bundler.untilFailure()]);
});
