import { PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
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
  // Android lends its camera app only to an app that holds the camera permission, once it has declared it.
  if (source === 'camera' && Platform.OS === 'android')
    await PermissionsAndroid.request('android.permission.CAMERA');
  const { didCancel, errorCode, assets } = await (source === 'camera' ? launchCamera : launchImageLibrary)(
    SHRUNKEN,
  );
  if (didCancel) return null;
  const base64 = assets?.[0]?.base64;
  if (!base64) throw new Error(`No photo was picked: ${errorCode}`);
  return base64;
}
