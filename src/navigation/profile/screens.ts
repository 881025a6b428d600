import type {ScreenTable} from '../types';
import type {ProfileParamList} from './params';

export const profileScreens: ScreenTable<ProfileParamList> = {};
