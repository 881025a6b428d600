import {ApiError} from '@finalka/domain/api/errors';
import pLimit from 'p-limit';
import sharp from 'sharp';

const PHOTO_SIZE_PIXELS = 320;
const MAX_INPUT_PIXELS = 4096 * 4096;
const MAX_QUEUED_PHOTO_COUNT = 16;
const SIGNATURE_BYTE_COUNT = 12;
// JPEG, PNG, GIF and WebP. No other decoder, such as the one for SVG, ever reads an upload.
const SUPPORTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s;

// An interlaced picture is decoded whole, which takes up to 130 MB, so only one is decoded at a time.
const runExclusively = pLimit(1);
sharp.cache(false);

function rejectPhoto(): never {
  throw new ApiError('photo_invalid');
}

/** Returns a small, upright, square JPEG without metadata. */
export async function encodePhoto(base64: string): Promise<Buffer> {
  const file = Buffer.from(base64, 'base64');
  if (
    !SUPPORTED_SIGNATURE.test(file.toString('latin1', 0, SIGNATURE_BYTE_COUNT))
  ) {
    rejectPhoto();
  }
  // The size is checked below, from the header alone, to give it an error of its own.
  const image = sharp(file, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  });
  const {width, height} = await image.metadata().catch(rejectPhoto);
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError('photo_too_large');
  }
  // A sender who disconnects leaves the upload limit, but the picture stays in this queue.
  if (runExclusively.pendingCount >= MAX_QUEUED_PHOTO_COUNT) {
    throw new ApiError('service_unavailable');
  }
  return runExclusively(() =>
    image
      .resize(PHOTO_SIZE_PIXELS, PHOTO_SIZE_PIXELS)
      .flatten({background: 'white'})
      .jpeg()
      .toBuffer()
      .catch(rejectPhoto),
  );
}
