import {ApiError} from '@finalka/domain/api/errors';
import type {ServerContext} from '../context';
import {loadActor, type Actor} from '../http/access';
import type {SocketConnection} from './connection';

/** Binds the connection to the token's session until the socket closes or the session is revoked. */
export async function authenticateConnection(
  context: ServerContext,
  connection: SocketConnection,
  accessToken: string,
): Promise<Actor> {
  const caller = context.accessTokens.verify(accessToken);
  if (connection.caller && connection.caller.sessionId !== caller.sessionId) {
    throw new ApiError('forbidden');
  }
  // Subscribing before the session is read leaves no gap in which a revocation is missed.
  connection.subscribe(`session:${caller.sessionId}`);
  const actor = await loadActor(context, caller);
  connection.subscribe(`user:${caller.userId}`);
  connection.caller = caller;
  return actor;
}
