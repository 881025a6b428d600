import type {ScreenTable} from '../types';
import type {RatingParamList} from './params';

export const ratingScreens: ScreenTable<RatingParamList> = {};
