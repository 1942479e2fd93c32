import type { BreweryDraft, SakeDraft } from '../../domain/catalogue/drafts';

/** An invented brewery and its sakes, each with the price of 90 ml before tax. */
export interface House {
  brewery: Partial<BreweryDraft>;
  sakes: (Partial<SakeDraft> & { glassJpy: number })[];
}
