import type {ModeratorAction} from '@finalka/domain/moderation/schemas';
import type {Transaction} from '../database/transaction';

interface ModeratorActionRecord {
  moderatorId: string;
  action: ModeratorAction;
  targetId: string;
  note?: string | null;
}

export async function logModeratorAction(
  {sql, now}: Transaction,
  {moderatorId, action, targetId, note = null}: ModeratorActionRecord,
): Promise<void> {
  await sql`insert into moderator_actions ${sql({moderatorId, action, targetId, note, createdAt: now})}`;
}
