import { businessDayOf } from '../bar/businessDay';
import type { BarSettings } from '../bar/records';
import { BLANK_SAKE } from '../catalogue/fields';
import { currentIdOf } from '../catalogue/merge';
import type { Brewery, Sake } from '../catalogue/records';
import { compareText } from '../text';
import type { Instant, PlainDate } from '../time';
import type { HistoryEntry, OwnEntry, Rating } from './records';

type ById<Item> = Readonly<Record<string, Item>>;

export interface Journal {
  history: ById<HistoryEntry>;
  /** By sake id. */
  ratings: ById<Rating>;
  ownEntries: ById<OwnEntry | null>;
  notes: ById<string>;
}

/** One line of a guest's journal, wherever it came from. `rated` stands for a rating of a sake with no other line. */
export interface JournalRow extends Pick<HistoryEntry, 'id' | 'serving'> {
  type: HistoryEntry['type'] | 'own' | 'rated';
  sake: Sake;
  /** False if `sake` is only a stand-in, made from an own entry. */
  listed: boolean;
  own: OwnEntry | null;
  businessDay: PlainDate | null;
  at: Instant;
  stars: number | null;
  note: string;
}

export const ratedRowId = (sakeId: string): string => `rated_${sakeId}`;

/** Entries with one name and brewery share an id, and so count as one sake. */
function standIn({ name, brewery, sweetDry, lightRich }: OwnEntry): Sake {
  const unlisted = {
    qrToken: '',
    packId: '',
    searchKey: '',
    wordReading: '',
    romaji: '',
    photoId: null,
    mergedInto: null,
    style: 'other',
  } as const;
  return { ...BLANK_SAKE, ...unlisted, id: `${brewery}/${name}`, nameJa: name, sweetDry, lightRich };
}

type Dated = Pick<JournalRow, 'id' | 'businessDay' | 'at'>;

/** By day first, since a glass served after the cut-off still belongs to the night it was ordered. */
export const newestFirst = (a: Dated, b: Dated): number =>
  compareText(b.businessDay ?? '', a.businessDay ?? '') || b.at - a.at || compareText(a.id, b.id);

/** Newest first, and those with no date last. */
export function rowsOf(journal: Journal, sakes: ById<Sake>, settings: BarSettings): JournalRow[] {
  const rows: JournalRow[] = [];
  const sakeOf = (sakeId: string | null) => sakes[currentIdOf(sakes, sakeId ?? '')];
  const starsOf = (sake: Sake) => journal.ratings[sake.id]?.stars || null;

  for (const { id, type, sakeId, serving, businessDay, at } of Object.values(journal.history)) {
    const [sake, note = ''] = [sakeOf(sakeId), journal.notes[id]];
    if (sake)
      rows.push({
        id,
        type,
        sake,
        listed: true,
        own: null,
        serving,
        businessDay,
        at,
        stars: starsOf(sake),
        note,
      });
  }
  for (const [id, own] of Object.entries(journal.ownEntries)) {
    if (!own) continue;
    const { date: businessDay, createdAt: at, note } = own;
    const known = sakeOf(own.sakeId);
    const [sake, listed] = [known ?? standIn(own), known !== undefined];
    const stars = starsOf(sake) ?? own.stars;
    rows.push({ id, type: 'own', sake, listed, own, serving: null, businessDay, at, stars, note });
  }
  const drunk = new Set(rows.filter(isDrunk).map(({ sake }) => sake.id));
  for (const { sakeId, stars, deleted, createdAt: at } of Object.values(journal.ratings)) {
    const sake = sakeOf(sakeId);
    if (!sake || deleted || drunk.has(sake.id)) continue;
    const [id, businessDay] = [ratedRowId(sakeId), businessDayOf(at, settings)];
    rows.push({
      id,
      type: 'rated',
      sake,
      listed: true,
      own: null,
      serving: null,
      businessDay,
      at,
      stars,
      note: '',
    });
  }
  return rows.sort(newestFirst);
}

export const isDrunk = ({ type }: JournalRow): boolean => type !== 'scanned';

/** The first row of each sake. */
export function onePerSake(rows: readonly JournalRow[]): JournalRow[] {
  const seen = new Set<string>();
  return rows.filter(({ sake }) => !seen.has(sake.id) && seen.add(sake.id));
}

type Origin = Pick<Brewery, 'nameJa' | 'nameEn' | 'reading' | 'prefecture'>;

export const breweryOf = ({ sake, own }: JournalRow, breweries: ById<Brewery>): Origin =>
  breweries[sake.breweryId] ?? {
    nameJa: own?.brewery ?? '',
    nameEn: '',
    reading: '',
    prefecture: own?.prefecture ?? null,
  };
