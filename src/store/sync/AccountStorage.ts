import { FEED_NAMES, FEEDS, type FeedName } from '../../../domain/feeds';
import { SECOND } from '../../../domain/time';
import { STORED_SLICES, type RootState } from '../reducer';
import type { StoreAccess } from '../types';
import { accountScope, readEntry, removeEntries, SHARED_SCOPE, VISITOR_SCOPE, writeEntry } from './entries';
import { FeedCache, feedPrefix } from './FeedCache';
import { editionIn, type StoredFeeds } from './feeds';
import { watch } from './watch';

const STORED_PARTS = ['records', 'loaded', 'cursor'] as const;
const MENU_SAVE_DELAY = 5 * SECOND;

/** What the phone keeps for one account: caches of its feeds, and what exists nowhere else, such as the cart. */
export class AccountStorage {
  private readonly scope: string;
  private readonly caches: [FeedName, FeedCache][];
  private stops: (() => void)[] = [];
  private cacheWrites: Promise<void> = Promise.resolve();

  /** With no user it is a visitor's, whose feeds are only excerpts and are not kept. */
  constructor(userId: string | null) {
    this.scope = userId ? accountScope(userId) : VISITOR_SCOPE;
    this.caches = FEED_NAMES.filter((feed) => userId && FEEDS[feed].keep !== 'never').map((feed) => [
      feed,
      new FeedCache(FEEDS[feed].keep === 'shared' ? SHARED_SCOPE : this.scope, feed),
    ]);
  }

  async read(): Promise<{ feeds: StoredFeeds; slices: Record<string, unknown> }> {
    const [cached, slices] = await Promise.all([
      Promise.all(this.caches.map(async ([feed, cache]) => [feed, await cache.read()] as const)),
      Promise.all(STORED_SLICES.map(async (name) => [name, await readEntry(this.scope + name)] as const)),
    ]);
    // The app can close while the caches of one edition are being replaced by the next's.
    const edition = editionIn(new Map(cached).get('edition'));
    const feeds = cached.flatMap(([feed, content]) =>
      content && content.editionId === edition?.id
        ? [[feed, { cursor: content.cursor, loaded: content.loaded, records: content.records }] as const]
        : [],
    );
    return { feeds: Object.fromEntries(feeds), slices: Object.fromEntries(slices) };
  }

  follow(store: StoreAccess): void {
    const saveFeed = (feed: FeedName, cache: FeedCache) => {
      const { feeds } = store.getState();
      if (!feeds[feed].loaded && feeds[feed].cursor === 0) return;
      const content = { ...feeds[feed], editionId: editionIn(feeds.edition)?.id };
      this.cacheWrites = this.cacheWrites.then(() => cache.write(content)).catch(() => undefined);
    };
    // Every sale in the bar changes the menu, so those of a few seconds are saved together.
    let menuTimer: ReturnType<typeof setTimeout> | undefined;
    const saveMenuSoon = (cache: FeedCache) =>
      (menuTimer ??= setTimeout(() => {
        menuTimer = undefined;
        saveFeed('menu', cache);
      }, MENU_SAVE_DELAY));
    this.stops = [
      () => clearTimeout(menuTimer),
      ...STORED_SLICES.map((name) =>
        watch(
          store,
          (state) => state[name],
          (value) => void this.saveSlice(name, value),
        ),
      ),
      ...this.caches.map(([feed, cache]) =>
        watch(
          store,
          ({ feeds }) => feeds[feed],
          (now, before) => {
            if (STORED_PARTS.every((part) => now[part] === before[part])) return;
            if (feed === 'menu' && before.link === 'live') saveMenuSoon(cache);
            else saveFeed(feed, cache);
          },
        ),
      ),
    ];
  }

  /** Personal caches leave with the account. Unsent edits and the cart stay, for its next sign-in. */
  async close(): Promise<void> {
    this.stops.forEach((stop) => stop());
    await this.cacheWrites;
    await removeEntries(feedPrefix(this.scope));
  }

  private async saveSlice(name: string, value: object): Promise<void> {
    if (await writeEntry(this.scope + name, value)) return;
    // Caches can be fetched again and this cannot, so they give up their room.
    await removeEntries(feedPrefix(SHARED_SCOPE));
    await writeEntry(this.scope + name, value);
  }
}

/** For a deleted account, once it is signed out. */
export const eraseAccountStorage = (userId: string): Promise<void> => removeEntries(accountScope(userId));

/** From the disk, and only once, since each QR opens another tab and every tab sees the sign-in. */
export async function takeVisitorSlices(): Promise<Partial<RootState>> {
  const { slices } = await new AccountStorage(null).read();
  await removeEntries(VISITOR_SCOPE);
  return slices;
}
