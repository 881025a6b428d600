import {loadScreen} from '../loadScreen';
import type {ScreenTable} from '../types';
import type {RatingParamList} from './params';

export const ratingScreens: ScreenTable<RatingParamList> = {
  Achievements: {
    path: 'achievements',
    component: loadScreen(
      () => import('../../screens/players/AchievementsScreen'),
      'AchievementsScreen',
    ),
  },
  History: {
    path: 'history',
    component: loadScreen(
      () => import('../../screens/players/HistoryScreen'),
      'HistoryScreen',
    ),
  },
  PlayerCard: {
    path: 'players/:userId',
    component: loadScreen(
      () => import('../../screens/players/PlayerCardScreen'),
      'PlayerCardScreen',
    ),
  },
  Seasons: {
    path: 'seasons',
    component: loadScreen(
      () => import('../../screens/seasons/SeasonsScreen'),
      'SeasonsScreen',
    ),
  },
  SeasonForm: {
    path: 'seasons/edit',
    component: loadScreen(
      () => import('../../screens/seasons/SeasonFormScreen'),
      'SeasonFormScreen',
    ),
  },
  Results: {
    path: 'tournaments/:tournamentId/results',
    component: loadScreen(
      () => import('../../screens/results/ResultsScreen'),
      'ResultsScreen',
    ),
  },
  ResultCorrection: {
    path: 'tournaments/:tournamentId/correction',
    component: loadScreen(
      () => import('../../screens/results/ResultCorrectionScreen'),
      'ResultCorrectionScreen',
    ),
  },
};
