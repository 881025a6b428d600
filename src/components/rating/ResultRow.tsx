import {calculatePoints} from '@finalka/domain/rating/points';
import type {PlayerResult} from '@finalka/domain/results/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RankedPlayerRow} from './RankedPlayerRow';

/** A player's place, with the sum that gives their points. */
export function ResultRow({
  result,
  playerCount,
}: {
  result: PlayerResult;
  playerCount: number;
}): ReactElement {
  const {t} = useTranslation();
  const breakdown = calculatePoints({...result, playerCount});
  const addends = (['base', 'winBonus', 'finalTableBonus'] as const)
    .filter(part => result.points > 0 && breakdown[part] > 0)
    .map(part => t(`results.sum.${part}`, {points: breakdown[part]}));
  return (
    <RankedPlayerRow
      player={result}
      rank={result.place}
      points={result.points}
      subtitle={addends.join(' + ')}
    />
  );
}
