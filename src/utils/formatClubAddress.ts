import type {Club} from '@finalka/domain/clubs/schemas';

export function formatClubAddress({city, addressText}: Club): string {
  return addressText.includes(`${city},`)
    ? addressText
    : `${city}, ${addressText}`;
}
