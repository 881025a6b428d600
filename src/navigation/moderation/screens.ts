import type {ScreenTable} from '../types';
import type {ModerationParamList} from './params';

export const moderationScreens: ScreenTable<ModerationParamList> = {};
