import {addDays, toClubTime} from '@finalka/domain/common/clubTime';
import type {ServerContext} from '../../server/src/context';
import {runTransaction} from '../../server/src/database/transaction';
import {rebuildDerivedTables} from '../../server/src/results/rebuildDerivedTables';
import {pickItem} from '../pickItem';
import {callHandler, type DemoUser} from './callHandler';
import content from './content.json';

const HALF_SEASON_DAYS = 45;
const SEASON_DAYS = 2 * HALF_SEASON_DAYS + 2;
const SEASON_NAMES = ['Зима', 'Весна', 'Лето', 'Осень'];

function createSeasonName(middleDay: string): string {
  // Shifted by a month, because December belongs to the next year's winter.
  const date = new Date(addDays(middleDay, 31));
  return `${pickItem(SEASON_NAMES, Math.floor(date.getUTCMonth() / 3))} ${date.getUTCFullYear()}`;
}

/** A past and a current season, filled with finished tournaments of each club's regulars. */
export async function seedHistory(
  context: ServerContext,
  moderator: DemoUser,
): Promise<void> {
  const today = toClubTime(context.clock.now(), 'Europe/Moscow').day;
  for (const middleDay of [addDays(today, -SEASON_DAYS), today]) {
    await callHandler(context, moderator, 'createSeason', {
      body: {
        name: createSeasonName(middleDay),
        startDate: addDays(middleDay, -HALF_SEASON_DAYS),
        endDate: addDays(middleDay, HALF_SEASON_DAYS + 1),
      },
    });
  }

  await runTransaction(context, async transaction => {
    const {sql, now} = transaction;
    await sql`
      insert into tournaments (
        club_id, city_id, season_id, title, description, start_at, late_reg_end_at,
        capacity, buy_in, status, registered_count, updated_at
      )
      select clubs.id, clubs.city_id, seasons.id,
        (${content.titles}::text[])[1 + days_ago / 4 % ${content.titles.length}], ${content.description},
        start_at, start_at + interval '2 hours', 27, 500 * (1 + days_ago % 3), 'finished',
        12 + floor(random() * 12), ${now}
      from clubs
      join cities on cities.id = clubs.city_id
      cross join generate_series(2, ${SEASON_DAYS + HALF_SEASON_DAYS}::integer, 4) as days_ago
      join seasons on ${today}::date - days_ago between start_date and end_date
      cross join timezone(cities.time_zone, ${today}::date - days_ago + time '19:00') as start_at`;
    await sql`
      insert into registrations (tournament_id, user_id, token, state, registered_at, checked_in_at, place, final_table)
      select tournaments.id, user_id, md5(random()::text), 'checked_in', start_at, start_at, place, place <= 6
      from tournaments, lateral (
        select user_id, row_number() over (order by random()) as place
        from favourites where favourites.club_id = tournaments.club_id
      ) as players
      where place <= registered_count`;
    await rebuildDerivedTables(transaction);
  });
}
