import {loadScreen} from '../loadScreen';
import type {ScreenTable} from '../types';
import type {TournamentParamList} from './params';

export const tournamentScreens: ScreenTable<TournamentParamList> = {
  TournamentDetail: {
    component: loadScreen(
      () => import('../../screens/tournaments/TournamentDetailScreen'),
      'TournamentDetailScreen',
    ),
    path: 'tournaments/:tournamentId',
  },
  // In the chunk that the first request loads, because a pass must open with no network.
  Pass: {
    component: loadScreen(
      () =>
        import(
          /* webpackChunkName: "api" */ '../../screens/tournaments/PassScreen'
        ),
      'PassScreen',
    ),
    path: 'tournaments/:tournamentId/pass',
  },
  Participants: {
    component: loadScreen(
      () => import('../../screens/tournaments/ParticipantsScreen'),
      'ParticipantsScreen',
    ),
    path: 'tournaments/:tournamentId/players',
  },
  ClubTournaments: {
    component: loadScreen(
      () => import('../../screens/manage/ClubTournamentsScreen'),
      'ClubTournamentsScreen',
    ),
    path: 'manage',
  },
  TournamentForm: {
    component: loadScreen(
      () => import('../../screens/manage/TournamentFormScreen'),
      'TournamentFormScreen',
    ),
    path: 'manage/tournament',
  },
};
