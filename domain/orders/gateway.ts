export type ChargeResult = { approved: true; reference: string } | { approved: false };

/**
 * Where a card processor plugs in. The shipped server has none, so guests pay at the counter.
 * For one `idempotencyKey`, money must move at most once and the answer must stay the same. Throw when the outcome
 * is unknown: the server asks again with the same key.
 */
export interface PaymentGateway {
  charge(request: {
    idempotencyKey: string;
    orderId: string;
    /** Null when asking again about a guest who has since deleted their account. */
    userId: string | null;
    amountJpy: number;
  }): Promise<ChargeResult>;
  refund(request: { idempotencyKey: string; reference: string; amountJpy: number }): Promise<void>;
}
