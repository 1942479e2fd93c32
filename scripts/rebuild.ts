import { rebuildCaches } from '../functions/src/catalogue/packs';
import { runOnProject } from './operator';

runOnProject({
  usage: `Usage: npm run rebuild -- --project PROJECT_ID

Rebuilds the catalogue's packs and search keys, and makes every phone fetch everything again.
Run it after restoring a backup, from the release that is deployed: an older backup is upgraded to this one's format.`,
  operands: 0,
  async run({ db }, project) {
    await rebuildCaches(db);
    return `Rebuilt the catalogue of ${project}. Each phone fetches everything again as soon as it is online.`;
  },
});
