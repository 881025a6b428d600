import type {ScreenTable} from '../types';
import type {ChatParamList} from './params';

export const chatScreens: ScreenTable<ChatParamList> = {};
