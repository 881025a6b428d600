import {loadScreen} from '../loadScreen';
import type {ScreenTable} from '../types';
import type {AlertParamList} from './params';

export const alertScreens: ScreenTable<AlertParamList> = {
  Inbox: {
    component: loadScreen(
      () => import('../../screens/alerts/InboxScreen'),
      'InboxScreen',
    ),
    path: 'alerts',
  },
};
