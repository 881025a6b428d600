export type AlertParamList = {
  Inbox: undefined;
};
