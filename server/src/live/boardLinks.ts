import {randomInt} from 'node:crypto';
import type {Queryable} from '../database/connect';
import type {Transaction} from '../database/transaction';
import {logClockAction} from '../floor/actionLog';
import {publishMessages} from '../socket/bus';
import {lockTournament} from '../tournaments/queries';
import {
  getBoardTopic,
  publishTournamentChange,
} from './publishTournamentChange';

// About 79 random bits, without the characters that are confused when typed on a TV (0/o, 1/i/l).
const TOKEN_ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';
const TOKEN_LENGTH = 16;

function generateToken(): string {
  return Array.from({length: TOKEN_LENGTH}, () =>
    TOKEN_ALPHABET.charAt(randomInt(TOKEN_ALPHABET.length)),
  ).join('');
}

export async function findBoardToken(
  sql: Queryable,
  tournamentId: string,
): Promise<string | null> {
  const [link] = await sql<{token: string}[]>`
    select token from board_links where tournament_id = ${tournamentId}`;
  return link?.token ?? null;
}

export async function findBoardTournamentId(
  sql: Queryable,
  token: string,
): Promise<string | null> {
  const [link] = await sql<{tournamentId: string}[]>`
    select tournament_id from board_links where token = ${token}`;
  return link?.tournamentId ?? null;
}

export async function createBoardLink(
  transaction: Transaction,
  tournamentId: string,
  actorId: string,
): Promise<{token: string}> {
  const {sql} = transaction;
  await lockTournament(transaction, tournamentId);
  const existingToken = await findBoardToken(sql, tournamentId);
  if (existingToken) {
    return {token: existingToken};
  }
  const token = generateToken();
  await sql`insert into board_links (tournament_id, token) values (${tournamentId}, ${token})`;
  await logClockAction(transaction, {
    tournamentId,
    actorId,
    kind: 'board_link_create',
  });
  await publishTournamentChange(sql, tournamentId);
  return {token};
}

export async function revokeBoardLink(
  transaction: Transaction,
  tournamentId: string,
  actorId: string,
): Promise<void> {
  const {sql} = transaction;
  await lockTournament(transaction, tournamentId);
  const {count} =
    await sql`delete from board_links where tournament_id = ${tournamentId}`;
  if (count === 0) {
    return;
  }
  await logClockAction(transaction, {
    tournamentId,
    actorId,
    kind: 'board_link_revoke',
  });
  // Open boards first refetch, which fails, and then lose their subscription.
  await publishTournamentChange(sql, tournamentId, {isUrgent: true});
  await publishMessages(sql, [
    {topic: getBoardTopic(tournamentId), accessChange: {}},
  ]);
}
