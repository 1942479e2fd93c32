import { accountHandlers } from './account';
import { barHandlers } from './bar';
import { catalogueHandlers } from './catalogue';
import { communityHandlers } from './community';
import type { HandlerTable } from './core/handler';
import { journalHandlers } from './journal';
import { menuHandlers } from './menu';
import { noticeHandlers } from './notices';
import { orderHandlers } from './orders';
import { ping, poll } from './poll';
import { tillHandlers } from './till';
import { visitHandlers } from './visits';

export const HANDLERS: HandlerTable = {
  ...accountHandlers,
  ...barHandlers,
  ...catalogueHandlers,
  ...communityHandlers,
  ...journalHandlers,
  ...menuHandlers,
  ...noticeHandlers,
  ...orderHandlers,
  ...tillHandlers,
  ...visitHandlers,
  ping,
  poll,
};
