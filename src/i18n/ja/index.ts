import { account } from './account';
import { catalogue } from './catalogue';
import { common } from './common';
import { community } from './community';
import { discover } from './discover';
import { staff } from './staff';
import { home } from './home';
import { journal } from './journal';
import { learn } from './learn';
import { legal } from './legal';
import { notices } from './notices';
import { ordering } from './ordering';
import { service } from './service';

export const ja = {
  common,
  account,
  catalogue,
  community,
  discover,
  staff,
  home,
  journal,
  learn,
  legal,
  notices,
  ordering,
  service,
};
