import {periodUnitSchema} from '@finalka/domain/analytics/schemas';
import type {Transaction} from '../database/transaction';
import {enqueueJob, type Job} from '../jobs/job';
import {getClubAnalytics} from './getClubAnalytics';

export const refreshClubAnalyticsJob: Job<{clubId: string}> = {
  name: 'refresh_club_analytics',
  async run(context, {clubId}) {
    for (const unit of periodUnitSchema.options) {
      await getClubAnalytics(context, clubId, unit);
    }
  },
};

/** Clears the club's stored charts and enqueues their computation. Call it with each change to its results. */
export async function refreshClubAnalytics(
  transaction: Transaction,
  clubId: string,
): Promise<void> {
  await Promise.all([
    transaction.sql`
      insert into club_analytics as stored (club_id, unit, revision)
      select ${clubId}, unnest(${periodUnitSchema.options}::text[]), 1
      on conflict (club_id, unit) do update set revision = stored.revision + 1, analytics = null`,
    enqueueJob(transaction, refreshClubAnalyticsJob, {clubId}),
  ]);
}
