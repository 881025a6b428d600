import type {Standing} from '@finalka/domain/rating/schemas';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RankedPlayerRow} from '../../../components/rating/RankedPlayerRow';
import {formatInteger} from '../../../utils/format';
import {joinDetails} from '../../../utils/joinDetails';

/** Under the city filter the row leads with the city rank, and the national rank replaces the city's name. */
export const StandingRow = memo(function StandingRow({
  standing,
}: {
  standing: Standing;
}): ReactElement {
  const {t} = useTranslation();
  const {rank, cityRank, city, wins, played, points} = standing;
  const details = [
    cityRank === null
      ? city
      : t('rating.nationalRank', {rank: formatInteger(rank)}),
    wins > 0
      ? t('rating.winCount', {count: wins})
      : t('rating.tournamentCount', {count: played}),
  ];
  return (
    <RankedPlayerRow
      player={standing}
      rank={cityRank ?? rank}
      points={points}
      subtitle={joinDetails(details)}
    />
  );
});
