import {loadLazily} from '../../utils/loadLazily';
import type {ScreenTable} from '../types';
import type {ProfileParamList} from './params';

export const profileScreens: ScreenTable<ProfileParamList> = {
  EditProfile: {
    component: loadLazily(
      () => import('../../screens/profile/EditProfileScreen'),
      'EditProfileScreen',
    ),
    path: 'profile/edit',
  },
  Settings: {
    component: loadLazily(
      () => import('../../screens/profile/SettingsScreen'),
      'SettingsScreen',
    ),
    path: 'settings',
  },
  AddContact: {
    component: loadLazily(
      () => import('../../screens/profile/AddContactScreen'),
      'AddContactScreen',
    ),
    path: 'settings/contact',
  },
};
