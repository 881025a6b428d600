import {readFileSync} from 'node:fs';
import sharp from 'sharp';

export interface IconStyle {
  /** The side of mark.svg, in percent of the icon's side. */
  markSize: number;
  /** Corner radius of the dark tile in percent. Without it the background is transparent. */
  tileRadius?: number;
  isMonochrome?: boolean;
}

const TILE_COLOR = '#16181b';
const MARK_SVG = readFileSync(new URL('mark.svg', import.meta.url), 'utf8');

/** Returns a square PNG of `size` pixels. */
export function renderIcon(style: IconStyle, size: number): Promise<Buffer> {
  const {markSize, tileRadius, isMonochrome} = style;
  const offset = (100 - markSize) / 2;
  const mark = isMonochrome
    ? MARK_SVG.replaceAll(/#[\da-f]{6}/g, '#ffffff')
    : MARK_SVG;
  const tile =
    tileRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${tileRadius}" fill="${TILE_COLOR}"/>`;
  const image = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
        ${tile}
        <g transform="translate(${offset} ${offset}) scale(${markSize / 100})">${mark}</g>
      </svg>`,
    ),
  );
  // The App Store rejects a full-bleed icon that has an alpha channel.
  return (tileRadius === 0 ? image.removeAlpha() : image)
    .png({compressionLevel: 9})
    .toBuffer();
}
