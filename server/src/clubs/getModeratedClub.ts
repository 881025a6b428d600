import type {ModeratedClub} from '@finalka/domain/clubs/schemas';
import type {Language} from '@finalka/domain/common/language';
import type {Person} from '@finalka/domain/common/person';
import {selectPersonColumns} from '../account/personColumns';
import type {ServerContext} from '../context';
import {requireRow} from '../database/rows';
import {getClub, matchFutureTournaments} from './queries';

export async function getModeratedClub(
  {sql, clock}: ServerContext,
  clubId: string,
  language: Language,
): Promise<ModeratedClub> {
  const club = await getClub(sql, clubId);
  const [people, tournamentCounts] = await Promise.all([
    sql<(Person & {clubId: string | null})[]>`
      select ${selectPersonColumns(sql, language)}, club_id from users
      where club_id = ${clubId} or id = ${club.requesterId}
      order by users.display_name, id`,
    sql<{count: number}[]>`
      select count(*) from tournaments
      where club_id = ${clubId} and ${matchFutureTournaments(sql, clock.now())}`,
  ]);
  return {
    ...club,
    requester:
      people.find(person => person.userId === club.requesterId) ?? null,
    admins: people.filter(person => person.clubId === clubId),
    futureTournamentCount: requireRow(tournamentCounts).count,
  };
}
