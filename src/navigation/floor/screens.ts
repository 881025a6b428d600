import {loadLazily} from '../../utils/loadLazily';
import type {ScreenTable} from '../types';
import type {FloorParamList} from './params';

export const floorScreens: ScreenTable<FloorParamList> = {
  Scanner: {
    component: loadLazily(
      () => import('../../screens/floor/ScannerScreen/ScannerScreen'),
      'ScannerScreen',
    ),
    path: 'scanner',
  },
  LiveControl: {
    component: loadLazily(
      () => import('../../screens/floor/LiveControlScreen/LiveControlScreen'),
      'LiveControlScreen',
    ),
    path: 'tournaments/:tournamentId/control',
  },
  FloorLog: {
    component: loadLazily(
      () => import('../../screens/floor/FloorLogScreen'),
      'FloorLogScreen',
    ),
    path: 'tournaments/:tournamentId/log',
  },
};
