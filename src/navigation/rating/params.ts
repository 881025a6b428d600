export type RatingParamList = {
  Achievements: undefined;
  History: {filter?: string} | undefined;
  PlayerCard: {userId: string};
  Seasons: undefined;
  SeasonForm: {seasonId?: string} | undefined;
  Results: {tournamentId: string};
  ResultCorrection: {tournamentId: string};
};
