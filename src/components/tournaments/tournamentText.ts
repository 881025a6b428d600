import {toClubTime} from '@finalka/domain/common/clubTime';
import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {t} from 'i18next';
import {
  formatClubDate,
  formatDay,
  formatDayHeading,
  formatRoubles,
  formatZonedTime,
} from '../../utils/format';

export function getStartDay({startAt, timeZone}: TournamentSummary): string {
  return toClubTime(startAt, timeZone).day;
}

/** "Today, 7 January", or the full date in another year. */
export function formatStartDay(
  tournament: TournamentSummary,
  now: Date,
): string {
  const day = getStartDay(tournament);
  const today = toClubTime(now, tournament.timeZone).day;
  const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
  return isCurrentYear ? formatDayHeading(day, today) : formatDay(day, 'year');
}

/** "19:00", with the zone when the device's differs. */
export function formatStartTime({
  startAt,
  timeZone,
}: TournamentSummary): string {
  return formatZonedTime(startAt, timeZone);
}

/** "7 January, 19:00". */
export function formatStart(tournament: TournamentSummary): string {
  return `${formatClubDate(tournament.startAt, tournament.timeZone)}, ${formatStartTime(tournament)}`;
}

export function formatBuyIn(buyIn: number): string {
  return buyIn === 0 ? t('tournaments.noBuyIn') : formatRoubles(buyIn);
}

export function formatSeatCount({
  registeredCount,
  capacity,
}: TournamentSummary): string {
  return t('common.countOfTotal', {value: registeredCount, total: capacity});
}
