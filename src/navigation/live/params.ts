export type LiveParamList = {
  TvBoard: {token: string};
  ClockStructure: {tournamentId: string};
  ClubAnalytics: {clubId: string; unit?: string};
};
