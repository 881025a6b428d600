import {loadLazily} from '../../utils/loadLazily';
import type {ScreenTable} from '../types';
import type {AuthParamList} from './params';

export const authScreens: ScreenTable<AuthParamList> = {
  SignIn: {
    component: loadLazily(
      () => import('../../screens/auth/SignInScreen'),
      'SignInScreen',
    ),
    path: 'sign-in',
    phase: 'signedOut',
  },
  ProfileSetup: {
    component: loadLazily(
      () => import('../../screens/auth/ProfileSetupScreen'),
      'ProfileSetupScreen',
    ),
    path: 'setup',
    phase: 'profileSetup',
  },
};
