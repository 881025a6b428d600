import {DAY_MS} from '@finalka/domain/common/duration';
import type {Job} from '../jobs/job';

const ALERT_RETENTION_MS = 90 * DAY_MS;

export const sweepAlertsJob: Job = {
  name: 'sweep_alerts',
  schedule: '17 * * * *',
  async run({sql, clock}) {
    const nowMs = clock.now().getTime();
    const dayAgo = new Date(nowMs - DAY_MS);
    await sql`delete from alerts where created_at < ${new Date(nowMs - ALERT_RETENTION_MS)}`;
    await sql`delete from sms_copies where sent_at < ${dayAgo}`;
    await sql`delete from device_reminders where start_at < ${dayAgo}`;
  },
};
