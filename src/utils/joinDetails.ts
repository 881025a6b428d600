/** "Kazan · 19:00". Falsy items are skipped. */
export function joinDetails(
  details: (string | false | 0 | null | undefined)[],
): string {
  return details.filter(Boolean).join(' · ');
}
