export type AuthParamList = {
  SignIn: undefined;
  ProfileSetup: undefined;
};
