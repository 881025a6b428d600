export type LiveParamList = {
  TvBoard: {token: string};
  ClubAnalytics: {clubId: string};
};
