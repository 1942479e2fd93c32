import type { Instant } from '../../domain/time';

export const GATEWAY_MODES = ['none', 'approve', 'decline'] as const;
export type GatewayMode = (typeof GATEWAY_MODES)[number];

/** Sent with each request, so that one server can run many test bars, each with its own data, clock and gateway. */
export interface Controls {
  projectId: string;
  siteUrl: string;
  gateway: GatewayMode;
  clock: { offset: number } | { frozenAt: Instant };
}

export const timeOn = (clock: Controls['clock']): Instant =>
  'frozenAt' in clock ? clock.frozenAt : Date.now() + clock.offset;

export const CONTROLS_HEADER = 'x-dev-controls';

export const ANDROID_CERT_SHA256 = Array.from({ length: 32 }, () => 'AB').join(':');
