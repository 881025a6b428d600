export type TournamentParamList = {
  TournamentDetail: {tournamentId: string};
  Pass: {tournamentId: string};
  ClubTournaments: undefined;
  TournamentForm: {tournamentId?: string; copyOfId?: string} | undefined;
};
