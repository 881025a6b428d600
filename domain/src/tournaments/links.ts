export function buildTournamentPath(tournamentId: string): string {
  return `/tournaments/${tournamentId}`;
}

/** The tournament's page in the web app. */
export function buildTournamentUrl(
  publicUrl: string,
  tournamentId: string,
): string {
  return publicUrl + buildTournamentPath(tournamentId);
}
