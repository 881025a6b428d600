import type {Language} from '@finalka/domain/common/language';
import {TOP_RANK_LIMIT} from '@finalka/domain/players/achievements';
import type {SeasonSummary} from '@finalka/domain/rating/schemas';
import type {ServerContext} from '../context';
import {requireRow} from '../database/rows';
import {findStanding} from './standings';

export async function getSeasonSummary(
  context: ServerContext,
  seasonId: string,
  userId: string,
  language: Language,
): Promise<SeasonSummary> {
  const {sql} = context;
  const [standing, cutoffRows, chart] = await Promise.all([
    findStanding(context, {seasonId, userId, language, includesCityRank: true}),
    sql<{cutoffPoints: number}[]>`
      select coalesce((
        select points from standings where season_id = seasons.id
        order by sort_key offset ${TOP_RANK_LIMIT - 1} limit 1
      ), 0) as cutoff_points
      from seasons where id = ${seasonId}`,
    sql<SeasonSummary['chart']>`
      select start_at, sum(points) over (order by start_at, tournaments.id) as total_points
      from registrations join tournaments on tournaments.id = registrations.tournament_id
      where user_id = ${userId} and season_id = ${seasonId} and place is not null and points is not null
      order by start_at, tournaments.id`,
  ]);
  const {cutoffPoints} = requireRow(cutoffRows, 'season_not_found');
  const points = standing?.points ?? 0;
  const isInTop100 =
    standing !== null && points > 0 && standing.rank <= TOP_RANK_LIMIT;
  return {
    standing,
    chart,
    pointsToTop100: isInTop100 ? 0 : cutoffPoints - points + 1,
  };
}
