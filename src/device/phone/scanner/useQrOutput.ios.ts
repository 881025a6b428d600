import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** iOS reads codes with AVFoundation. ML Kit is not linked there: it has no arm64 simulator build. */
export function useQrOutput(onScan: (text: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned([object]) {
      if (object && isScannedCode(object) && object.value) {
        onScan(object.value);
      }
    },
  });
}
