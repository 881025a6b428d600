import {DAY_MS} from '@finalka/domain/common/duration';
import type {Job} from '../jobs/job';

export const sweepAuthJob: Job = {
  name: 'sweep_auth',
  schedule: '7 * * * *',
  async run({sql, clock}) {
    const now = clock.now();
    // An expired code is kept for as long as the daily limits count it.
    await sql`delete from verification_codes where created_at <= ${new Date(now.getTime() - DAY_MS)}`;
    await sql`delete from sessions where expires_at <= ${now}`;
  },
};
