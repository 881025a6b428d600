import {PassScreen} from '../../screens/tournaments/PassScreen';
import {loadLazily} from '../../utils/loadLazily';
import type {ScreenTable} from '../types';
import type {TournamentParamList} from './params';

export const tournamentScreens: ScreenTable<TournamentParamList> = {
  TournamentDetail: {
    component: loadLazily(
      () => import('../../screens/tournaments/TournamentDetailScreen'),
      'TournamentDetailScreen',
    ),
    path: 'tournaments/:tournamentId',
  },
  // Imported eagerly, because a pass must open with no network.
  Pass: {component: PassScreen, path: 'tournaments/:tournamentId/pass'},
  Participants: {
    component: loadLazily(
      () => import('../../screens/tournaments/ParticipantsScreen'),
      'ParticipantsScreen',
    ),
    path: 'tournaments/:tournamentId/players',
  },
  ClubTournaments: {
    component: loadLazily(
      () => import('../../screens/manage/ClubTournamentsScreen'),
      'ClubTournamentsScreen',
    ),
    path: 'manage',
  },
  TournamentForm: {
    component: loadLazily(
      () => import('../../screens/manage/TournamentFormScreen'),
      'TournamentFormScreen',
    ),
    path: 'manage/tournament',
  },
};
