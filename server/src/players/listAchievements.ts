import type {Language} from '@finalka/domain/common/language';
import type {Page, PageQuery} from '@finalka/domain/common/schemas';
import {ACHIEVEMENTS} from '@finalka/domain/players/achievements';
import {
  achievementCodeSchema,
  type Achievement,
} from '@finalka/domain/players/schemas';
import type {ServerContext} from '../context';
import {buildPage, decodeCursor} from '../database/pagination';
import {findLatestStanding} from './playerCard';
import {selectProgress} from './syncAchievements';

export async function listAchievements(
  context: ServerContext,
  userId: string,
  {cursor, limit}: PageQuery,
  language: Language,
): Promise<Page<Achievement>> {
  const {sql} = context;
  const codes = achievementCodeSchema.options;
  const lastCode = decodeCursor(achievementCodeSchema, cursor);
  const [counts, awards, {season, standing}] = await Promise.all([
    sql<
      {code: string; progress: number}[]
    >`${selectProgress(sql, sql`user_id = ${userId}`)}`,
    sql<{code: string; earnedAt: string; isCelebrated: boolean}[]>`
      select code, earned_at, is_celebrated from user_achievements where user_id = ${userId}`,
    findLatestStanding(context, userId, language),
  ]);
  const currentRank = season?.active && standing ? standing.rank : null;

  const achievements = codes
    .slice(lastCode ? codes.indexOf(lastCode) + 1 : 0)
    .map(code => {
      const {title, condition, target} = ACHIEVEMENTS[code];
      const count = counts.find(row => row.code === code);
      const award = awards.find(row => row.code === code);
      return {
        code,
        title: title[language],
        condition: condition[language],
        earnedAt: award?.earnedAt ?? null,
        isNew: award?.isCelebrated === false,
        progress: count ? Math.min(count.progress, target) : null,
        target,
        currentRank: code === 'top_100' ? currentRank : null,
      };
    });
  return buildPage(achievements, limit, ({code}) => code);
}
