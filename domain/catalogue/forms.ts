import type { InferType } from 'yup';
import type { Bilingual } from '../language';
import { servingList } from '../menu/offers';
import type { Offer } from '../menu/records';
import type { InputOf } from '../operations';
import { flag, shape, text, whole } from '../schema';
import { toHalfWidth } from '../text';
import type { Instant } from '../time';
import { SERVING_FIELDS } from './edits';
import {
  BLANK_SAKE,
  breweryFields,
  changesIn,
  foundedRange,
  requiredName,
  sakeFields,
  sameFieldsOf,
  TEXT_LIMITS,
  type BreweryFields,
  type SakeFields,
} from './fields';
import { photoEdit } from './operations';
import type { Sake } from './records';

/** The sizes that most bars pour: a taster, half a gō, a glass and one gō. */
export const USUAL_SIZES = [60, 90, 120, 180];

// A new size starts with its boxes empty.
const filledIn = { message: 'common.problems.required', test: (value: number | null) => value !== null };

export const sakeForm = sakeFields.shape({
  nameJa: requiredName,
  rice: text(0, TEXT_LIMITS.rice)
    .nullable()
    .transform((rice: string | null) => rice || null),
  servings: servingList().of(
    shape({
      ...SERVING_FIELDS,
      servingMl: SERVING_FIELDS.servingMl.nullable().test(filledIn),
      priceJpy: SERVING_FIELDS.priceJpy.nullable().test(filledIn),
      /** The size whose servings are counted now. Made another size, it needs a count of its own. */
      countedMl: SERVING_FIELDS.servingMl.nullable(),
      openingStock: SERVING_FIELDS.openingStock.nullable().when(['countedMl', 'servingMl'], {
        is: (countedMl: number | null, servingMl: number | null) =>
          countedMl !== null && countedMl !== servingMl,
        then: (schema) => schema.test(filledIn),
      }),
    }),
  ),
  /** Null while the switch is untouched, and so shows what is true now. */
  onMenu: flag().nullable(),
  photo: photoEdit,
});
export type SakeForm = InferType<typeof sakeForm>;

export const breweryForm = (now: Instant) =>
  breweryFields.shape({ nameJa: requiredName, founded: whole(...foundedRange(now)).nullable() });

export const sakeFormOf = (sake: Sake | undefined, offer: Offer | undefined): SakeForm => ({
  ...BLANK_SAKE,
  ...(sake && sameFieldsOf<SakeFields>(sake, BLANK_SAKE)),
  servings: (offer?.items ?? []).map(({ id, servingMl, priceJpy }) => ({
    id,
    servingMl,
    priceJpy,
    countedMl: offer?.stockMl === null ? servingMl : null,
    openingStock: null,
  })),
  // Whoever gives a sake its first price usually means to sell it.
  onMenu: offer?.items.length ? null : true,
  photo: null,
});

const UUID_LENGTH = 36;

/** Only what was changed since the editor opened. */
export function sakeEditOf(sakeId: string, opened: SakeForm, saved: SakeForm): InputOf<'saveSake'> {
  const { servings, onMenu, photo, ...fields } = saved;
  const revised = servings.flatMap(({ id, servingMl, priceJpy, openingStock }) => {
    const before = opened.servings.find((serving) => serving.id === id);
    const same = before?.servingMl === servingMl && before.priceJpy === priceJpy;
    if (same || !servingMl || !priceJpy) return [];
    // A changed size is a new thing to sell, so that no cart or cancelled order takes it for the old one.
    const isResized = before && before.servingMl !== servingMl;
    return {
      id: isResized ? `${id.slice(0, UUID_LENGTH)}-${servingMl}` : id,
      servingMl,
      priceJpy,
      openingStock: openingStock ?? 0,
    };
  });
  const removed = opened.servings.filter(
    ({ id, servingMl }) => !servings.some((kept) => kept.id === id && kept.servingMl === servingMl),
  );
  return {
    sakeId,
    fields: changesIn<SakeFields>(opened, fields),
    offer: {
      servings: revised,
      removedIds: removed.map(({ id }) => id),
      openingMl: null,
      onMenu: servings.length > 0 ? onMenu : null,
    },
    photo,
  };
}

const nameOf = ({ nameJa, nameEn }: Bilingual<'name'>): string =>
  toHalfWidth(nameJa || nameEn)
    .toLowerCase()
    .replaceAll(' ', '');

// An import could not tell such twins apart.

export const isSameBrewery = (a: BreweryFields, b: BreweryFields): boolean =>
  a.prefecture === b.prefecture && nameOf(a) === nameOf(b);

export const isSameSake = (a: SakeFields, b: SakeFields): boolean =>
  a.breweryId === b.breweryId &&
  a.designation === b.designation &&
  a.polishingRatio === b.polishingRatio &&
  nameOf(a) === nameOf(b);
