import type {Standing} from '@finalka/domain/rating/schemas';
import {compareRecords, type CheckResult} from './compareRecords';
import {CAPACITY} from './night';
import {recountResults, recountStandings} from './recount';
import type {Run} from './runNights';

async function checkRegistrations({
  cluster,
  nights,
}: Run): Promise<CheckResult> {
  return compareRecords(
    ['tournamentId', 'userId', 'token', 'isCancelled'],
    nights
      .flatMap(night => [...night.registrations.values()])
      .map(registration => ({
        ...registration,
        isCancelled: registration.state === 'cancelled',
      })),
    await cluster.sql`
      select tournament_id, user_id, token, state = 'cancelled' as is_cancelled
      from registrations where tournament_id = any(${nights.map(night => night.tournamentId)})`,
  );
}

async function checkCapacity({cluster, nights}: Run): Promise<CheckResult> {
  return compareRecords(
    ['tournamentId', 'seatCount', 'registeredCount'],
    nights.map(({tournamentId, checkedInPlayers}) => ({
      tournamentId,
      seatCount: CAPACITY,
      registeredCount: checkedInPlayers.length,
    })),
    await cluster.sql`
      select id as tournament_id, registered_count,
        (select count(*) from registrations where tournament_id = tournaments.id and state <> 'cancelled') as seat_count
      from tournaments where status <> 'cancelled'`,
  );
}

async function checkCheckIns({cluster, nights}: Run): Promise<CheckResult> {
  return compareRecords(
    ['tournamentId', 'userId'],
    nights.flatMap(({tournamentId, checkedInPlayers}) =>
      checkedInPlayers.map(({id}) => ({tournamentId, userId: id})),
    ),
    await cluster.sql`
      select tournament_id, user_id from floor_log join registrations using (tournament_id)
      where kind = 'check_in' and user_id = player_id and state = 'checked_in'`,
  );
}

async function checkResults({moderator, nights}: Run): Promise<CheckResult> {
  const servedResults = await Promise.all(
    nights.map(async ({tournamentId}) => {
      const {items} = await moderator.call('listResults', {
        params: {id: tournamentId},
        query: {},
      });
      return items.map(result => ({...result, tournamentId}));
    }),
  );
  return compareRecords(
    ['tournamentId', 'userId', 'place', 'points'],
    nights
      .flatMap(recountResults)
      .map(result => ({...result, userId: result.player.id})),
    servedResults.flat(),
  );
}

async function checkStandings({
  moderator,
  seasonId,
  nights,
}: Run): Promise<CheckResult> {
  async function listStandings(cursor?: string): Promise<Standing[]> {
    const {items, nextCursor} = await moderator.call('listStandings', {
      params: {id: seasonId},
      query: {cursor},
    });
    return nextCursor
      ? [...items, ...(await listStandings(nextCursor))]
      : items;
  }
  return compareRecords(
    ['userId', 'rank', 'points', 'played', 'wins', 'finalTables'],
    recountStandings(nights),
    await listStandings(),
  );
}

async function checkStoredMessages({
  cluster,
  nights,
}: Run): Promise<CheckResult> {
  return compareRecords(
    ['channelId', 'text'],
    nights.flatMap(({club, messageTexts}) =>
      messageTexts.map(text => ({channelId: club.chatChannelId, text})),
    ),
    await cluster.sql`select channel_id, text from messages`,
  );
}

async function checkDeliveredMessages({nights}: Run): Promise<CheckResult> {
  const members = nights.flatMap(({club, chatClients, messageTexts}) =>
    chatClients.map(client => ({
      clubId: club.id,
      userId: client.userId,
      messageTexts,
      receivedTexts: client.listTexts(),
    })),
  );
  return compareRecords(
    ['clubId', 'userId', 'text'],
    members.flatMap(member =>
      member.messageTexts.map(text => ({...member, text})),
    ),
    members.flatMap(member =>
      member.receivedTexts.map(text => ({...member, text})),
    ),
  );
}

async function checkAlerts({players, nights}: Run): Promise<CheckResult> {
  const inboxes = await Promise.all(
    players.map(async player => {
      const {items} = await player.call('listAlerts', {query: {limit: 100}});
      return items.map(alert => ({...alert, userId: player.id}));
    }),
  );
  return compareRecords(
    ['userId', 'tournamentId', 'kind'],
    nights.flatMap(night => night.dueAlerts),
    inboxes.flat(),
  );
}

/** SMTP cannot deliver exactly once, so a repeated mail is not a problem. */
async function checkMails({cluster, nights}: Run): Promise<CheckResult> {
  const dueMails = nights.flatMap(night => night.dueMails);
  return compareRecords(
    ['contact', 'dueAtMs'],
    dueMails,
    dueMails.filter(({contact, pattern}) =>
      cluster.mailbox
        .getMessagesTo(contact)
        .some(({text}) => pattern.test(text)),
    ),
  );
}

async function checkRecovery({cluster, network}: Run): Promise<CheckResult> {
  const problems = network.internalErrors.map(
    name => `internal error in ${name}`,
  );
  for (const {url, crashReports} of cluster.servers) {
    const response = await fetch(`${url}/health`).catch(() => null);
    problems.push(
      ...crashReports,
      ...(response?.ok ? [] : [`${url} is not healthy`]),
    );
  }
  return {expectedCount: cluster.servers.length, problems};
}

export const CHECKS = {
  Registrations: checkRegistrations,
  Capacity: checkCapacity,
  'Check-ins': checkCheckIns,
  Results: checkResults,
  Standings: checkStandings,
  'Stored messages': checkStoredMessages,
  'Delivered messages': checkDeliveredMessages,
  Alerts: checkAlerts,
  Mails: checkMails,
  Recovery: checkRecovery,
};
