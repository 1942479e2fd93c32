import { account } from './account';
import { bar } from './bar';
import { catalogue } from './catalogue';
import { common } from './common';
import { community } from './community';
import { journal } from './journal';
import { learn } from './learn';
import { menu } from './menu';
import { notices } from './notices';
import { orders } from './orders';
import { search } from './search';
import { taste } from './taste';
import { till } from './till';
import { visits } from './visits';

export const en = {
  common,
  account,
  bar,
  catalogue,
  community,
  journal,
  learn,
  menu,
  notices,
  orders,
  search,
  taste,
  till,
  visits,
};
