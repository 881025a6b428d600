import type {ScreenTable} from '../types';
import type {ClubParamList} from './params';

export const clubScreens: ScreenTable<ClubParamList> = {};
