import type { DevicePlatform } from '../account/records';
import type { Instant, PlainDate } from '../time';

export interface NoticeEvent {
  /** A business day. */
  date: PlainDate;
  /** Null if there is room for everyone. */
  places: number | null;
}

export interface EventPlace {
  id: string;
  noticeId: string;
  userId: string;
  takenAt: Instant;
}

export interface Notice {
  id: string;
  titleJa: string;
  titleEn: string;
  bodyJa: string;
  bodyEn: string;
  event: NoticeEvent | null;
  publishedAt: Instant;
  withdrawn: false;
}

export interface EventChange extends Pick<Notice, 'id' | 'titleJa' | 'titleEn'> {
  kind: 'calledOff' | 'moved';
  /** The new day, if it has moved. */
  date: PlainDate;
}

/** All that is left of a notice once it is taken down: enough for phones to drop their copies. */
interface WithdrawnNotice {
  id: string;
  withdrawn: true;
}

/** One for each phone that a member is signed in on. */
export interface DeviceToken {
  id: string;
  userId: string;
  channelId: string;
  platform: DevicePlatform;
  updatedAt: Instant;
}

export interface NoticeCollections {
  notices: Notice | WithdrawnNotice;
  eventPlaces: EventPlace;
  /** Under the notice's id. */
  eventCounts: { taken: number };
  deviceTokens: DeviceToken;
}
