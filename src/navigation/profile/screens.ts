import {loadScreen} from '../loadScreen';
import type {ScreenTable} from '../types';
import type {ProfileParamList} from './params';

export const profileScreens: ScreenTable<ProfileParamList> = {
  EditProfile: {
    component: loadScreen(
      () => import('../../screens/profile/EditProfileScreen'),
      'EditProfileScreen',
    ),
    path: 'profile/edit',
  },
  Settings: {
    component: loadScreen(
      () => import('../../screens/profile/SettingsScreen'),
      'SettingsScreen',
    ),
    path: 'settings',
  },
  AddContact: {
    component: loadScreen(
      () => import('../../screens/profile/AddContactScreen'),
      'AddContactScreen',
    ),
    path: 'settings/contact',
  },
};
