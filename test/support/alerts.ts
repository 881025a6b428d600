import {DAY_MS} from '@finalka/domain/common/duration';
import {shiftInstant} from '@finalka/domain/tournaments/times';
import {
  checkInPlayer,
  CITY_IDS,
  createClub,
  createTournament,
  createUser,
  registerPlayer,
} from './factories';
import {runDueJobs} from './runDueJobs';

/** A player who is registered for a new club's tournament. `user` overrides the `users` row. */
export async function createRegisteredPlayer(
  server,
  {user = {}, cityId = CITY_IDS.kazan, startsInMs = DAY_MS, ...fields} = {},
) {
  const club = await createClub(server, {cityId});
  const player = await createUser(server, user);
  const tournament = await createTournament(server, club, {
    startsInMs,
    ...fields,
  });
  const {token} = await registerPlayer(player, tournament);
  return {club, player, tournament, token};
}

export function moveTournament(club, tournament, offsetMs: number) {
  return club.admin.call('updateTournament', {
    params: {id: tournament.id},
    body: {startAt: shiftInstant(tournament.startAt, offsetMs)},
  });
}

export function cancelTournament(club, tournament) {
  return club.admin.call('cancelTournament', {
    params: {id: tournament.id},
    body: {},
  });
}

export async function seatAtFinalTable(club, tournament, player) {
  await checkInPlayer(club, player, tournament);
  await club.admin.call('setFinalTable', {
    params: {id: tournament.id},
    body: {userIds: [player.id]},
  });
}

export async function listAlerts(player) {
  return (await player.call('listAlerts')).items;
}

export async function listKinds(player) {
  return (await listAlerts(player)).map(alert => alert.kind);
}

export function runJobsBeforeStart(server, tournament, leadMs: number) {
  server.clock.set(shiftInstant(tournament.startAt, -leadMs));
  return runDueJobs(server);
}

export async function listAlertKinds(user) {
  return (await user.call('listAlerts')).items.map(alert => alert.kind);
}
