import { account } from './account';
import { ordering } from './ordering';
import { discover } from './discover';
import { journal } from './journal';
import { community } from './community';
import { learn } from './learn';
import { floor } from './floor';
import { catalogue } from './catalogue';
import { notices } from './notices';
import { legal } from './legal';

export const AREAS = [
  account,
  ordering,
  discover,
  journal,
  community,
  learn,
  floor,
  catalogue,
  notices,
  legal,
];
