import type { Sake } from '../catalogue/records';
import type { MethodTag } from '../catalogue/vocabulary';

export const CHARACTERS = ['fruity', 'mellow', 'unusual'] as const;
export type Character = (typeof CHARACTERS)[number];

type Made = Pick<Sake, 'tags' | 'style'>;

export const hasTag = (sake: Made, ...tags: MethodTag[]): boolean =>
  tags.some((tag) => sake.tags.includes(tag));

const UNUSUAL: MethodTag[] = ['sparkling', 'nigori', 'koshu', 'taru', 'kijoshu'];

export const oddityOf = (sake: Made): MethodTag | undefined => UNUSUAL.find((tag) => hasTag(sake, tag));

/** What the way a sake was made suggests about it, beyond its place on the flavour map. */
export function characterOf(sake: Made): Character | null {
  if (oddityOf(sake)) return 'unusual';
  if (hasTag(sake, 'kimoto', 'yamahai')) return 'mellow';
  if (sake.style === 'other') return null;
  return sake.style === 'ginjo' || sake.style === 'daiginjo' ? 'fruity' : 'mellow';
}
