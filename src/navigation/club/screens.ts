import {loadLazily} from '../../utils/loadLazily';
import type {ScreenTable} from '../types';
import type {ClubParamList} from './params';

export const clubScreens: ScreenTable<ClubParamList> = {
  ClubDetail: {
    component: loadLazily(
      () => import('../../screens/clubs/ClubDetailScreen'),
      'ClubDetailScreen',
    ),
    path: 'clubs/:clubId',
  },
  WriteReview: {
    component: loadLazily(
      () => import('../../screens/reviews/WriteReviewScreen'),
      'WriteReviewScreen',
    ),
    path: 'clubs/:clubId/review',
  },
  ClubForm: {
    component: loadLazily(
      () => import('../../screens/clubs/ClubFormScreen'),
      'ClubFormScreen',
    ),
    path: 'club-form',
  },
  ClubRequests: {
    component: loadLazily(
      () => import('../../screens/clubs/ClubRequestsScreen'),
      'ClubRequestsScreen',
    ),
    path: 'club-requests',
  },
  ClubsQueue: {
    component: loadLazily(
      () => import('../../screens/clubs/ClubsQueueScreen'),
      'ClubsQueueScreen',
    ),
    path: 'moderation/clubs',
  },
  ClubModeration: {
    component: loadLazily(
      () => import('../../screens/clubs/ClubModerationScreen'),
      'ClubModerationScreen',
    ),
    path: 'moderation/clubs/:clubId',
  },
};
