import {loadScreen} from '../loadScreen';
import type {ScreenTable} from '../types';
import type {FloorParamList} from './params';

export const floorScreens: ScreenTable<FloorParamList> = {
  Scanner: {
    component: loadScreen(
      () => import('../../screens/floor/ScannerScreen/ScannerScreen'),
      'ScannerScreen',
    ),
    path: 'scanner',
  },
  LiveControl: {
    component: loadScreen(
      () => import('../../screens/floor/LiveControlScreen/LiveControlScreen'),
      'LiveControlScreen',
    ),
    path: 'tournaments/:tournamentId/control',
  },
  FloorLog: {
    component: loadScreen(
      () => import('../../screens/floor/FloorLogScreen'),
      'FloorLogScreen',
    ),
    path: 'tournaments/:tournamentId/log',
  },
};
