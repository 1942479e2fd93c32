import type { BreweryFields, SakeFields } from '../fields';
import type { Entry } from '../sheet/types';
import { breweryKeys } from './breweries';
import { nameKey } from './compare';
import type { Catalogue, StoredSake } from './types';

/** What tells one sake from another. An absent part is one that nobody has recorded. */
function identityOf(sake: Partial<SakeFields>, brewery: Partial<BreweryFields> = {}) {
  return {
    nameJa: nameKey(sake.nameJa) || undefined,
    nameEn: nameKey(sake.nameEn) || undefined,
    breweries: breweryKeys(brewery),
    prefecture: brewery.prefecture ?? undefined,
    // A stored null means "no designation", which differs from junmai as much as ginjo does.
    designation: sake.designation,
    polishingRatio: sake.polishingRatio ?? undefined,
  };
}
type Identity = ReturnType<typeof identityOf>;

const PARTS = ['nameJa', 'prefecture', 'designation', 'polishingRatio'] as const;

const couldBe = (a: Identity, b: Identity): boolean =>
  PARTS.every((part) => a[part] === undefined || b[part] === undefined || a[part] === b[part]) &&
  (!a.breweries[0] || !b.breweries[0] || a.breweries.some((key) => b.breweries.includes(key)));

const saysAsMuch = (a: Identity, b: Identity): boolean =>
  (a.designation ?? null) === (b.designation ?? null) &&
  a.polishingRatio === b.polishingRatio &&
  !a.breweries[0] === !b.breweries[0];

/**
 * The stored sakes that each row could mean: by exported id, else by name, brewery, designation and polishing ratio.
 * A row with some of those blank may mean any sake that agrees with the rest, unless another row has claimed it.
 */
export function matchSakes(entries: Entry[], { sakes, breweries }: Catalogue): StoredSake[][] {
  const byName = new Map<string | undefined, { sake: StoredSake; identity: Identity }[]>();
  for (const sake of sakes.values()) {
    const known = { sake, identity: identityOf(sake, breweries.get(sake.breweryId)) };
    for (const name of [known.identity.nameJa, known.identity.nameEn]) {
      if (name) byName.set(name, [...(byName.get(name) ?? []), known]);
    }
  }

  const rows = entries.map((entry) => {
    const identity = identityOf(entry.sake, entry.brewery);
    const namesakes = new Set([identity.nameJa, identity.nameEn].flatMap((name) => byName.get(name) ?? []));
    const possible = [...namesakes].filter((known) => couldBe(identity, known.identity));
    const exact = possible.filter((known) => saysAsMuch(identity, known.identity)).map(({ sake }) => sake);
    const byId = sakes.get(entry.id ?? '');
    return { key: JSON.stringify(identity), sure: byId ? [byId] : exact, possible };
  });

  const claims = new Map(rows.flatMap(({ key, sure }) => sure.map((sake) => [sake, key])));
  return rows.map(({ key, sure, possible }) => {
    if (sure.length > 0) return sure;
    const free = possible.map(({ sake }) => sake).filter((sake) => (claims.get(sake) ?? key) === key);
    if (free.length === 1) free.forEach((sake) => claims.set(sake, key));
    return free;
  });
}
