// Writes what the About and Licences screens show. Run it after changing the version or a dependency.
import { writeFileSync } from 'node:fs';
import { describeRelease } from './describeRelease';

writeFileSync('src/assets/about.json', `${JSON.stringify(describeRelease(), null, 2)}\n`);
