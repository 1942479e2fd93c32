import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { CodesListener } from './types';

// A new array would rebuild the output, and with it the camera session, on every render.
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Android reads codes with ML Kit. */
export const useQrOutput = (onCodes: CodesListener): CameraOutput =>
  useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(barcodes) {
      if (barcodes.length > 0) onCodes(barcodes.map(({ rawValue }) => rawValue ?? ''));
    },
    // This reports one unreadable frame, and the next is already on its way.
    onError: () => undefined,
  });
