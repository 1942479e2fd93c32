import { FEEDS, type Feed, type FeedName } from '../../../domain/feeds';
import { chunksOf } from '../../../domain/lists';
import { readEntry, removeEntries, writeEntry } from './entries';
import type { FeedContent } from './feeds';

type Piece = [id: string, record: object][];

interface Manifest {
  editionId: string | undefined;
  cursor: number;
  /** False while its first pages are still coming. */
  loaded: boolean;
  pieces: number;
  records: number;
}

type CachedFeed = FeedContent & Pick<Manifest, 'editionId'>;

export const feedPrefix = (scope: string): string => `${scope}feed/`;

const samePiece = (piece: Piece, other: Piece | undefined): boolean =>
  piece.length === other?.length && piece.every(([, record], index) => record === other[index]?.[1]);

/** One feed on the phone's disk, in pieces, because Android cannot read an entry past about 2 MB. */
export class FeedCache {
  private readonly prefix: string;
  private readonly recordsPerPiece: number;
  private onDisk: Piece[] = [];

  constructor(scope: string, feed: FeedName) {
    this.prefix = `${feedPrefix(scope)}${feed}/`;
    const { packed }: Feed = FEEDS[feed];
    this.recordsPerPiece = packed ? 1 : 100;
  }

  /** All of it or nothing: with a piece missing, the cursor would hide that gap for ever. */
  async read(): Promise<CachedFeed | undefined> {
    const {
      editionId,
      cursor,
      loaded = false,
      pieces = 0,
      records: count,
    }: Partial<Manifest> = (await readEntry(`${this.prefix}manifest`)) ?? {};
    if (cursor === undefined) return undefined;
    const stored = await Promise.all(
      Array.from({ length: pieces }, (_, index) => readEntry(this.prefix + index)),
    );
    const found = stored.map((piece): Piece => Object.entries(piece ?? {}));
    const records = Object.fromEntries(found.flat());
    this.onDisk = found;
    if (Object.keys(records).length !== count) return undefined;
    return { editionId, cursor, loaded, records: Object.freeze(records) };
  }

  /** Writes the pieces that changed, then the manifest. If they do not fit, the feed is fetched anew next time. */
  async write({ editionId, cursor, loaded, records }: CachedFeed): Promise<void> {
    const entries = Object.entries(records);
    const pieces = chunksOf(entries, this.recordsPerPiece);
    if (pieces.length < this.onDisk.length) await this.clear();
    const written = await Promise.all(
      pieces.flatMap((piece, index) =>
        samePiece(piece, this.onDisk[index])
          ? []
          : writeEntry(this.prefix + index, Object.fromEntries(piece)),
      ),
    );
    const manifest: Manifest = { editionId, cursor, loaded, pieces: pieces.length, records: entries.length };
    const fits = written.every(Boolean) && (await writeEntry(`${this.prefix}manifest`, manifest));
    if (fits) this.onDisk = pieces;
    else await this.clear();
  }

  private clear(): Promise<void> {
    this.onDisk = [];
    return removeEntries(this.prefix);
  }
}
