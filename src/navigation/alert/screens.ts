import type {ScreenTable} from '../types';
import type {AlertParamList} from './params';

export const alertScreens: ScreenTable<AlertParamList> = {};
