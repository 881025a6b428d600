export type ProfileParamList = {
  EditProfile: undefined;
  Settings: undefined;
  AddContact: undefined;
};
