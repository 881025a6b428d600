import {launchImageLibrary} from 'react-native-image-picker';
import {PHOTO_JPEG_QUALITY, PHOTO_MAX_SIDE_PX} from '../shared/photoOptions';
import type {PickedPhoto} from '../types/pickers';

export async function pickPhoto(): Promise<PickedPhoto | null> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: PHOTO_MAX_SIDE_PX,
    maxHeight: PHOTO_MAX_SIDE_PX,
    quality: PHOTO_JPEG_QUALITY,
    includeBase64: true,
    // Converts HEIC to JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (response.didCancel) {
    return null;
  }
  const asset = response.assets?.[0];
  if (!asset?.uri || !asset.base64) {
    throw new Error(
      `Image picker failed: ${response.errorMessage ?? response.errorCode ?? 'no image data'}`,
    );
  }
  return {uri: asset.uri, base64: asset.base64};
}
