import type { Prefecture } from '../../catalogue/places';
import type { Brewery, Sake } from '../../catalogue/records';
import type { Words } from '../../language';
import type { TermId } from '../glossary';
import type { PictureName } from './pictures';

export type Several<Item> = readonly [Item, ...Item[]];

/** One thing to look at in a figure. */
export interface Exhibit {
  name: Words;
  text: Words;
}

export type LabelPart = 'brand' | 'designation' | 'method' | 'polishing' | 'smv' | 'abv' | 'maker';

export type Figure =
  | { kind: 'gallery' | 'steps'; exhibits: Several<Exhibit & { picture: PictureName }> }
  | { kind: 'map'; exhibits: Several<Exhibit & { prefectures: Prefecture[] }> }
  | { kind: 'label'; parts: Record<LabelPart, Exhibit & { printed: string }> }
  | { kind: 'temperatures'; stops: Several<{ celsius: number; term: TermId }> }
  | { kind: 'polishing' };

export type FigureOf<Kind extends Figure['kind']> = Figure & { kind: Kind };

export interface Passage {
  heading: Words;
  text: Words;
  figure?: Figure;
}

export interface Quiz {
  question: Words;
  choices: Words[];
  /** The index of the right choice. */
  answer: number;
  because: Words;
}

/** A kind of sake that shows the lesson's point, to be looked for on tonight's menu. */
export interface Example {
  why: Words;
  fits: (sake: Sake, brewery: Brewery | undefined) => boolean;
}

export interface Lesson {
  /** Part of the lesson's address, and of guests' stored progress. */
  id: string;
  picture: PictureName;
  title: Words;
  summary: Words;
  passages: Passage[];
  quizzes: Quiz[];
  examples: Example[];
  terms: TermId[];
}
