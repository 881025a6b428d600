import {calculatePoints} from '@finalka/domain/rating/points';
import type {PlayerResult} from '@finalka/domain/results/schemas';
import type {ReactElement} from 'react';
import {formatPointsSum} from '../../utils/formatPointsSum';
import {RankedPlayerRow} from './RankedPlayerRow';

/** A player's place, with the sum that gives their points. */
export function ResultRow({
  result,
  playerCount,
}: {
  result: PlayerResult;
  playerCount: number;
}): ReactElement {
  const breakdown = calculatePoints({...result, playerCount});
  return (
    <RankedPlayerRow
      player={result}
      rank={result.place}
      points={result.points}
      subtitle={result.points > 0 ? formatPointsSum(breakdown) : undefined}
    />
  );
}
