import {SignInScreen} from '../../screens/auth/SignInScreen';
import {loadScreen} from '../loadScreen';
import type {ScreenTable} from '../types';
import type {AuthParamList} from './params';

export const authScreens: ScreenTable<AuthParamList> = {
  SignIn: {
    // Not loaded lazily: it is a newcomer's first screen, and signing out must work offline.
    component: SignInScreen,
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
