import { brewing } from './brewing';
import { designations } from './designations';
import { flavours } from './flavours';
import { ingredients } from './ingredients';
import { methods } from './methods';
import { serving } from './serving';
import { table } from './table';

export const TERM_GROUPS = { designations, flavours, methods, ingredients, brewing, serving, table };
export type TermGroup = keyof typeof TERM_GROUPS;
export const TERM_GROUP_IDS = Object.keys(TERM_GROUPS) as TermGroup[];

/** A designation, a method or a temperature has the same id here as in the catalogue. */
export const TERMS = {
  ...designations,
  ...flavours,
  ...methods,
  ...ingredients,
  ...brewing,
  ...serving,
  ...table,
};
export type TermId = keyof typeof TERMS;
export const TERM_IDS = Object.keys(TERMS) as TermId[];

/** A variety's own entry, or the one on sake rice in general. */
export const termOfRice = ({ nameJa }: { nameJa: string }): TermId =>
  TERM_IDS.find((id) => id in ingredients && TERMS[id].nameJa === nameJa) ?? 'rice';
