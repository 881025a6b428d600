import {ApiError} from '../api/errors';
import type {Tournament, TournamentStatus} from '../tournaments/schemas';
import {isTerminalStatus} from '../tournaments/status';
import type {Floor, FloorPlayer} from './schemas';

export function isCheckedIn(player: FloorPlayer): boolean {
  return player.state === 'checked_in';
}

export function isInPlay(player: FloorPlayer): boolean {
  return isCheckedIn(player) && player.place === null;
}

/** N in the points formula. It counts people, so a re-entry does not add to it. */
export function countCheckedIn(floor: Floor): number {
  return floor.players.filter(isCheckedIn).length;
}

export function findPlayer(
  floor: Floor,
  userId: string | null | undefined,
): FloorPlayer | undefined {
  return floor.players.find(player => player.userId === userId);
}

export function requirePlayer(floor: Floor, userId: string): FloorPlayer {
  const player = findPlayer(floor, userId);
  if (!player) {
    throw new ApiError('player_not_registered');
  }
  return player;
}

export function requireCheckedInPlayer(
  floor: Floor,
  userId: string,
): FloorPlayer {
  const player = requirePlayer(floor, userId);
  if (!isCheckedIn(player)) {
    throw new ApiError('player_not_checked_in', {
      displayName: player.displayName,
    });
  }
  return player;
}

export function requirePlayerInPlay(floor: Floor, userId: string): FloorPlayer {
  const player = requireCheckedInPlayer(floor, userId);
  if (player.place !== null) {
    throw new ApiError('player_eliminated', {
      displayName: player.displayName,
      place: player.place,
    });
  }
  return player;
}

/** Applies the patch that `getPatch` returns. Other players keep their object identity. */
export function updatePlayers(
  floor: Floor,
  getPatch: (player: FloorPlayer) => Partial<FloorPlayer> | false | undefined,
): Floor {
  const players = floor.players.map(player => {
    const patch = getPatch(player);
    return patch ? {...player, ...patch} : player;
  });
  return {...floor, players};
}

export function updatePlayer(
  floor: Floor,
  userId: string,
  patch: Partial<FloorPlayer>,
): Floor {
  return updatePlayers(floor, player => player.userId === userId && patch);
}

export function setStatus(floor: Floor, status: TournamentStatus): Floor {
  return {...floor, tournament: {...floor.tournament, status}};
}

export function isAwaitingStart({status}: Pick<Tournament, 'status'>): boolean {
  return status === 'scheduled' || status === 'registration_closed';
}

export function assertFloorOpen(tournament: Tournament): void {
  if (isTerminalStatus(tournament.status)) {
    throw new ApiError(
      tournament.status === 'cancelled'
        ? 'tournament_cancelled'
        : 'floor_closed',
    );
  }
}

export function startTournament(floor: Floor): Floor {
  return isAwaitingStart(floor.tournament)
    ? setStatus(floor, 'running')
    : floor;
}
