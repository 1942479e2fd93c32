export type ChargeResult = { approved: true; reference: string } | { approved: false };

/** Where a card processor plugs in. The shipped server has none, so guests pay at the counter. */
export interface PaymentGateway {
  /** Must charge at most once for the same `idempotencyKey`. */
  charge(request: {
    idempotencyKey: string;
    orderId: string;
    userId: string;
    amountJpy: number;
  }): Promise<ChargeResult>;
}
