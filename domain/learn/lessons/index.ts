import type { Brewery, Sake } from '../../catalogue/records';
import type { Words } from '../../language';
import { compareText } from '../../text';
import { TERM_GROUP_IDS, TERM_GROUPS, type TermGroup, type TermId } from '../glossary';
import { brewing } from './brewing';
import { foodAndSeasons } from './foodAndSeasons';
import { history } from './history';
import { ingredients } from './ingredients';
import { kinds } from './kinds';
import { labels } from './labels';
import type { Lesson } from './lesson';
import { manners } from './manners';
import { polishing } from './polishing';
import { regions } from './regions';
import { temperature } from './temperature';
import { whatSakeIs } from './whatSakeIs';

export const LESSONS: readonly Lesson[] = [
  whatSakeIs,
  brewing,
  polishing,
  labels,
  ingredients,
  kinds,
  temperature,
  regions,
  foodAndSeasons,
  manners,
  history,
];

export const numberOf = (lesson: Lesson): number => LESSONS.indexOf(lesson) + 1;

const LESSON_OF_GROUP: Record<TermGroup, Lesson> = {
  designations: polishing,
  flavours: labels,
  methods: kinds,
  ingredients,
  brewing,
  serving: temperature,
  table: temperature,
};

/** Where to read more about a term: the lesson that lists it, or else the one on its subject. */
export function lessonOn(term: TermId): Lesson | undefined {
  const group = TERM_GROUP_IDS.find((id) => term in TERM_GROUPS[id]);
  return LESSONS.find(({ terms }) => terms.includes(term)) ?? (group && LESSON_OF_GROUP[group]);
}

/** The first unfinished lesson after this one, coming round to any that were skipped. */
export function nextLesson(finished: readonly string[], after?: Lesson): Lesson | undefined {
  const from = after ? LESSONS.indexOf(after) + 1 : 0;
  return [...LESSONS.slice(from), ...LESSONS.slice(0, from)].find(({ id }) => !finished.includes(id));
}

/** A different sake for each of the lesson's examples, where there is one. */
export function examplesAmong(
  sakes: readonly Sake[],
  breweries: Readonly<Record<string, Brewery>>,
  { examples }: Lesson,
): { sake: Sake; why: Words }[] {
  // The plainest sake shows a point best: an aged daiginjo says more about ageing than about polishing.
  const unused = new Set([...sakes].sort((a, b) => a.tags.length - b.tags.length || compareText(a.id, b.id)));
  return examples.flatMap(({ why, fits }) => {
    const sake = [...unused].find((candidate) => fits(candidate, breweries[candidate.breweryId]));
    if (!sake) return [];
    unused.delete(sake);
    return { sake, why };
  });
}
