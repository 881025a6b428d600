import {loadLazily} from '../../utils/loadLazily';
import type {ScreenTable} from '../types';
import type {AlertParamList} from './params';

export const alertScreens: ScreenTable<AlertParamList> = {
  Inbox: {
    component: loadLazily(
      () => import('../../screens/alerts/InboxScreen'),
      'InboxScreen',
    ),
    path: 'alerts',
  },
};
