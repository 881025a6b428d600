import type {AlertState} from '@finalka/domain/alerts/rules';
import type {Alert} from '@finalka/domain/alerts/schemas';
import {formatAlert, type AlertFacts} from '@finalka/domain/alerts/text';
import type {Language} from '@finalka/domain/common/language';
import {buildTournamentPath} from '@finalka/domain/tournaments/links';
import type {Queryable, SqlFragment} from '../database/connect';

export type AlertRow = AlertState &
  AlertFacts & {
    id: string;
    sequenceNumber: number;
    userId: string;
    language: Language;
    clubId: string;
    isRead: boolean;
    copyDueAt: string | null;
  };

export function selectAlerts(sql: Queryable): SqlFragment {
  return sql`
    select alerts.id, alerts.sequence_number, alerts.user_id, alerts.kind, alerts.tournament_id, alerts.start_at,
      alerts.table_number, alerts.seat_number, alerts.created_at, alerts.is_read, alerts.copy_due_at,
      users.language, cities.time_zone,
      clubs.id as club_id, clubs.name as club_name, clubs.status as club_status,
      users.club_id is not distinct from clubs.id as is_club_admin,
      tournaments.title as tournament_title, tournaments.status as tournament_status,
      tournaments.start_at as current_start_at, tournaments.late_reg_end_at,
      registrations.state as registration_state,
      registrations.final_table is true as is_at_final_table
    from alerts
    join users on users.id = alerts.user_id
    left join tournaments on tournaments.id = alerts.tournament_id
    join clubs on clubs.id = coalesce(tournaments.club_id, alerts.club_id)
    join cities on cities.id = coalesce(tournaments.city_id, clubs.city_id)
    left join registrations
      on registrations.tournament_id = alerts.tournament_id and registrations.user_id = alerts.user_id`;
}

function buildAlertPath(row: AlertRow): string {
  switch (row.kind) {
    case 'club_approved':
    case 'club_suspended':
      return `/clubs/${row.clubId}`;
    case 'club_rejected':
      return '/club-requests';
    case 'club_restored':
    case 'admin_assigned':
      return '/manage';
    default:
      return buildTournamentPath(row.tournamentId);
  }
}

export function toAlert(row: AlertRow, language: Language): Alert {
  const {id, kind, tournamentId, startAt, createdAt, isRead} = row;
  return {
    id,
    kind,
    tournamentId,
    startAt,
    createdAt,
    isRead,
    path: buildAlertPath(row),
    ...formatAlert(row, language),
  };
}
