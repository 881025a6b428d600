// The rating rules are restated here, so that the audit does not share a mistake with the server.
import {FINAL_TABLE_SIZE, type Night} from './night';
import type {Person} from './people';

interface Result {
  player: Person;
  tournamentId: string;
  place: number;
  points: number;
}

interface Standing {
  userId: string;
  rank: number;
  points: number;
  played: number;
  wins: number;
  finalTables: number;
}

export function recountResults({
  tournamentId,
  checkedInPlayers,
}: Night): Result[] {
  const playerCount = checkedInPlayers.length;
  return checkedInPlayers.map((player, index) => {
    const place = index + 1;
    const points =
      Math.round((100 * (playerCount - place + 1)) / playerCount) +
      (place === 1 ? 20 : 0) +
      (place <= FINAL_TABLE_SIZE ? 10 : 0);
    return {player, tournamentId, place, points};
  });
}

export function recountStandings(nights: Night[]): Standing[] {
  const allResults = nights.flatMap(recountResults);
  return [...new Set(allResults.map(({player}) => player))]
    .map(player => {
      const results = allResults.filter(result => result.player === player);
      return {
        userId: player.id,
        tieBreakKey: player.createdAt + player.id,
        points: results.reduce((sum, {points}) => sum + points, 0),
        played: results.length,
        wins: results.filter(({place}) => place === 1).length,
        finalTables: results.filter(({place}) => place <= FINAL_TABLE_SIZE)
          .length,
      };
    })
    .sort(
      (first, second) =>
        second.points - first.points ||
        second.wins - first.wins ||
        first.played - second.played ||
        (first.tieBreakKey < second.tieBreakKey ? -1 : 1),
    )
    .map((standing, index) => ({...standing, rank: index + 1}));
}
