import type {CameraOutput} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

// A new array would recreate the output and restart the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Android reads codes with the bundled ML Kit model. */
export function useQrOutput(onScan: (text: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    onError: console.warn,
  });
}
