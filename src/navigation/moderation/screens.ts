import {loadLazily} from '../../utils/loadLazily';
import type {ScreenTable} from '../types';
import type {ModerationParamList} from './params';

export const moderationScreens: ScreenTable<ModerationParamList> = {
  Reports: {
    path: 'moderation/reports',
    component: loadLazily(
      () => import('../../screens/moderation/ReportsScreen'),
      'ReportsScreen',
    ),
  },
  UserSearch: {
    path: 'moderation/users',
    component: loadLazily(
      () => import('../../screens/moderation/UserSearchScreen'),
      'UserSearchScreen',
    ),
  },
  ModerationLog: {
    path: 'moderation/log',
    component: loadLazily(
      () => import('../../screens/moderation/ModerationLogScreen'),
      'ModerationLogScreen',
    ),
  },
  BlockedUsers: {
    path: 'profile/blocked',
    component: loadLazily(
      () => import('../../screens/moderation/BlockedUsersScreen'),
      'BlockedUsersScreen',
    ),
  },
};
