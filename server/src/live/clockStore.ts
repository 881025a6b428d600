import type {TournamentClock} from '@finalka/domain/live/schemas';
import type {Transaction} from '../database/transaction';
import {publishTournamentChange} from './publishTournamentChange';

export async function findClock(
  {sql}: Transaction,
  tournamentId: string,
): Promise<TournamentClock | null> {
  const [clock = null] = await sql<TournamentClock[]>`
    select structure, anchor from tournament_clocks where tournament_id = ${tournamentId}`;
  return clock;
}

/** Writes a locked tournament's clock and notifies its watchers. Null removes the clock. */
export async function saveClock(
  {sql}: Transaction,
  tournamentId: string,
  clock: TournamentClock | null,
): Promise<void> {
  if (clock) {
    await sql`
      insert into tournament_clocks (tournament_id, structure, anchor)
      values (${tournamentId}, ${sql.json(clock.structure)}, ${sql.json(clock.anchor)})
      on conflict (tournament_id) do update set structure = excluded.structure, anchor = excluded.anchor`;
  } else {
    await sql`delete from tournament_clocks where tournament_id = ${tournamentId}`;
  }
  await publishTournamentChange(sql, tournamentId, {isUrgent: true});
}
