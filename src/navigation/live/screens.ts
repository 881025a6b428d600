import {loadScreen} from '../loadScreen';
import type {ScreenTable} from '../types';
import type {LiveParamList} from './params';

export const liveScreens: ScreenTable<LiveParamList> = {
  TvBoard: {
    path: 'tv/:token',
    phase: 'always',
    component: loadScreen(
      () => import('../../screens/live/TvBoardScreen/TvBoardScreen'),
      'TvBoardScreen',
    ),
  },
  ClockStructure: {
    path: 'tournaments/:tournamentId/structure',
    component: loadScreen(
      () =>
        import('../../screens/live/ClockStructureScreen/ClockStructureScreen'),
      'ClockStructureScreen',
    ),
  },
  ClubAnalytics: {
    path: 'clubs/:clubId/analytics',
    component: loadScreen(
      () => import('../../screens/analytics/ClubAnalyticsScreen'),
      'ClubAnalyticsScreen',
    ),
  },
};
