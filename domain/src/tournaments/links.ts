/** The tournament's page in the web app. */
export function buildTournamentUrl(
  publicUrl: string,
  tournamentId: string,
): string {
  return `${publicUrl}/tournaments/${tournamentId}`;
}
