import {coordinatesSchema, type Coordinates} from './schemas';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
/** Captures the sign, degrees, minutes, seconds and hemisphere. */
const ANGLE = String.raw`([-+]?)(${NUMBER})(?:°(?: ?(${NUMBER})['′](?: ?(${NUMBER})["″])?)?)?(?: ?([nsew]|[сювз]\.? ?[шд]\.?))?`;
const GROUPS_PER_ANGLE = 5;
const COORDINATES = new RegExp(`^${ANGLE}(?: ?[,;] ?| )${ANGLE}$`);
/** In "55,79" and "55,79,49" a comma may be a decimal mark or the separator. */
const AMBIGUOUS_COMMAS = /^[-+]?\d+,\d+(,\d+)?$/;
const NEGATIVE_HEMISPHERE = /^[swюз]/;
/** About one metre. */
const FRACTION_DIGITS = 5;

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function parseAngle([
  sign,
  degrees,
  minutes,
  seconds,
  hemisphere = '',
]: string[]): number {
  const angle =
    parseDecimal(degrees) +
    parseDecimal(minutes) / 60 +
    parseDecimal(seconds) / 3600;
  return sign === '-' || NEGATIVE_HEMISPHERE.test(hemisphere) ? -angle : angle;
}

/** Reads a latitude and a longitude as maps apps copy them: "55.79, 49.11", "55,79 49,11", 55°47'25"N 49°06'53"E. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = text
    .toLowerCase()
    .replace(/[−–]/g, '-')
    .replace(/[\s()[\]]+/g, ' ')
    .trim();
  const groups = COORDINATES.exec(normalizedText)?.slice(1);
  if (!groups || AMBIGUOUS_COMMAS.test(normalizedText)) {
    return null;
  }
  const coordinates = {
    lat: parseAngle(groups.slice(0, GROUPS_PER_ANGLE)),
    lng: parseAngle(groups.slice(GROUPS_PER_ANGLE)),
  };
  return coordinatesSchema.safeParse(coordinates).data ?? null;
}

export function formatCoordinates({lat, lng}: Coordinates): string {
  return [lat, lng]
    .map(angle => Number(angle.toFixed(FRACTION_DIGITS)))
    .join(', ');
}
