import { BLANK_BREWERY, type BreweryFields } from '../fields';
import type { ColumnField, Entry } from '../sheet/types';
import { plain, squeezed } from '../sheet/words';
import { asWritten } from './compare';
import type { StoredBrewery } from './types';

type Described = Partial<BreweryFields>;
type Names = Pick<Described, 'nameJa' | 'nameEn'>;

/** Every sake has a brewery, and a prefecture belongs to one. So rows that name none share a stand-in per prefecture. */
const UNRECORDED = { nameJa: '蔵元未登録', nameEn: 'Brewery not recorded' };

export const isUnrecorded = ({ nameJa }: Names): boolean => nameJa === UNRECORDED.nameJa;

const COMPANY_FORMS =
  /(株式|有限|合資|合名|合同)会社|\([株有資名同]\)|\b(co|ltd|inc|llc|corp|corporation|company)\b/g;

/** 旭酒造, 旭酒造株式会社 and 旭酒造㈱ are one name. */
const companyKey = (name: string): string => squeezed(plain(name).replace(COMPANY_FORMS, '')) || name;

export const breweryKeys = (brewery: Names): string[] =>
  isUnrecorded(brewery)
    ? []
    : [brewery.nameJa, brewery.nameEn].flatMap((name) => (name ? companyKey(name) : []));

/** Different kanji can share one English spelling, so that counts only where a Japanese name is lacking. */
function haveOneName(a: Names, b: Names): boolean {
  if (a.nameJa && b.nameJa) return companyKey(a.nameJa) === companyKey(b.nameJa);
  return sharesName(a, b);
}

const sharesName = (a: Names, b: Names): boolean =>
  breweryKeys(a).some((key) => breweryKeys(b).includes(key));

const couldShareAPlace = (a: Described, b: Described): boolean =>
  !a.prefecture || !b.prefecture || a.prefecture === b.prefecture;

const isNamed = (brewery: Names): boolean => !!(brewery.nameJa || brewery.nameEn) && !isUnrecorded(brewery);

export const couldBeOneBrewery = (a: Described, b: Described): boolean =>
  couldShareAPlace(a, b) && (!isNamed(a) || !isNamed(b) || haveOneName(a, b));

const COLUMNS = {
  nameJa: 'breweryJa',
  nameEn: 'breweryEn',
  reading: 'breweryReading',
  prefecture: 'prefecture',
  founded: 'founded',
  historyJa: 'historyJa',
  historyEn: 'historyEn',
} satisfies Record<keyof BreweryFields, ColumnField>;
type Field = keyof typeof COLUMNS;

const comparable = (field: Field, value: unknown): unknown =>
  field === 'nameJa' || field === 'nameEn' ? companyKey(String(value)) : asWritten(value);

const leadNameOf = ({ nameJa }: Names) => (nameJa ? 'nameJa' : 'nameEn');
const mentionOf = (brewery: Described, prefecture = brewery.prefecture): string =>
  `${companyKey(brewery[leadNameOf(brewery)] ?? '')}|${prefecture ?? ''}`;

/** The bar's breweries, and those that the rows read so far have added or changed. */
export class BreweryRegister {
  private readonly byId = new Map<string, StoredBrewery>();
  private readonly idsByKey = new Map<string, Set<string>>();
  /** By brewery and field. The first row to say something is believed, so a second import changes nothing. */
  private readonly firstRows = new Map<string, number>();
  /** A row for each name and prefecture in the sheet. */
  private readonly mentions: Map<string, number>;
  private readonly newId: (seed: string) => string;

  constructor(stored: StoredBrewery[], entries: Entry[], newId: (seed: string) => string) {
    this.newId = newId;
    this.mentions = new Map(entries.map(({ brewery, row }) => [mentionOf(brewery), row]));
    stored.forEach((brewery) => this.keep(brewery));
  }

  /** The brewery that a row describes, known or new. `currentId` is that of the row's sake, if the bar has it. */
  idOf(described: Described, currentId?: string): string {
    const seed = `brewery|${breweryKeys(described).join()}|${described.prefecture ?? ''}`;
    return this.find(described, currentId)?.id ?? this.newId(seed);
  }

  /** Takes in what a row says about a brewery, except where another row says otherwise. */
  learn(id: string, { row, brewery: described }: Entry) {
    const stored = this.byId.get(id);
    const known = stored ?? { ...BLANK_BREWERY, id };
    const changes: Described = stored || isNamed(described) ? {} : { ...UNRECORDED };
    const disputes: { field: ColumnField; otherRow: number }[] = [];

    for (const field of Object.keys(described) as Field[]) {
      const firstRow = this.firstRows.get(`${id} ${field}`);
      const differs = comparable(field, described[field]) !== comparable(field, known[field]);
      const otherRow =
        differs && (firstRow ?? (stored && field === leadNameOf(stored) && this.rowNaming(stored)));
      if (otherRow) disputes.push({ field: COLUMNS[field], otherRow });
      else {
        if (differs) Object.assign(changes, { [field]: described[field] });
        this.firstRows.set(`${id} ${field}`, firstRow ?? row);
      }
    }
    const brewery = { ...known, ...changes };
    this.keep(brewery);
    return { brewery, changes, disputes };
  }

  private rowNaming(brewery: StoredBrewery): number | undefined {
    return this.mentions.get(mentionOf(brewery)) ?? this.mentions.get(mentionOf(brewery, null));
  }

  private find(described: Described, currentId?: string): StoredBrewery | undefined {
    const keys = breweryKeys(described);
    const prefecture = described.prefecture ?? null;
    const current = this.byId.get(currentId ?? '');
    if (keys.length === 0 && current && !(isUnrecorded(current) && prefecture)) return current;

    // A sake stays with its brewery while one of the two names does, which is how a brewery is renamed.
    const staying =
      current && sharesName(described, current) && couldShareAPlace(described, current) ? current : undefined;
    if (staying && haveOneName(described, staying)) return staying;

    const ids = new Set(
      (keys.length > 0 ? keys : ['']).flatMap((key) => [...(this.idsByKey.get(key) ?? [])]),
    );
    const possible = [...ids]
      .flatMap((id) => this.byId.get(id) ?? [])
      .filter((brewery) => couldBeOneBrewery(described, brewery));
    const exact = possible.find((brewery) => brewery.prefecture === prefecture);
    if (keys.length === 0) return exact;
    // Japan has several 旭酒造, so without a prefecture only a lone namesake will do.
    return exact ?? (possible.length === 1 ? possible[0] : staying);
  }

  private keep(brewery: StoredBrewery): void {
    this.byId.set(brewery.id, brewery);
    for (const key of isUnrecorded(brewery) ? [''] : breweryKeys(brewery)) {
      this.idsByKey.set(key, (this.idsByKey.get(key) ?? new Set<string>()).add(brewery.id));
    }
  }
}
