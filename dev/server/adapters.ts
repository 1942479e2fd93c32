import type { PushSender } from '../../domain/notices/push';
import type { PaymentGateway } from '../../domain/orders/gateway';
import { PUSH_PROJECT_ID } from '../addresses';
import type { GatewayMode } from './controls';
import { firestoreOf } from './firestores';

const gateway = (approved: boolean): PaymentGateway => ({
  charge: ({ idempotencyKey }) => Promise.resolve({ approved, reference: `dev-gateway-${idempotencyKey}` }),
  refund: () => Promise.resolve(),
});

export const DEV_GATEWAYS: Record<GatewayMode, PaymentGateway | undefined> = {
  none: undefined,
  approve: gateway(true),
  decline: gateway(false),
};

export const mailboxOf = (channelId: string) =>
  firestoreOf(PUSH_PROJECT_ID).collection(`localPush/${channelId}/messages`);

export const localPushSender: PushSender = {
  async send(channelId, message) {
    await mailboxOf(channelId).add(message);
  },
};
