import {loadLazily} from '../../utils/loadLazily';
import type {ScreenTable} from '../types';
import type {RatingParamList} from './params';

export const ratingScreens: ScreenTable<RatingParamList> = {
  Achievements: {
    path: 'achievements',
    component: loadLazily(
      () => import('../../screens/players/AchievementsScreen'),
      'AchievementsScreen',
    ),
  },
  History: {
    path: 'history',
    component: loadLazily(
      () => import('../../screens/players/HistoryScreen'),
      'HistoryScreen',
    ),
  },
  PlayerCard: {
    path: 'players/:userId',
    component: loadLazily(
      () => import('../../screens/players/PlayerCardScreen'),
      'PlayerCardScreen',
    ),
  },
  Seasons: {
    path: 'seasons',
    component: loadLazily(
      () => import('../../screens/seasons/SeasonsScreen'),
      'SeasonsScreen',
    ),
  },
  SeasonForm: {
    path: 'seasons/edit',
    component: loadLazily(
      () => import('../../screens/seasons/SeasonFormScreen'),
      'SeasonFormScreen',
    ),
  },
  Results: {
    path: 'tournaments/:tournamentId/results',
    component: loadLazily(
      () => import('../../screens/results/ResultsScreen'),
      'ResultsScreen',
    ),
  },
  ResultCorrection: {
    path: 'tournaments/:tournamentId/correction',
    component: loadLazily(
      () => import('../../screens/results/ResultCorrectionScreen'),
      'ResultCorrectionScreen',
    ),
  },
};
