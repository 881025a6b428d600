import {loadScreen} from '../loadScreen';
import type {ScreenTable} from '../types';
import type {ChatParamList} from './params';

export const chatScreens: ScreenTable<ChatParamList> = {
  ClubChat: {
    path: 'clubs/:clubId/chat',
    component: loadScreen(
      () => import('../../screens/chat/ClubChatScreen'),
      'ClubChatScreen',
    ),
  },
};
