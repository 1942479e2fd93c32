// `npm start` without the bundler, whose first build would take minutes.
import { readStartOptions } from '../../dev/startOptions';
import { runCommand } from '../../scripts/processes';

runCommand(async () => {
  const options = readStartOptions();
  const { greeting, openLocalBar } = await import('../../dev/localBar');
  const bar = await openLocalBar(options);
  console.log(greeting(bar));
  await bar.untilFailure();
});
