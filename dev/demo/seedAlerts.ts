import {DAY_MS, HOUR_MS} from '@finalka/domain/common/duration';
import {createAlerts} from '../../server/src/alerts/createAlerts';
import type {ServerContext} from '../../server/src/context';
import {runTransaction} from '../../server/src/database/transaction';
import {pickItem} from '../pickItem';
import {callHandler, rewindClock, type DemoUser} from './callHandler';
import {getClubInstant, publishTournament} from './publishTournament';
import type {DemoPeople} from './seedPeople';

async function seedFinalTableAlert(
  context: ServerContext,
  player: DemoUser,
): Promise<void> {
  const [result] = await context.sql<
    {tournamentId: string; reachedAt: string}[]
  >`
    select tournament_id, checked_in_at + interval '3 hours' as reached_at from registrations
    where user_id = ${player.id} and final_table
    order by checked_in_at desc limit 1`;
  if (result) {
    const ageMs = context.clock.now().getTime() - Date.parse(result.reachedAt);
    await runTransaction(rewindClock(context, ageMs), transaction =>
      createAlerts(transaction, {
        kind: 'final_table',
        tournamentId: result.tournamentId,
        userIds: [player.id],
      }),
    );
  }
}

/** Fills the regular's inbox: a final table, a cancellation, and an unread time change. */
export async function seedAlerts(
  context: ServerContext,
  {clubs, regular}: DemoPeople,
): Promise<void> {
  const club = pickItem(clubs, 2);
  const publishOnDay = (
    title: string,
    dayOffset: number,
  ): Promise<{id: string}> =>
    publishTournament(rewindClock(context, 2 * DAY_MS), club, {
      title,
      startAt: getClubInstant(context, club, dayOffset, '18:00'),
      capacity: 18,
      buyIn: 1000,
      players: [regular, ...club.regulars.slice(0, 6)],
    });

  await callHandler(context, regular, 'addFavourite', {params: {id: club.id}});
  await seedFinalTableAlert(context, regular);
  await callHandler(
    rewindClock(context, DAY_MS),
    club.admin,
    'cancelTournament',
    {
      params: await publishOnDay('Хедз-ап лига', 2),
      body: {},
    },
  );
  await context.sql`update alerts set is_acknowledged = true, is_read = true`;
  await callHandler(
    rewindClock(context, 2 * HOUR_MS),
    club.admin,
    'updateTournament',
    {
      params: await publishOnDay('Кубок Казани', 4),
      body: {startAt: getClubInstant(context, club, 4, '19:00').toISOString()},
    },
  );
}
