import type {Language} from '@finalka/domain/common/language';
import {DELETED_PLAYER_NAME} from '@finalka/domain/common/person';
import type {Page, PageQuery} from '@finalka/domain/common/schemas';
import type {
  LogDetails,
  LogEntry,
  LogKind,
} from '@finalka/domain/floor/schemas';
import type {FloorSnapshot} from '@finalka/domain/floor/undo';
import * as z from 'zod';
import type {Queryable, SqlFragment} from '../database/connect';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';
import type {WaitlistEntry} from '../registrations/waitlist';

export type UndoData =
  | {previousClock: unknown}
  | {previousBoardToken: string | null}
  | {
      snapshot: FloorSnapshot;
      /** The entry that the action took off the waiting list. */
      waitlistEntry?: WaitlistEntry;
      /** `countEarlierExits` before the action, for a player who had a place. */
      earlierExitCount?: number;
    };

interface NewLogEntry {
  tournamentId: string;
  kind: LogKind;
  scope: string;
  actorId: string;
  actionId?: string | null;
  playerId?: string;
  details?: LogDetails;
  undoData: UndoData | null;
}

export async function appendLogEntry(
  {sql, now}: Transaction,
  entry: NewLogEntry,
): Promise<number> {
  const {
    tournamentId,
    kind,
    scope,
    actorId,
    actionId = null,
    playerId = null,
    details = {},
    undoData,
  } = entry;
  const rows = await sql<{id: number}[]>`
    insert into floor_log (tournament_id, kind, scope, action_id, actor_id, player_id, details, undo_data, created_at)
    values (
      ${tournamentId}, ${kind}, ${scope}, ${actionId}, ${actorId}, ${playerId},
      ${JSON.stringify(details)}::text::jsonb, ${undoData && JSON.stringify(undoData)}::text::jsonb, ${now}
    )
    returning id`;
  return requireRow(rows).id;
}

interface RecordedAction extends Pick<LogEntry, 'id' | 'kind' | 'details'> {
  playerId: string | null;
}

/** The entries that earlier requests with this idempotency key created. */
export async function listRecordedActions(
  {sql}: Transaction,
  tournamentId: string,
  actionId: string | null | undefined,
): Promise<RecordedAction[]> {
  return actionId
    ? sql`select id, kind, details, player_id from floor_log where tournament_id = ${tournamentId} and action_id = ${actionId}`
    : [];
}

export async function isActionRecorded(
  transaction: Transaction,
  tournamentId: string,
  actionId: string | null | undefined,
): Promise<boolean> {
  return (
    (await listRecordedActions(transaction, tournamentId, actionId)).length > 0
  );
}

/** True when a later entry of the same scope as the `floor_log` row is still in effect. */
export function selectIsSuperseded(sql: Queryable): SqlFragment {
  return sql`exists (
    select from floor_log as later
    where later.tournament_id = floor_log.tournament_id and later.scope = floor_log.scope
      and later.id > floor_log.id and later.undone_at is null
  )`;
}

export async function listLogEntries(
  sql: Queryable,
  tournamentId: string,
  {cursor, limit}: PageQuery,
  language: Language,
): Promise<Page<LogEntry>> {
  const beforeId = decodeCursor(z.int(), cursor) ?? Number.MAX_SAFE_INTEGER;
  const selectName = (column: string): SqlFragment =>
    sql`(select coalesce(display_name, ${DELETED_PLAYER_NAME[language]}) from users where users.id = floor_log.${sql(column)})`;
  const rows = await sql<LogEntry[]>`
    select floor_log.id, kind, details, floor_log.created_at, undone_at,
      ${selectName('actor_id')} as actor_name,
      ${selectName('player_id')} as player_name,
      ${selectName('undone_by')} as undone_by_name,
      status not in ('finished', 'cancelled') and undo_data is not null and undone_at is null
        and not ${selectIsSuperseded(sql)} as can_undo
    from floor_log
    join tournaments on tournaments.id = floor_log.tournament_id
    where tournament_id = ${tournamentId} and floor_log.id < ${beforeId}
    order by floor_log.id desc
    ${limitToPage(sql, limit)}`;
  return buildPage(rows, limit, entry => entry.id);
}
