export type TournamentParamList = {
  TournamentDetail: {tournamentId: string};
  Pass: {tournamentId: string};
  Participants: {tournamentId: string};
  ClubTournaments: undefined;
  TournamentForm: {tournamentId?: string; copyOfId?: string} | undefined;
};
