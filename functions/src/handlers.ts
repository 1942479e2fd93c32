import { accountHandlers } from './account';
import { barHandlers } from './bar';
import { catalogueHandlers } from './catalogue';
import { communityHandlers } from './community';
import { journalHandlers } from './journal';
import { menuHandlers } from './menu';
import { noticeHandlers } from './notices';
import { orderHandlers } from './orders';
import { visitHandlers } from './visits';
import type { HandlerTable } from './core/handler';
import { ping, poll } from './poll';

export const HANDLERS: HandlerTable = {
  ...accountHandlers,
  ...barHandlers,
  ...catalogueHandlers,
  ...communityHandlers,
  ...journalHandlers,
  ...menuHandlers,
  ...noticeHandlers,
  ...orderHandlers,
  ...visitHandlers,
  ping,
  poll,
};
