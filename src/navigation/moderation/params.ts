export type ModerationParamList = {
  Reports: undefined;
  UserSearch: undefined;
  ModerationLog: undefined;
  BlockedUsers: undefined;
};
