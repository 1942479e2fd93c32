import { APP_URL } from '../../dev/addresses';
import type { Bar } from '../../dev/harness';
import type { ChargeResult, PaymentGateway } from '../../domain/orders/gateway';
import type { Services } from '../../functions/src/core/services';
import { openDatabase } from '../../functions/src/database';

/** Keeps the gateway's contract, and a statement of the money that moved. */
export class RecordingGateway implements PaymentGateway {
  readonly statement: { orderId: string; amountJpy: number }[] = [];
  readonly refunds = new Map<string, { reference: string; amountJpy: number }>();
  approves = () => true;
  /** Runs between moving the money and answering, where a test can stall or fail. */
  beforeAnswering: () => unknown = () => undefined;
  private readonly answers = new Map<string, ChargeResult>();

  charge: PaymentGateway['charge'] = async ({ idempotencyKey, orderId, amountJpy }) => {
    if (!this.answers.has(idempotencyKey)) {
      const approved = this.approves();
      this.answers.set(idempotencyKey, { approved, reference: `charge-${idempotencyKey}` });
      if (approved) this.statement.push({ orderId, amountJpy });
    }
    await this.beforeAnswering();
    return this.answers.get(idempotencyKey)!;
  };

  refund: PaymentGateway['refund'] = async ({ idempotencyKey, ...refund }) => {
    this.refunds.set(idempotencyKey, refund);
  };
}

/** One more server instance on the bar's data, inside the test, so that its gateway can be watched. */
export const instanceOn = (bar: Bar, paymentGateway?: PaymentGateway): Services => ({
  db: openDatabase(bar.firestore),
  auth: bar.auth,
  clock: bar.now,
  site: { url: APP_URL, androidCertSha256: [] },
  paymentGateway,
});

export const catchLoggedErrors = () =>
  jest.spyOn(jest.requireActual('firebase-functions/logger'), 'error').mockImplementation();
