import type {ScreenTable} from '../types';
import type {FloorParamList} from './params';

export const floorScreens: ScreenTable<FloorParamList> = {};
