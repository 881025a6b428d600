import {loadLazily} from '../../utils/loadLazily';
import type {ScreenTable} from '../types';
import type {LiveParamList} from './params';

export const liveScreens: ScreenTable<LiveParamList> = {
  TvBoard: {
    path: 'tv/:token',
    phase: 'always',
    component: loadLazily(
      () => import('../../screens/live/TvBoardScreen/TvBoardScreen'),
      'TvBoardScreen',
    ),
  },
  ClockStructure: {
    path: 'tournaments/:tournamentId/structure',
    component: loadLazily(
      () =>
        import('../../screens/live/ClockStructureScreen/ClockStructureScreen'),
      'ClockStructureScreen',
    ),
  },
  ClubAnalytics: {
    path: 'clubs/:clubId/analytics',
    component: loadLazily(
      () => import('../../screens/analytics/ClubAnalyticsScreen'),
      'ClubAnalyticsScreen',
    ),
  },
};
