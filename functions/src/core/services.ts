import type { Auth } from 'firebase-admin/auth';
import type { PushSender } from '../../../domain/notices/push';
import type { PaymentGateway } from '../../../domain/orders/gateway';
import type { Instant } from '../../../domain/time';
import type { Database } from '../database';

/** The bar's public address, and the apps that may speak for it. */
export interface Site {
  url: string;
  /** Colon-separated hex fingerprints of the Android signing certificates. */
  androidCertSha256: string[];
}

/** All that handlers know of the world outside. */
export interface Services {
  db: Database;
  auth: Auth;
  clock: () => Instant;
  site: Site;
  paymentGateway?: PaymentGateway;
  pushSender?: PushSender;
}
