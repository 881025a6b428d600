export type ClubParamList = {
  ClubDetail: {clubId: string};
  WriteReview: {clubId: string};
  ClubForm: {clubId?: string} | undefined;
  ClubRequests: undefined;
  ClubsQueue: undefined;
};
