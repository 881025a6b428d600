import type {playerRoutes} from '@finalka/domain/players/routes';
import type {ServerModule} from '../serverModule';
import {listHistory} from './history';
import {listAchievements} from './listAchievements';
import {getPlayerCard} from './playerCard';

export const playerModule: ServerModule<typeof playerRoutes> = {
  routes: {
    getPlayer: (context, {params, language}) =>
      getPlayerCard(context, params.id, language),
    listMyHistory: ({sql}, {actor, query}) =>
      listHistory(sql, actor.userId, query),
    listMyAchievements: (context, {actor, query, language}) =>
      listAchievements(context, actor.userId, query, language),
    markAchievementCelebrated: ({sql}, {actor, params}) => sql`
      update user_achievements set is_celebrated = true
      where user_id = ${actor.userId} and code = ${params.code}`,
  },
};
