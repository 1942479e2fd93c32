import { BLANK_BREWERY, changesIn, type BreweryFields } from '../fields';
import { plain, squeezed } from '../sheet/words';
import { asWritten } from './compare';
import type { StoredBrewery } from './types';

type Names = Partial<Pick<BreweryFields, 'nameJa' | 'nameEn'>>;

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

/** The bar's breweries, and those that the rows read so far have added or changed. */
export class BreweryRegister {
  private readonly byId = new Map<string, StoredBrewery>();
  private readonly idsByKey = new Map<string, Set<string>>();
  /** The first row to say something about a brewery is believed, so a second import changes nothing. */
  private readonly said = new Map<string, Partial<BreweryFields>>();
  private readonly newId: (seed: string) => string;

  constructor(stored: StoredBrewery[], newId: (seed: string) => string) {
    this.newId = newId;
    stored.forEach((brewery) => this.keep(brewery));
  }

  /** The brewery that a row describes, known or new. `currentId` is that of the row's sake, if the bar has it. */
  idOf(described: Partial<BreweryFields>, currentId?: string): string {
    const seed = `brewery|${breweryKeys(described).join()}|${described.prefecture ?? ''}`;
    return this.find(described, currentId)?.id ?? this.newId(seed);
  }

  /** Takes in what a row says about a brewery. */
  learn(id: string, described: Partial<BreweryFields>) {
    const known = this.byId.get(id) ?? { ...BLANK_BREWERY, id };
    const standIn = !this.byId.has(id) && breweryKeys(described).length === 0;
    const said = { ...described, ...(standIn && UNRECORDED), ...this.said.get(id) };
    if (known.prefecture) delete said.prefecture;
    for (const name of ['nameJa', 'nameEn'] as const) {
      if (known[name] && companyKey(known[name]) === companyKey(said[name] ?? '')) delete said[name];
    }
    const changes = changesIn<BreweryFields>(known, said, asWritten);
    const brewery = { ...known, ...changes };
    this.said.set(id, { ...described, ...this.said.get(id) });
    this.keep(brewery);
    return { brewery, changes };
  }

  private find(described: Partial<BreweryFields>, currentId?: string): StoredBrewery | undefined {
    const keys = breweryKeys(described);
    const prefecture = described.prefecture ?? null;
    const current = this.byId.get(currentId ?? '');
    if (keys.length === 0 && current && !(isUnrecorded(current) && prefecture)) return current;

    const ids = new Set(
      (keys.length > 0 ? keys : ['']).flatMap((key) => [...(this.idsByKey.get(key) ?? [])]),
    );
    const namesakes = [...ids].flatMap((id) => this.byId.get(id) ?? []);
    const exact = namesakes.filter((brewery) => brewery.prefecture === prefecture);
    if (keys.length === 0) return exact[0];
    // Japan has several 旭酒造, so without a prefecture only a lone namesake will do.
    const possible = namesakes.filter(
      (brewery) => !prefecture || (brewery.prefecture ?? prefecture) === prefecture,
    );
    if (current && possible.includes(current)) return current;
    return exact[0] ?? (possible.length === 1 ? possible[0] : undefined);
  }

  private keep(brewery: StoredBrewery): void {
    this.byId.set(brewery.id, brewery);
    for (const key of isUnrecorded(brewery) ? [''] : breweryKeys(brewery)) {
      this.idsByKey.set(key, (this.idsByKey.get(key) ?? new Set<string>()).add(brewery.id));
    }
  }
}
