import type { Instant } from '../time';

export interface Notice {
  id: string;
  titleJa: string;
  titleEn: string;
  bodyJa: string;
  bodyEn: string;
  publishedAt: Instant;
  /** Taken off Home. The record stays, so that phones learn of it. */
  withdrawn: boolean;
}

/** Written by its owner, one for each phone that they are signed in on. */
export interface DeviceToken {
  id: string;
  userId: string;
  channelId: string;
  platform: 'ios' | 'android' | 'web';
  updatedAt: Instant;
}

export interface NoticeCollections {
  notices: Notice;
  deviceTokens: DeviceToken;
}
