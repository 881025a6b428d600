import {loadScreen} from '../loadScreen';
import type {ScreenTable} from '../types';
import type {AuthParamList} from './params';

export const authScreens: ScreenTable<AuthParamList> = {
  SignIn: {
    // In the chunk that the first request loads, so that signing out works offline.
    component: loadScreen(
      () =>
        import(/* webpackChunkName: "api" */ '../../screens/auth/SignInScreen'),
      'SignInScreen',
    ),
    path: 'sign-in',
    phase: 'signedOut',
  },
  ProfileSetup: {
    component: loadScreen(
      () => import('../../screens/auth/ProfileSetupScreen'),
      'ProfileSetupScreen',
    ),
    path: 'setup',
    phase: 'profileSetup',
  },
};
