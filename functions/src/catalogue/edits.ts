import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { BreweryDraft, SakeDraft } from '../../../domain/catalogue/drafts';
import { editOffer, type BreweryEdit, type SakeEdit } from '../../../domain/catalogue/edits';
import { BLANK_BREWERY, BLANK_SAKE } from '../../../domain/catalogue/fields';
import type { Sake } from '../../../domain/catalogue/records';
import type { Bilingual } from '../../../domain/language';
import { dated } from '../../../domain/menu/newness';
import { emptyOffer, MAX_SERVING_SIZES } from '../../../domain/menu/offers';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import type { Transaction } from '../database';
import { readOffer, writeOffers } from '../menu/offers';
import { saveToCatalogue } from './packs';

type SakeChange = SakeEdit & {
  fields: Partial<Pick<Sake, 'photoId'>>;
  /** For a new sake whose labels are printed already. */
  qrTokens?: string[];
};

/** Twelve bytes make 16 characters that are safe in a link. */
const newQrToken = (): string => randomBytes(12).toString('base64url');

const named = <Draft extends Bilingual<'name'>>(draft: Draft): Draft =>
  draft.nameJa || draft.nameEn ? draft : refuse('name_missing');

/** A record that stays the same is not written, because every phone would fetch it again. */
const ifChanged = <Item>(before: unknown, after: Item): Item[] =>
  isDeepStrictEqual(before, after) ? [] : [after];

async function editedBrewery(tx: Transaction, { breweryId, fields }: BreweryEdit): Promise<BreweryDraft[]> {
  const stored = await tx.get('breweries', breweryId);
  return ifChanged(stored, named({ ...BLANK_BREWERY, id: breweryId, ...stored, ...fields }));
}

async function editedSake(tx: Transaction, { sakeId, fields, offer: offerEdit, qrTokens = [] }: SakeChange) {
  const [qrToken = newQrToken(), ...formerTokens] = qrTokens;
  const [stored, storedOffer = emptyOffer(sakeId)] = await Promise.all([
    tx.get('sakes', sakeId),
    readOffer(tx, sakeId),
  ]);
  const sake: SakeDraft = named({
    ...(stored ?? { ...BLANK_SAKE, id: sakeId, qrToken, photoId: null, mergedInto: null }),
    ...fields,
  });
  const offer = editOffer(storedOffer, offerEdit, sake);
  if (sake.mergedInto) refuse('not_found');
  if (!sake.breweryId) refuse('brewery_missing');
  if (offer.items.length > MAX_SERVING_SIZES) refuse('too_many_sizes', { limit: MAX_SERVING_SIZES });
  // The labels of sakes that were merged into it before it was exported.
  const duplicates = formerTokens.map((token) => ({
    ...sake,
    id: `label-${token}`,
    qrToken: token,
    archived: true,
    mergedInto: sakeId,
  }));
  return { sakes: [...ifChanged(stored, sake), ...duplicates], offers: ifChanged(storedOffer, offer) };
}

/** Lays edits over what is stored now, and creates the records that are not there yet. */
export async function applyEdits(
  tx: Transaction,
  edits: { sakes?: readonly SakeChange[]; breweries?: readonly BreweryEdit[] },
  now: Instant,
): Promise<void> {
  const [edited, editedBreweries] = await Promise.all([
    Promise.all((edits.sakes ?? []).map((edit) => editedSake(tx, edit))),
    Promise.all((edits.breweries ?? []).map((edit) => editedBrewery(tx, edit))),
  ]);
  const sakes = edited.flatMap((result) => result.sakes);
  const offers = edited.flatMap((result) => result.offers).map((offer) => dated(offer, now));
  const breweries = editedBreweries.flat();
  if (offers.length > 0) await writeOffers(tx, offers);
  if (sakes.length + breweries.length > 0) await saveToCatalogue(tx, { sakes, breweries });
}
