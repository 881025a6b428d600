import {randomInt} from 'node:crypto';
import type {Queryable} from '../database/connect';
import type {Transaction} from '../database/transaction';
import {appendLogEntry} from '../floor/actionLog';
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

/** Gives a locked tournament that has no link this `token`, or deletes its link when `token` is null. */
export async function saveBoardToken(
  {sql}: Transaction,
  tournamentId: string,
  token: string | null,
): Promise<void> {
  await (token
    ? sql`insert into board_links (tournament_id, token) values (${tournamentId}, ${token})`
    : sql`delete from board_links where tournament_id = ${tournamentId}`);
  // After a deletion, open boards first refetch, which fails, and then lose their subscription.
  await publishTournamentChange(sql, tournamentId, {isUrgent: true});
  await publishMessages(sql, [
    {topic: getBoardTopic(tournamentId), accessChange: {}},
  ]);
}

export async function createBoardLink(
  transaction: Transaction,
  tournamentId: string,
  actorId: string,
): Promise<{token: string}> {
  await lockTournament(transaction, tournamentId);
  const existingToken = await findBoardToken(transaction.sql, tournamentId);
  if (existingToken) {
    return {token: existingToken};
  }
  const token = generateToken();
  await saveBoardToken(transaction, tournamentId, token);
  await appendLogEntry(transaction, {
    tournamentId,
    actorId,
    kind: 'board_link_create',
    scope: 'board',
    undoData: {previousBoardToken: null},
  });
  return {token};
}

export async function revokeBoardLink(
  transaction: Transaction,
  tournamentId: string,
  actorId: string,
): Promise<void> {
  await lockTournament(transaction, tournamentId);
  const token = await findBoardToken(transaction.sql, tournamentId);
  if (!token) {
    return;
  }
  await saveBoardToken(transaction, tournamentId, null);
  await appendLogEntry(transaction, {
    tournamentId,
    actorId,
    kind: 'board_link_revoke',
    scope: 'board',
    undoData: {previousBoardToken: token},
  });
}
