import {loadScreen} from '../loadScreen';
import type {ScreenTable} from '../types';
import type {ModerationParamList} from './params';

export const moderationScreens: ScreenTable<ModerationParamList> = {
  Reports: {
    path: 'moderation/reports',
    component: loadScreen(
      () => import('../../screens/moderation/ReportsScreen'),
      'ReportsScreen',
    ),
  },
  UserSearch: {
    path: 'moderation/users',
    component: loadScreen(
      () => import('../../screens/moderation/UserSearchScreen'),
      'UserSearchScreen',
    ),
  },
  ModerationLog: {
    path: 'moderation/log',
    component: loadScreen(
      () => import('../../screens/moderation/ModerationLogScreen'),
      'ModerationLogScreen',
    ),
  },
  BlockedUsers: {
    path: 'profile/blocked',
    component: loadScreen(
      () => import('../../screens/moderation/BlockedUsersScreen'),
      'BlockedUsersScreen',
    ),
  },
};
