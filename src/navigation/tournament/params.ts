export type TournamentParamList = {
  TournamentDetail: {tournamentId: string};
  Pass: {tournamentId: string};
  Participants: {tournamentId: string};
  ClubTournaments: {period?: string} | undefined;
  TournamentForm: {tournamentId?: string; copyOfId?: string} | undefined;
};
