import type {Club, ClubFields} from '@finalka/domain/clubs/schemas';
import {getUtcOffsetMs} from '@finalka/domain/common/clubTime';
import {hasStarted} from '@finalka/domain/tournaments/status';
import {createAlerts} from '../alerts/createAlerts';
import type {Transaction} from '../database/transaction';
import {publishTournamentChange} from '../live/publishTournamentChange';
import {findSeasonId} from '../rating/findSeasonId';
import {listRegisteredUserIds} from '../registrations/queries';
import {lockActiveTournaments} from '../tournaments/queries';
import {getClub, lockClub} from './queries';

/** Start instants are kept. Finished tournaments stay in the city where they were played. */
async function relocateTournaments(
  transaction: Transaction,
  club: Club,
): Promise<void> {
  const {sql, now} = transaction;
  const tournaments = await lockActiveTournaments(
    transaction,
    sql`tournaments.club_id = ${club.id}`,
  );
  for (const {id, startAt, timeZone} of tournaments) {
    const seasonId = await findSeasonId(transaction, startAt, club.timeZone);
    await sql`update tournaments set ${sql({cityId: club.cityId, seasonId, updatedAt: now})} where id = ${id}`;
    const hasNewClubTime =
      getUtcOffsetMs(startAt, timeZone) !==
      getUtcOffsetMs(startAt, club.timeZone);
    if (hasNewClubTime && !hasStarted({startAt}, now)) {
      await createAlerts(transaction, {
        kind: 'time_change',
        tournamentId: id,
        userIds: await listRegisteredUserIds(sql, id),
      });
    }
    await publishTournamentChange(sql, id);
  }
}

export async function updateClub(
  transaction: Transaction,
  clubId: string,
  changes: Partial<ClubFields>,
): Promise<Club> {
  const {sql} = transaction;
  const previousClub = await lockClub(transaction, clubId);
  if (Object.keys(changes).length > 0) {
    await sql`update clubs set ${sql(changes)} where id = ${clubId}`;
  }
  const club = await getClub(sql, clubId);
  if (club.cityId !== previousClub.cityId) {
    await relocateTournaments(transaction, club);
  }
  return club;
}
