export type ClubParamList = {
  ClubDetail: {clubId: string; tab?: string};
  WriteReview: {clubId: string};
  /** Edits the club `clubId`, corrects the request `requestId`, or makes a new request. */
  ClubForm: {clubId?: string; requestId?: string} | undefined;
  ClubRequests: undefined;
  ClubsQueue: {status?: string} | undefined;
  ClubModeration: {clubId: string};
};
