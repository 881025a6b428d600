/** Normalizes letter case, ё, hyphens, quotes and spacing. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/[\s\-‐–—"'«»“”„’]+/g, ' ')
    .trim();
}

export function matchesSearch(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}
