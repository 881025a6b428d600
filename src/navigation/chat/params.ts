export type ChatParamList = {
  ClubChat: {clubId: string};
};
