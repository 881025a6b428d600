import {loadLazily} from '../../utils/loadLazily';
import type {ScreenTable} from '../types';
import type {ChatParamList} from './params';

export const chatScreens: ScreenTable<ChatParamList> = {
  ClubChat: {
    path: 'clubs/:clubId/chat',
    component: loadLazily(
      () => import('../../screens/chat/ClubChatScreen'),
      'ClubChatScreen',
    ),
  },
};
