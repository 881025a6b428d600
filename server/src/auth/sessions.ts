import {ApiError} from '@finalka/domain/api/errors';
import type {TokenPair} from '@finalka/domain/auth/schemas';
import {DAY_MS} from '@finalka/domain/common/duration';
import {CLOSE_CODES} from '@finalka/domain/socket/frames';
import type {Config} from '../config';
import type {ServerContext} from '../context';
import {requireRow} from '../database/rows';
import {runTransaction, type Transaction} from '../database/transaction';
import {publishMessages} from '../socket/bus';
import type {Caller} from './accessTokens';
import {areHashesEqual, createKeyedHash} from './keyedHash';

const IDLE_LIFETIME_MS = 180 * DAY_MS;
const ABSOLUTE_LIFETIME_DAYS = 730;

function createRefreshToken(
  config: Config,
  sessionId: string,
  generation: number,
): string {
  const hash = createKeyedHash(config, ['refresh', sessionId, generation]);
  return `${sessionId}.${generation}.${hash}`;
}

function parseRefreshToken(
  config: Config,
  refreshToken: string,
): {sessionId: string; generation: number} {
  const [sessionId = '', generationText] = refreshToken.split('.');
  const generation = Number(generationText);
  if (
    !areHashesEqual(
      createRefreshToken(config, sessionId, generation),
      refreshToken,
    )
  ) {
    throw new ApiError('unauthorized');
  }
  return {sessionId, generation};
}

function getIdleExpiry(now: Date): Date {
  return new Date(now.getTime() + IDLE_LIFETIME_MS);
}

export async function createSession(
  {sql, now, config}: Transaction,
  userId: string,
): Promise<{sessionId: string; refreshToken: string}> {
  const {sessionId} = requireRow(
    await sql<{sessionId: string}[]>`
      insert into sessions (user_id, created_at, expires_at)
      values (${userId}, ${now}, ${getIdleExpiry(now)})
      returning id as session_id`,
  );
  return {sessionId, refreshToken: createRefreshToken(config, sessionId, 0)};
}

/** Ends the sessions and closes their sockets on every server. */
export async function revokeSessions(
  {sql}: Transaction,
  sessionIds: string[],
): Promise<void> {
  await sql`delete from sessions where id = any(${sessionIds})`;
  await publishMessages(
    sql,
    sessionIds.map(id => ({
      topic: `session:${id}`,
      closeCode: CLOSE_CODES.sessionRevoked,
    })),
  );
}

/**
 * A token of generation N always yields generation N + 1, so a retry or a parallel refresh gets the
 * same successor. Once N + 1 has been used, N counts as stolen and revokes the session.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<TokenPair> {
  const {sql, clock, config, accessTokens} = context;
  const {sessionId, generation} = parseRefreshToken(config, refreshToken);
  const now = clock.now();
  const [caller] = await sql<Caller[]>`
    update sessions
    set used_generation = ${generation},
      expires_at = least(${getIdleExpiry(now)}, created_at + make_interval(days => ${ABSOLUTE_LIFETIME_DAYS}))
    where id = ${sessionId} and used_generation <= ${generation} and expires_at > ${now}
    returning user_id, id as session_id`;
  if (!caller) {
    await runTransaction(context, transaction =>
      revokeSessions(transaction, [sessionId]),
    );
    throw new ApiError('unauthorized');
  }
  return {
    accessToken: accessTokens.sign(caller),
    refreshToken: createRefreshToken(config, sessionId, generation + 1),
  };
}
