import type {Queryable} from '../database/connect';
import {publishMessages} from '../socket/bus';

/** Tells the users' open apps to read their rating and achievements again, once the transaction commits. */
export async function publishRecordChange(
  sql: Queryable,
  userIds: string[],
): Promise<void> {
  if (userIds.length > 0) {
    await publishMessages(
      sql,
      userIds.map(userId => ({
        topic: `user:${userId}`,
        frame: {type: 'record_changed'},
      })),
    );
  }
}
