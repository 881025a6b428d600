import {ApiError} from '@finalka/domain/api/errors';
import {MINUTE_MS} from '@finalka/domain/common/duration';
import {
  seasonFormSchema,
  type Season,
  type SeasonFields,
} from '@finalka/domain/rating/schemas';
import {getSeasonEnd} from '@finalka/domain/rating/seasons';
import {randomUUID} from 'node:crypto';
import type {Transaction} from '../database/transaction';
import {enqueueJob} from '../jobs/job';
import {logModeratorAction} from '../moderation/logModeratorAction';
import {lockSeasonDates, syncTournamentSeasons} from './syncTournamentSeasons';
import {settleSeasonsJob} from './jobs';
import {getSeason} from './seasonQueries';

async function saveSeason(
  transaction: Transaction,
  id: string,
  {name, startDate, endDate}: SeasonFields,
): Promise<Season> {
  const {sql, now} = transaction;
  const [overlapping] = await sql<{name: string}[]>`
    select name from seasons
    where id <> ${id} and start_date <= ${endDate} and end_date >= ${startDate}
    order by start_date limit 1`;
  if (overlapping) {
    throw new ApiError('season_overlaps', overlapping);
  }
  await sql`
    insert into seasons ${sql({id, name, startDate, endDate})}
    on conflict (id) do update
    set name = excluded.name, start_date = excluded.start_date, end_date = excluded.end_date`;
  await syncTournamentSeasons(transaction);

  // A tournament that is being published right now cannot see these dates, nor be seen from here.
  await enqueueJob(
    transaction,
    settleSeasonsJob,
    {},
    {runAt: new Date(now.getTime() + MINUTE_MS), key: `season_saved:${id}`},
  );
  await enqueueJob(
    transaction,
    settleSeasonsJob,
    {},
    {runAt: getSeasonEnd(endDate), key: `season_end:${id}`},
  );
  return getSeason(sql, id, now);
}

export async function createSeason(
  transaction: Transaction,
  moderatorId: string,
  fields: SeasonFields,
): Promise<Season> {
  const seasonId = randomUUID();
  await lockSeasonDates(transaction);
  await logModeratorAction(transaction, {
    moderatorId,
    action: 'create_season',
    targetId: seasonId,
  });
  return saveSeason(transaction, seasonId, fields);
}

export async function updateSeason(
  transaction: Transaction,
  moderatorId: string,
  seasonId: string,
  changes: Partial<SeasonFields>,
): Promise<Season> {
  await lockSeasonDates(transaction);
  const season = await getSeason(transaction.sql, seasonId, transaction.now);
  const fields = {...season, ...changes};
  if (!seasonFormSchema.safeParse(fields).success) {
    throw new ApiError('season_ends_before_start');
  }
  await logModeratorAction(transaction, {
    moderatorId,
    action: 'update_season',
    targetId: seasonId,
  });
  return saveSeason(transaction, seasonId, fields);
}
