export type ModerationParamList = {
  Reports: {status?: string} | undefined;
  UserSearch: undefined;
  ModerationLog: undefined;
  BlockedUsers: undefined;
};
