import type {AlertState} from '@finalka/domain/alerts/rules';
import type {Alert} from '@finalka/domain/alerts/schemas';
import {formatAlert, type AlertFacts} from '@finalka/domain/alerts/text';
import type {Language} from '@finalka/domain/common/language';
import type {Queryable, SqlFragment} from '../database/connect';

export interface AlertRow extends AlertState, AlertFacts {
  id: string;
  sequenceNumber: number;
  userId: string;
  language: Language;
  clubId: string;
  isRead: boolean;
  copyDueAt: string | null;
}

export function selectAlerts(sql: Queryable): SqlFragment {
  return sql`
    select alerts.*, users.language, cities.time_zone,
      clubs.id as club_id, clubs.name as club_name,
      tournaments.title as tournament_title, tournaments.status as tournament_status,
      tournaments.start_at as current_start_at, tournaments.late_reg_end_at,
      registrations.state as registration_state,
      registrations.final_table is true as is_at_final_table
    from alerts
    join users on users.id = alerts.user_id
    join tournaments on tournaments.id = alerts.tournament_id
    join clubs on clubs.id = tournaments.club_id
    join cities on cities.id = tournaments.city_id
    left join registrations
      on registrations.tournament_id = alerts.tournament_id and registrations.user_id = alerts.user_id`;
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
    ...formatAlert(row, language),
  };
}
