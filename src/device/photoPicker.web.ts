import { getDocumentAsync } from 'expo-document-picker';
import { PHOTO_LIMITS } from '../../domain/catalogue/operations';
import { colors } from '../theme';
import type * as native from './photoPicker';

/** A browser has one chooser, which on a phone offers the camera too. */
export const pickPhoto: typeof native.pickPhoto = async () => {
  const file = (await getDocumentAsync({ type: 'image/*', base64: false })).assets?.[0]?.file;
  if (!file) return null;
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_LIMITS.pixels / Math.max(picture.width, picture.height));
  const [width, height] = [Math.ceil(picture.width * scale), Math.ceil(picture.height * scale)];

  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw');
  // JPEG has no transparency.
  pen.fillStyle = colors.stage;
  pen.fillRect(0, 0, width, height);
  pen.drawImage(picture, 0, 0, width, height);
  return canvas.toDataURL('image/jpeg', PHOTO_LIMITS.quality).replace(/^[^,]*,/, '');
};
