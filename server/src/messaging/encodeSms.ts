import {randomInt} from 'node:crypto';

// Lengths are in UTF-16 code units.
const MAX_SINGLE_MESSAGE_LENGTH = 70;
const MAX_PART_LENGTH = 67;
const UCS2_DATA_CODING = 8;
const USER_DATA_HEADER_FLAG = 0x40;
/** The header's length, then the id and the length of the concatenation element (3GPP TS 23.040). */
const CONCATENATION_HEADER_PREFIX = [5, 0, 3];

interface SmsPart {
  data_coding: number;
  esm_class: number;
  short_message: Buffer;
}

function encodeUcs2(text: string): Buffer {
  return Buffer.from(text, 'utf16le').swap16();
}

/** Never splits a surrogate pair. */
function splitText(text: string): string[] {
  const parts: string[] = [];
  let currentPart = '';
  for (const character of text) {
    if (currentPart.length + character.length > MAX_PART_LENGTH) {
      parts.push(currentPart);
      currentPart = '';
    }
    currentPart += character;
  }
  return [...parts, currentPart];
}

/** Returns the `submit_sm` fields of each part of `text`. */
export function encodeSms(text: string): SmsPart[] {
  if (text.length <= MAX_SINGLE_MESSAGE_LENGTH) {
    return [
      {
        data_coding: UCS2_DATA_CODING,
        esm_class: 0,
        short_message: encodeUcs2(text),
      },
    ];
  }
  const messageReference = randomInt(256);
  const parts = splitText(text);
  return parts.map((part, index) => ({
    data_coding: UCS2_DATA_CODING,
    esm_class: USER_DATA_HEADER_FLAG,
    short_message: Buffer.concat([
      Buffer.from([
        ...CONCATENATION_HEADER_PREFIX,
        messageReference,
        parts.length,
        index + 1,
      ]),
      encodeUcs2(part),
    ]),
  }));
}
