import type {ScreenTable} from '../types';
import type {TournamentParamList} from './params';

export const tournamentScreens: ScreenTable<TournamentParamList> = {};
