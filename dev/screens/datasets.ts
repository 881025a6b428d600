import type {ServerContext} from '../../server/src/context';
import {runTransaction} from '../../server/src/database/transaction';
import {rebuildDerivedTables} from '../../server/src/results/rebuildDerivedTables';

const PADDING = ' Межрегиональный чемпионат Поволжья';

/** Pads each text to the maximum length of its column, and sets the maximum buy-in and capacity. */
export function applyLongestValues(context: ServerContext): Promise<void> {
  return runTransaction(context, async transaction => {
    const {sql} = transaction;
    await sql`update users set display_name = rpad(display_name, 30, ' Константинопольская-Щукина')`;
    await sql`update seasons set name = rpad(name, 40, ${PADDING})`;
    await sql`update reviews set text = rpad(text, 1000, ${PADDING})`;
    await sql`update messages set text = rpad(text, 1000, ${PADDING})`;
    await sql`
      update clubs set name = rpad(name, 60, ${PADDING}), address_text = rpad(address_text, 200, ${PADDING}),
        hours = rpad(hours, 200, ${PADDING}), status_reason = rpad(status_reason, 500, ${PADDING})`;
    await sql`
      update tournaments set title = rpad(title, 80, ${PADDING}), description = rpad(description, 2000, ${PADDING}),
        buy_in = 1000000, capacity = 500`;
    await rebuildDerivedTables(transaction);
  });
}

/** Leaves only the accounts and the approved clubs. */
export async function eraseActivity({sql}: ServerContext): Promise<void> {
  // Unlike truncation, a deletion fires the trigger that updates the clubs' star counts.
  await sql`delete from reviews`;
  await sql`
    truncate seasons, tournaments, results, standings, club_standings, player_statistics, user_achievements,
      club_analytics, favourites, messages, report_cases, blocks, moderator_actions, alerts cascade`;
  await sql`delete from clubs where status <> 'verified'`;
}
