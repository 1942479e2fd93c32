import { currentIdOf, currentIdsOf } from '../../catalogue/merge';
import { latinName } from '../../catalogue/names';
import type { Brewery, Sake } from '../../catalogue/records';
import { squeezed } from '../../catalogue/sheet/words';
import { ratedRowId, type Journal } from '../rows';
import type { EntryFields } from '../schemas';
import type { SheetEntry } from './readEntries';
import type { JournalPreview, Remark } from './types';

interface Catalogue {
  sakes: Readonly<Record<string, Sake>>;
  breweries: Readonly<Record<string, Brewery>>;
}

const spellingsOf = (record: Sake | Brewery): string[] =>
  [...new Set([record.nameJa, latinName(record)].map(squeezed))].filter(Boolean);

/** An entry is tied to a listed sake only by its id, or by a whole name that one sake of that brewery has. */
function sakeFinder({ sakes, breweries }: Catalogue): (fields: EntryFields) => string | null {
  const byName = new Map<string, Sake[]>();
  for (const sake of Object.values(sakes))
    for (const name of spellingsOf(sake)) byName.set(name, [...(byName.get(name) ?? []), sake]);

  return ({ sakeId, name, brewery }) => {
    if (sakeId && Object.hasOwn(sakes, sakeId)) return currentIdOf(sakes, sakeId);
    const written = squeezed(brewery);
    const isTheirs = ({ breweryId }: Sake) => {
      const maker = breweries[breweryId];
      return maker && spellingsOf(maker).some((known) => known.includes(written) || written.includes(known));
    };
    const namesakeIds = (byName.get(squeezed(name)) ?? []).filter(isTheirs).map(({ id }) => id);
    const [only, ...others] = currentIdsOf(sakes, namesakeIds);
    return only && others.length === 0 ? only : null;
  };
}

/** Another sheet's 1, 2, 3 would be taken for those of the last one imported. */
const isOurId = (id: string): boolean => /^[a-z0-9][\w-]{19,127}$/i.test(id);

/** The entries that the journal lacks. A row's id follows from what it says, so importing it twice adds nothing. */
export function newEntries(
  entries: SheetEntry[],
  { history, ratings, ownEntries }: Journal,
  catalogue: Catalogue,
  idFrom: (seed: string) => string,
): SheetEntry[] {
  const held = new Set([
    ...Object.keys(history),
    ...Object.values(ratings).flatMap(({ sakeId, deleted }) => (deleted ? [] : ratedRowId(sakeId))),
    ...Object.keys(ownEntries).filter((id) => ownEntries[id]),
  ]);
  const findSake = sakeFinder(catalogue);
  const [used, repeats] = [new Set<string>(), new Map<string, number>()];
  return entries.flatMap(({ id: given, fields }) => {
    const seed = JSON.stringify([
      squeezed(fields.name),
      squeezed(fields.brewery),
      fields.date,
      fields.stars,
      squeezed(fields.note),
    ]);
    repeats.set(seed, (repeats.get(seed) ?? 0) + 1);
    const id = isOurId(given) && !used.has(given) ? given : idFrom(seed + repeats.get(seed));
    used.add(id);
    return held.has(id) ? [] : { id, fields: { ...fields, sakeId: findSake(fields) } };
  });
}

const REMARKS_QUOTED = 5;

export const groupedRemarks = (remarks: Remark[]): JournalPreview['remarks'] =>
  [...new Set(remarks.map(({ code }) => code))].map((code) => {
    const alike = remarks.filter((remark) => remark.code === code);
    return { code, count: alike.length, first: alike.slice(0, REMARKS_QUOTED) };
  });
