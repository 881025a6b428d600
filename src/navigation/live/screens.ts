import type {ScreenTable} from '../types';
import type {LiveParamList} from './params';

export const liveScreens: ScreenTable<LiveParamList> = {};
