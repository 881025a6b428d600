import {loadScreen} from '../loadScreen';
import type {ScreenTable} from '../types';
import type {ClubParamList} from './params';

export const clubScreens: ScreenTable<ClubParamList> = {
  ClubDetail: {
    component: loadScreen(
      () => import('../../screens/clubs/ClubDetailScreen'),
      'ClubDetailScreen',
    ),
    path: 'clubs/:clubId',
  },
  WriteReview: {
    component: loadScreen(
      () => import('../../screens/reviews/WriteReviewScreen'),
      'WriteReviewScreen',
    ),
    path: 'clubs/:clubId/review',
  },
  ClubForm: {
    component: loadScreen(
      () => import('../../screens/clubs/ClubFormScreen'),
      'ClubFormScreen',
    ),
    path: 'club-form',
  },
  ClubRequests: {
    component: loadScreen(
      () => import('../../screens/clubs/ClubRequestsScreen'),
      'ClubRequestsScreen',
    ),
    path: 'club-requests',
  },
  ClubsQueue: {
    component: loadScreen(
      () => import('../../screens/clubs/ClubsQueueScreen'),
      'ClubsQueueScreen',
    ),
    path: 'moderation/clubs',
  },
  ClubModeration: {
    component: loadScreen(
      () => import('../../screens/clubs/ClubModerationScreen'),
      'ClubModerationScreen',
    ),
    path: 'moderation/clubs/:clubId',
  },
};
