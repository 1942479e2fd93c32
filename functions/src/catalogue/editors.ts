import { foundedRange } from '../../../domain/catalogue/fields';
import { sakesOfBrewery } from '../../../domain/catalogue/queries';
import { refuse } from '../../../domain/refusal';
import { atomic } from '../core/handler';
import { applyEdits } from './edits';
import { storePhoto } from './photos';

export const saveSake = atomic('saveSake', async ({ sakeId, fields, offer, photo }, { tx, now }) => {
  const [stored, brewery] = await Promise.all([
    tx.get('sakes', sakeId),
    fields.breweryId && tx.get('breweries', fields.breweryId),
  ]);
  if (fields.breweryId && !brewery) refuse('brewery_missing');

  const oldPhotoId = stored?.photoId ?? null;
  let photoId = oldPhotoId;
  if (photo) photoId = photo.base64 === null ? null : storePhoto(tx, sakeId, photo.base64);
  if (oldPhotoId && oldPhotoId !== photoId) tx.delete('photos', oldPhotoId);

  await applyEdits(tx, { sakes: [{ sakeId, fields: { ...fields, photoId }, offer }] }, now);
  return null;
});

export const saveBrewery = atomic('saveBrewery', async (edit, { tx, now }) => {
  const [, thisYear] = foundedRange(now);
  if ((edit.fields.founded ?? thisYear) > thisYear) refuse('invalid_input');
  await applyEdits(tx, { breweries: [edit] }, now);
  return null;
});

export const deleteBrewery = atomic('deleteBrewery', async ({ breweryId }, { tx }) => {
  const [brewery, sakes] = await Promise.all([
    tx.get('breweries', breweryId),
    tx.list(sakesOfBrewery({ breweryId })),
  ]);
  if (sakes.some(({ mergedInto }) => !mergedInto)) refuse('brewery_in_use');
  const pack = brewery && (await tx.get('catalogue', brewery.packId));
  if (!brewery || !pack) return null;

  const breweries = pack.breweries.filter(({ id }) => id !== breweryId);
  tx.set('catalogue', brewery.packId, { ...pack, breweries });
  tx.delete('breweries', breweryId);
  return null;
});
