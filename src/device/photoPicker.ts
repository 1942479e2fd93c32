import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import { PHOTO_LIMITS } from '../../domain/catalogue/operations';

export type PhotoSource = 'camera' | 'library';

const SHRUNKEN: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PHOTO_LIMITS.pixels,
  maxHeight: PHOTO_LIMITS.pixels,
  quality: PHOTO_LIMITS.quality,
  includeBase64: true,
  // An iPhone then hands over JPEG, not HEIC.
  assetRepresentationMode: 'compatible',
};

/** A shrunken photo in base64, or null if none was chosen. Rejects if the camera or the picture cannot be opened. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  // The picker never asks. Without the permission, it fails on Android and shows a black viewfinder on iOS.
  if (source === 'camera' && !(await VisionCamera.requestCameraPermission()))
    throw new Error('The camera was refused');
  const { didCancel, errorCode, assets } = await (source === 'camera' ? launchCamera : launchImageLibrary)(
    SHRUNKEN,
  );
  if (didCancel) return null;
  const base64 = assets?.[0]?.base64;
  if (!base64) throw new Error(`No photo was picked: ${errorCode}`);
  return base64;
}
