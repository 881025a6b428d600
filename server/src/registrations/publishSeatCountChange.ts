import type {ServerContext} from '../context';
import {publishTournamentChange} from '../live/publishTournamentChange';

const BATCH_WINDOW_MS = 200;

const pendingIdsByServer = new WeakMap<ServerContext, Set<string>>();

/**
 * Tells a tournament's watchers of new registrations, at most once per window. A NOTIFY inside each
 * registration would serialise their commits, and make every watcher refetch once per player.
 */
export function publishSeatCountChange(
  context: ServerContext,
  tournamentId: string,
): void {
  const pendingIds = pendingIdsByServer.get(context) ?? new Set();
  if (pendingIds.has(tournamentId)) {
    return;
  }
  pendingIdsByServer.set(context, pendingIds.add(tournamentId));
  setTimeout(() => {
    pendingIds.delete(tournamentId);
    publishTournamentChange(context.sql, tournamentId).catch((error: unknown) =>
      context.log.warn(
        {err: error, tournamentId},
        'Failed to publish a seat count change',
      ),
    );
  }, BATCH_WINDOW_MS).unref();
}
