import {getCheckInOpensAt} from '@finalka/domain/floor/door';
import {isCheckedIn} from '@finalka/domain/floor/roster';
import type {FloorPlayer, LogEntry} from '@finalka/domain/floor/schemas';
import type {Seat} from '@finalka/domain/floor/seats';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import {hasLateRegistrationEnded} from '@finalka/domain/tournaments/status';
import {t} from 'i18next';
import type {RequestError} from '../../services/ApiClient';
import {formatClubDate, formatPlace, formatZonedTime} from '../../utils/format';
import {joinDetails} from '../../utils/joinDetails';

export function formatSeat({
  tableNumber,
  seatNumber,
}: Partial<Seat>): string | undefined {
  return tableNumber && seatNumber
    ? t('floor.seat', {tableNumber, seatNumber})
    : undefined;
}

export function describeAction(
  {
    kind,
    playerName,
    details,
  }: Pick<LogEntry, 'kind' | 'playerName' | 'details'>,
  timeZone: string,
): string {
  const {place, lateRegEndAt, tableCount, tableSize, tableNumber, playerCount} =
    details;
  if (kind === 'tables' && tableCount === 0) {
    return t('floor.log.tablesOff');
  }
  const summary = t(`floor.log.kinds.${kind}`, {
    name: playerName,
    place: place && formatPlace(place),
    time: lateRegEndAt && formatZonedTime(lateRegEndAt, timeZone),
    tables:
      tableCount && t('floor.tables.summary', {count: tableCount, tableSize}),
    tableNumber,
    playerCount,
  });
  return joinDetails([summary, formatSeat(details)]);
}

export function describePlayer(player: FloorPlayer): string {
  if (!isCheckedIn(player)) {
    return t(
      player.state === 'cancelled'
        ? 'floor.player.released'
        : 'floor.door.registered',
    );
  }
  return joinDetails([
    player.place === null
      ? (formatSeat(player) ?? t('floor.groups.inPlay'))
      : formatPlace(player.place),
    player.finalTable && t('floor.player.finalist'),
    player.reentryCount > 0 &&
      t('floor.player.reentryCount', {count: player.reentryCount}),
  ]);
}

/** What staff can do about a rejected check-in or walk-in. */
export function findAdmissionHint({code}: RequestError): string | undefined {
  const hasHint =
    code === 'pass_unknown' ||
    code === 'pass_wrong_club' ||
    code === 'pass_cancelled' ||
    code === 'check_in_closed' ||
    code === 'tournament_full';
  return hasHint ? t(`floor.scan.hints.${code}`) : undefined;
}

export function describeAdmissionError(error: RequestError): string {
  return [error.message, findAdmissionHint(error)].filter(Boolean).join('. ');
}

export function describeCheckInWindow(
  tournament: Tournament,
  now: Date,
): string {
  const {lateRegEndAt, timeZone} = tournament;
  if (now < getCheckInOpensAt(tournament)) {
    return describeCheckInOpening(tournament);
  }
  const time = formatZonedTime(lateRegEndAt, timeZone);
  return t(
    hasLateRegistrationEnded(tournament, now)
      ? 'floor.late.closedAt'
      : 'floor.late.openUntil',
    {time},
  );
}

export function describeCheckInOpening({
  startAt,
  timeZone,
}: Pick<Tournament, 'startAt' | 'timeZone'>): string {
  const opensAt = getCheckInOpensAt({startAt});
  return t('floor.scan.opensAt', {
    date: formatClubDate(opensAt, timeZone),
    time: formatZonedTime(opensAt, timeZone),
  });
}
