export type RatingParamList = {
  Achievements: undefined;
  History: undefined;
  PlayerCard: {userId: string};
  Seasons: undefined;
  ResultCorrection: {tournamentId: string};
};
