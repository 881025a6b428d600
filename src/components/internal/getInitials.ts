const LETTER_OR_DIGIT = /[\p{L}\p{Nd}]/u;

/** The first letter or digit of the first two words that have one; empty when none does. */
export function getInitials(name: string): string {
  return name
    .normalize()
    .split(/\s+/)
    .flatMap(word => LETTER_OR_DIGIT.exec(word)?.[0] ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
