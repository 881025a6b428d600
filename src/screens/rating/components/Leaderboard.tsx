import type {Season} from '@finalka/domain/rating/schemas';
import ArrowUp2 from 'iconsax-react-nativejs/dist/esm/ArrowUp2';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {PagedList} from '../../../components/PagedList';
import {Skeleton} from '../../../components/Skeleton';
import {useTabBarInset} from '../../../components/TabBar';
import {useSeasonSummary} from '../../../hooks/useRating';
import {useLeaderboard} from '../hooks/useLeaderboard';
import {Podium} from './Podium';
import {SeasonSummaryCard} from './SeasonSummaryCard';
import {StandingRow} from './StandingRow';

interface LeaderboardProps {
  season: Season;
  cityId: number | undefined;
  filters: ReactNode;
  onClearCity: () => void;
}

export function Leaderboard({
  season,
  cityId,
  filters,
  onClearCity,
}: LeaderboardProps): ReactElement {
  const {t} = useTranslation();
  const tabBarInset = useTabBarInset();
  const summaryQuery = useSeasonSummary(season.id);
  const {
    query,
    podium,
    rows,
    listRef,
    isOwnRowOutOfView,
    isFarFromTop,
    trackVisibleRows,
    showOwnRow,
    showHigherRows,
    showTop,
  } = useLeaderboard(season.id, cityId);
  const ownStanding = summaryQuery.data?.standing;
  const hasOwnRow = Boolean(
    ownStanding && (cityId === undefined || cityId === ownStanding.cityId),
  );

  const emptyState = cityId ? (
    <EmptyState
      icon={Cup}
      title={t('rating.emptyCity')}
      action={{label: t('common.reset'), onPress: onClearCity}}
    />
  ) : (
    <EmptyState
      icon={Cup}
      title={t('rating.empty')}
      hint={t('rating.emptyHint')}
    />
  );

  return (
    <View className="flex-1">
      <PagedList
        ref={listRef}
        query={query}
        items={rows}
        isGrouped
        getKey={standing => standing.userId}
        renderItem={standing => <StandingRow standing={standing} />}
        isItemHighlighted={standing => standing.userId === ownStanding?.userId}
        onViewableItemsChanged={trackVisibleRows}
        onRefresh={summaryQuery.refetch}
        empty={podium.length === 0 && emptyState}
        // Lets the last row scroll clear of the floating buttons.
        footer={<View className="h-14" />}
        header={
          <>
            {filters}
            {summaryQuery.isLoading && (
              <Skeleton className="h-44 rounded-3xl" />
            )}
            {summaryQuery.data && (
              <SeasonSummaryCard season={season} summary={summaryQuery.data} />
            )}
            {podium.length > 0 && <Podium standings={podium} />}
            {query.hasPreviousPage && (
              <Button
                variant="tonal"
                label={t('rating.showHigher')}
                isLoading={query.isFetchingPreviousPage}
                onPress={showHigherRows}
              />
            )}
          </>
        }
      />
      <View
        className="absolute flex-row items-center gap-2 self-center"
        style={{bottom: tabBarInset}}>
        {isFarFromTop && (
          <IconButton
            variant="inverse"
            icon={ArrowUp2}
            iconVariant="Linear"
            label={t('rating.showTop')}
            onPress={showTop}
          />
        )}
        {hasOwnRow && isOwnRowOutOfView && (
          <Button
            size="medium"
            icon={Gps}
            label={t('rating.showOwnRow')}
            onPress={showOwnRow}
          />
        )}
      </View>
    </View>
  );
}
