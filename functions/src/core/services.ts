import type { Auth } from 'firebase-admin/auth';
import type { PushSender } from '../../../domain/notices/push';
import type { PaymentGateway } from '../../../domain/orders/gateway';
import type { Instant } from '../../../domain/time';
import type { Database } from '../database';

/** All that handlers know of the world outside. */
export interface Services {
  db: Database;
  auth: Auth;
  clock: () => Instant;
  paymentGateway?: PaymentGateway;
  pushSender?: PushSender;
}
