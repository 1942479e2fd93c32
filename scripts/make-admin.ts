import { makeAdmin } from '../functions/src/account/makeAdmin';
import { runOnProject } from './operator';

runOnProject({
  usage: `Usage: npm run admin -- --project PROJECT_ID EMAIL_OR_MEMBER_CODE

Makes an admin of someone who has signed up in the app. The member code is in their Settings.`,
  operands: 1,
  async run(bar, project, [who = '']) {
    const admin = await makeAdmin(bar, who);
    return `${admin.displayName} (${admin.memberCode}) is now an admin of ${project}.`;
  },
});
