import {
  buildExportFileName,
  type ExportKind,
} from '@finalka/domain/analytics/exportFileName';
import {ApiError} from '@finalka/domain/api/errors';
import {formatZoneName} from '@finalka/domain/common/clubTime';
import {fillTemplate, type Language} from '@finalka/domain/common/language';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import {selectPersonColumns} from '../account/personColumns';
import type {Queryable} from '../database/connect';
import type {RouteRequest} from '../http/handlers';
import {getTournament} from '../tournaments/queries';
import {EXPORT_COLUMNS, type ExportRow} from './exportColumns';
import {formatCsv} from './formatCsv';

const nameCollator = new Intl.Collator('ru', {numeric: true});

function listRegistrations(
  sql: Queryable,
  tournament: Tournament,
  language: Language,
): Promise<ExportRow[]> {
  return sql<ExportRow[]>`
    select ${selectPersonColumns(sql, language)},
      state, registered_at, checked_in_at, table_number, seat_number, reentry_count, final_table, place, points
    from registrations join users on users.id = registrations.user_id
    where tournament_id = ${tournament.id} and state <> 'cancelled'
    order by place`;
}

async function listRosterRows(
  sql: Queryable,
  tournament: Tournament,
  language: Language,
): Promise<ExportRow[]> {
  const [registrations, waitlist] = await Promise.all([
    listRegistrations(sql, tournament, language),
    sql<ExportRow[]>`
      select ${selectPersonColumns(sql, language)}, 'waiting' as state
      from waitlist_entries join users on users.id = waitlist_entries.user_id
      where tournament_id = ${tournament.id}
      order by sequence_number`,
  ]);
  registrations.sort((first, second) =>
    nameCollator.compare(first.displayName, second.displayName),
  );
  return [...registrations, ...waitlist];
}

async function listResultRows(
  sql: Queryable,
  tournament: Tournament,
  language: Language,
): Promise<ExportRow[]> {
  if (tournament.status !== 'finished') {
    throw new ApiError('export_before_finish');
  }
  const registrations = await listRegistrations(sql, tournament, language);
  return registrations.filter(row => row.state === 'checked_in');
}

export async function exportTournament(
  sql: Queryable,
  kind: ExportKind,
  {params, language, reply}: RouteRequest<'exportRoster'>,
): Promise<string> {
  const tournament = await getTournament(sql, params.id);
  const {startAt, timeZone} = tournament;
  const listRows = kind === 'roster' ? listRosterRows : listResultRows;
  const rows = await listRows(sql, tournament, language);
  const columns = EXPORT_COLUMNS[kind];
  const zone = formatZoneName(startAt, timeZone, language);

  reply.header(
    'content-disposition',
    `attachment; filename="${buildExportFileName(kind, tournament)}"`,
  );
  return formatCsv([
    columns.map(column => fillTemplate(column.header[language], {zone})),
    ...rows.map(row =>
      columns.map(column => column.getCell(row, {language, timeZone}) ?? null),
    ),
  ]);
}
