import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../../components/EmptyState';
import {RankedPlayerRow} from '../../../../components/rating/RankedPlayerRow';
import {SectionHeader} from '../../../../components/SectionHeader';
import {useClubLeaders} from '../../../../hooks/useRating';
import {useUserId} from '../../../../store/sessionStore';
import {joinDetails} from '../../../../utils/joinDetails';
import type {ClubSection} from './types';

export function useLeaderSection(
  clubId: string,
  isSelected: boolean,
): ClubSection {
  const {t} = useTranslation();
  const ownUserId = useUserId();
  const query = useClubLeaders(isSelected ? clubId : null);
  const season = query.data?.season;
  const leaders = query.data?.items ?? [];

  return {
    query,
    isGrouped: true,
    isItemHighlighted: row => row.key === ownUserId,
    header: season && leaders.length > 0 && (
      <SectionHeader
        variant="subtle"
        title={t('rating.clubLeaders.title', {name: season.name})}
      />
    ),
    items: leaders.map(leader => ({
      key: leader.userId,
      content: (
        <RankedPlayerRow
          player={leader}
          rank={leader.rank}
          points={leader.points}
          subtitle={joinDetails([
            t('rating.tournamentCount', {count: leader.played}),
            leader.wins > 0 && t('rating.winCount', {count: leader.wins}),
          ])}
        />
      ),
    })),
    empty: (
      <EmptyState
        icon={Cup}
        title={t('rating.clubLeaders.empty')}
        hint={t('rating.clubLeaders.emptyHint')}
      />
    ),
  };
}
