import type { BreweryFields, SakeFields } from '../fields';
import { designationIn } from '../sheet/terms';
import type { Entry } from '../sheet/types';
import { breweryKeys, couldBeOneBrewery } from './breweries';
import { asWritten, nameKey } from './compare';
import type { Catalogue, MatchAnswer, StoredSake } from './types';

/** More than staff could choose between. */
const MOST_CANDIDATES = 5;

/** What tells one sake from another. An absent part is one that nobody has recorded. */
function identityOf(sake: Partial<SakeFields>, { nameJa, nameEn, prefecture }: Partial<BreweryFields> = {}) {
  return {
    nameJa: nameKey(sake.nameJa) || undefined,
    nameEn: nameKey(sake.nameEn) || undefined,
    brewery: { nameJa, nameEn, prefecture },
    makers: breweryKeys({ nameJa, nameEn }),
    designation: sake.designation,
    polishingRatio: sake.polishingRatio ?? undefined,
  };
}
type Identity = ReturnType<typeof identityOf>;

interface Known extends Identity {
  sake: StoredSake;
}

interface Row extends Identity {
  entry: Entry;
  /** Shared by the rows that give one sake's sizes. */
  key: string;
  /** The sake that its exported id or QR code names. */
  labelled: Known[];
}

const differ = (said: unknown, stored: unknown): boolean =>
  said !== undefined && (stored ?? undefined) !== undefined && asWritten(said) !== asWritten(stored);

const hasSameName = (row: Row, known: Known): boolean =>
  row.nameJa && known.nameJa ? row.nameJa === known.nameJa : !differ(row.nameEn, known.nameEn);

const differences = (row: Row, known: Known): number =>
  Number(!couldBeOneBrewery(row.brewery, known.brewery)) +
  Number(differ(row.designation, known.designation)) +
  Number(differ(row.polishingRatio, known.polishingRatio));

/** The sake is just what the row would create. */
function isExactly(row: Row, known: Known): boolean {
  const designations =
    row.designation === undefined ? [null, designationIn(row.nameJa ?? row.nameEn ?? '')] : [row.designation];
  return (
    differences(row, known) === 0 &&
    designations.includes(known.sake.designation) &&
    row.polishingRatio === known.polishingRatio &&
    !row.makers[0] === !known.makers[0]
  );
}

/** Thousands of sakes may be called just 純米吟醸, so they are indexed by brewery as well as by name. */
function indexNamesakes(all: Known[]): (row: Row) => Known[] {
  const [ANY, NONE] = ['(any)', '(none)'];
  const byLabel = new Map<string, Known[]>();
  const labelsOf = ({ nameJa, nameEn }: Identity, makers: string[]) =>
    [nameJa, nameEn].flatMap((name) => (name ? makers.map((maker) => `${name} ${maker}`) : []));

  for (const known of all) {
    for (const label of labelsOf(known, [ANY, ...(known.makers[0] ? known.makers : [NONE])])) {
      const namesakes = byLabel.get(label) ?? [];
      namesakes.push(known);
      byLabel.set(label, namesakes);
    }
  }
  return (row) => {
    const isCommon = labelsOf(row, [ANY]).some(
      (label) => (byLabel.get(label)?.length ?? 0) > MOST_CANDIDATES,
    );
    const labels = labelsOf(row, isCommon && row.makers[0] ? [...row.makers, NONE] : [ANY]);
    return [...new Set(labels.flatMap((label) => byLabel.get(label) ?? []))].filter((known) =>
      hasSameName(row, known),
    );
  };
}

const MEASURES = ['abv', 'smv', 'acidity', 'rice'] as const;

/** For each measure that both record, whether they agree on it. */
const measuresAgree = ({ entry }: Row, { sake }: Known): boolean[] =>
  MEASURES.flatMap((field) =>
    entry.sake[field] === undefined || sake[field] === null ? [] : !differ(entry.sake[field], sake[field]),
  );

/** How a row comes to mean a sake, if that is its only candidate and no other row's. */
type Confidence = 'sure' | 'likely' | 'unsure';

interface Clue {
  candidatesOf: (row: Row) => Known[];
  confidenceIn: (row: Row, known: Known) => Confidence;
}

/** Strongest first. */
function cluesFor(rows: Row[], all: Known[], pricesAgree: (row: Row, known: Known) => boolean[]): Clue[] {
  const namesakesOf = indexNamesakes(all);
  const labelled = new Set(rows.flatMap((row) => row.labelled));

  /** One detail differs, and all else that can be compared is the same. */
  function looksCorrected(row: Row, known: Known): boolean {
    const samePolishing = row.polishingRatio !== undefined && row.polishingRatio === known.polishingRatio;
    const rest = [...measuresAgree(row, known), ...pricesAgree(row, known), ...(samePolishing ? [true] : [])];
    return differences(row, known) === 1 && rest.length > 0 && rest.every(Boolean);
  }
  const isSibling = (row: Row, known: Known) => couldBeOneBrewery(row.brewery, known.brewery);

  return [
    {
      candidatesOf: (row) => row.labelled.filter((known) => hasSameName(row, known) && isExactly(row, known)),
      confidenceIn: () => 'sure',
    },
    {
      candidatesOf: (row) =>
        namesakesOf(row).filter(
          (known) => isExactly(row, known) && !(row.labelled[0] && labelled.has(known)),
        ),
      confidenceIn: () => 'sure',
    },
    {
      candidatesOf: (row) => row.labelled.filter((known) => hasSameName(row, known)),
      confidenceIn: () => 'sure',
    },
    { candidatesOf: (row) => row.labelled, confidenceIn: () => 'likely' },
    {
      candidatesOf: (row) => namesakesOf(row).filter((known) => differences(row, known) === 0),
      // A sake with no designation may be a table sake, or only not filled in.
      confidenceIn: (row, known) => (row.designation && !known.designation ? 'likely' : 'sure'),
    },
    {
      candidatesOf: (row) =>
        namesakesOf(row).filter(
          (known) =>
            isSibling(row, known) ||
            (differences(row, known) === 1 && measuresAgree(row, known).every(Boolean)),
        ),
      confidenceIn: (row, known) =>
        isSibling(row, known) && looksCorrected(row, known) ? 'likely' : 'unsure',
    },
  ];
}

function rowsOf(entries: Entry[], all: Known[]): Row[] {
  const byLabel = new Map(
    all.flatMap((known) => [known.sake.id, known.sake.qrToken].map((label) => [label, known])),
  );
  const names = new Set(all.map(({ nameJa }) => nameJa));
  return entries.map((entry) => {
    const { sake, brewery, writtenName, id = '', qrTokens = [] } = entry;
    // A sake may have been saved with its reading still in its name.
    const identity = identityOf(
      names.has(nameKey(writtenName)) ? { ...sake, nameJa: writtenName } : sake,
      brewery,
    );
    const labelled = [id, ...qrTokens].flatMap((label) => byLabel.get(label) ?? []).slice(0, 1);
    const key = JSON.stringify({ ...identity, brewery: brewery.prefecture, id: labelled[0]?.sake.id });
    return { ...identity, entry, key, labelled };
  });
}

interface Match {
  /** Null for a new sake, and undefined while nobody can tell. */
  sake: StoredSake | null | undefined;
  /** What staff may choose between, if there is any doubt and a choice would settle it. */
  choices: StoredSake[];
}

/**
 * The stored sake that each row means. A sake that a row claims by a stronger clue is no candidate for any other, so
 * an exported row that was copied and renamed is a new sake.
 */
export function matchSakes(
  entries: Entry[],
  { sakes, breweries }: Catalogue,
  answers: MatchAnswer[],
  pricesAgree: (entry: Entry, sakeId: string) => boolean[],
): Match[] {
  const all = [...sakes.values()].map((sake) => ({
    ...identityOf(sake, breweries.get(sake.breweryId)),
    sake,
  }));
  const rows = rowsOf(entries, all);
  const found = new Map<string, { candidates: Known[]; confidence: Confidence; isExact: boolean }>();
  const claimed = new Set<Known>();
  const firsts = new Map<string, Row>();
  for (const row of rows) if (!firsts.has(row.key)) firsts.set(row.key, row);
  let open = [...firsts.values()];

  for (const clue of cluesFor(rows, all, (row, known) => pricesAgree(row.entry, known.sake.id))) {
    const bids = open.map((row) => ({
      row,
      candidates: clue.candidatesOf(row).filter((known) => !claimed.has(known)),
    }));
    const bidders = new Map<Known, number>();
    for (const known of bids.flatMap(({ candidates }) => candidates))
      bidders.set(known, (bidders.get(known) ?? 0) + 1);

    for (const { row, candidates } of bids) {
      const [known, rival] = candidates;
      if (!known) continue;
      const isExact = hasSameName(row, known) && isExactly(row, known);
      const isContested = rival !== undefined || (!isExact && bidders.get(known) !== 1);
      const confidence = isContested ? 'unsure' : clue.confidenceIn(row, known);
      if (confidence !== 'unsure') claimed.add(known);
      found.set(row.key, { candidates, confidence, isExact });
    }
    open = open.filter(({ key }) => !found.has(key));
  }

  const answered = new Map(answers.map(({ row, sakeId }) => [row, sakeId]));
  return rows.map((row): Match => {
    const first = firsts.get(row.key) ?? row;
    const { candidates = [], confidence = 'sure', isExact } = found.get(row.key) ?? {};
    if (candidates.length > MOST_CANDIDATES) return { sake: undefined, choices: [] };
    const choices = candidates.map(({ sake }) => sake);
    const judged = confidence === 'unsure' ? undefined : (choices[0] ?? null);
    // "New" is answered once: when that sake has been saved, the row is exactly it.
    if (isExact) return { sake: judged, choices: [] };
    const answer = answered.get(first.entry.row);
    const sake = answer === null ? null : (choices.find(({ id }) => id === answer) ?? judged);
    return { sake, choices: confidence === 'sure' || row !== first ? [] : choices };
  });
}
