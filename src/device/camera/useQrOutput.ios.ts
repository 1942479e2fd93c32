import { isScannedCode, useObjectOutput, type ScannedObjectType } from 'react-native-vision-camera';
import type * as android from './useQrOutput';

const TYPES: ScannedObjectType[] = ['qr'];

/** iOS reads codes itself. ML Kit is not linked there, because it cannot be built for Apple-silicon simulators. */
export const useQrOutput: typeof android.useQrOutput = (onCodes) =>
  useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      const codes = objects.filter(isScannedCode).map(({ value }) => value ?? '');
      if (codes.length > 0) onCodes(codes);
    },
  });
