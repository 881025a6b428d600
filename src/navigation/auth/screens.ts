import type {ScreenTable} from '../types';
import type {AuthParamList} from './params';

export const authScreens: ScreenTable<AuthParamList> = {};
