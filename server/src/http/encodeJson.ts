import {transcode} from 'node:buffer';

/** The UTF-8 JSON of `value`. For Cyrillic text, `transcode` is several times faster than `Buffer.from`. */
export function encodeJson(value: unknown): Buffer {
  return transcode(
    Buffer.from(JSON.stringify(value), 'utf16le'),
    'utf16le',
    'utf8',
  );
}
