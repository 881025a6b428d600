import {PHOTO_JPEG_QUALITY, PHOTO_MAX_SIDE_PX} from '../shared/photoOptions';
import type {PickedPhoto} from '../types/pickers';

function selectImageFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  // Safari fires no change event on a detached input.
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

async function decodeImage(file: File): Promise<ImageBitmap> {
  try {
    // Applies the EXIF orientation by default.
    return await createImageBitmap(file);
  } catch (cause) {
    throw new Error(`File "${file.name}" is not a decodable image`, {cause});
  }
}

function encodeJpegDataUrl(image: ImageBitmap): string {
  const scale = Math.min(
    1,
    PHOTO_MAX_SIDE_PX / Math.max(image.width, image.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('Canvas 2D context is unavailable');
  }
  // JPEG would turn transparent pixels black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY);
}

export async function pickPhoto(): Promise<PickedPhoto | null> {
  const file = await selectImageFile();
  if (!file) {
    return null;
  }
  const image = await decodeImage(file);
  const uri = encodeJpegDataUrl(image);
  image.close();
  return {uri, base64: uri.slice(uri.indexOf(',') + 1)};
}
