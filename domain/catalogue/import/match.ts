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

interface Known {
  sake: StoredSake;
  identity: Identity;
}

/** Thousands of sakes may be called just 純米吟醸, so they are indexed by brewery as well as by name. */
function indexNamesakes({ sakes, breweries }: Catalogue): (identity: Identity) => Known[] {
  const [ANY, NONE] = ['(any)', '(none)'];
  const byLabel = new Map<string, Known[]>();
  const labelsOf = ({ nameJa, nameEn }: Identity, makers: string[]) =>
    [nameJa, nameEn].flatMap((name) => (name ? makers.map((maker) => `${name} ${maker}`) : []));

  for (const sake of sakes.values()) {
    const identity = identityOf(sake, breweries.get(sake.breweryId));
    const known = { sake, identity };
    for (const label of labelsOf(identity, [ANY, ...(identity.breweries[0] ? identity.breweries : [NONE])])) {
      const namesakes = byLabel.get(label) ?? [];
      namesakes.push(known);
      byLabel.set(label, namesakes);
    }
  }
  return (identity) => {
    const labels = labelsOf(identity, identity.breweries[0] ? [...identity.breweries, NONE] : [ANY]);
    return [...new Set(labels.flatMap((label) => byLabel.get(label) ?? []))];
  };
}

/**
 * The stored sakes that each row could mean: by exported id, else by name, brewery, designation and polishing ratio.
 * A row with some of those blank may mean any sake that agrees with the rest, unless another row has claimed it.
 */
export function matchSakes(entries: Entry[], catalogue: Catalogue): StoredSake[][] {
  const namesakesOf = indexNamesakes(catalogue);
  // Rows that say the same are looked up once.
  const searches = new Map<string, { exact: StoredSake[]; possible: StoredSake[] }>();
  const claims = new Map<StoredSake, string>();

  const rows = entries.map((entry) => {
    const identity = identityOf(entry.sake, entry.brewery);
    const key = JSON.stringify(identity);
    const byId = catalogue.sakes.get(entry.id ?? '');
    if (byId) claims.set(byId, key);
    else if (!searches.has(key)) {
      const possible = namesakesOf(identity).filter((known) => couldBe(identity, known.identity));
      const exact = possible.filter((known) => saysAsMuch(identity, known.identity)).map(({ sake }) => sake);
      exact.forEach((sake) => claims.set(sake, key));
      searches.set(key, { exact, possible: possible.map(({ sake }) => sake) });
    }
    return { key, byId };
  });

  const found = new Map<string, StoredSake[]>();
  for (const [key, { exact, possible }] of searches) {
    const sakes = exact.length > 0 ? exact : possible.filter((sake) => (claims.get(sake) ?? key) === key);
    if (sakes.length === 1) sakes.forEach((sake) => claims.set(sake, key));
    found.set(key, sakes);
  }
  return rows.map(({ key, byId }) => (byId ? [byId] : (found.get(key) ?? [])));
}
