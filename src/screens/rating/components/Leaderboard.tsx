import type {Season} from '@finalka/domain/rating/schemas';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ChevronUp} from '../../../components/glyphs';
import {PagedList} from '../../../components/PagedList';
import {Skeleton} from '../../../components/Skeleton';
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
  const summaryQuery = useSeasonSummary(season.id);
  const {
    query,
    podium,
    rows,
    listRef,
    isAtTop,
    trackVisibleRows,
    showOwnRow,
    showHigherRows,
    showTop,
  } = useLeaderboard(season.id, cityId);
  const ownStanding = summaryQuery.data?.standing;
  const hasOwnRow = Boolean(
    ownStanding &&
    (cityId === undefined || cityId === ownStanding.cityId) &&
    !podium.some(({userId}) => userId === ownStanding.userId),
  );

  const ownRowButton = hasOwnRow && (
    <Button
      size="medium"
      icon={Gps}
      label={t('rating.showOwnRow')}
      onPress={showOwnRow}
    />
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
      <View className="px-5 pb-1.5 pt-3">
        {isAtTop ? (
          filters
        ) : (
          <View className="min-h-11 flex-row items-center justify-between gap-2">
            <Button
              variant="tonal"
              size="medium"
              icon={ChevronUp}
              label={t('rating.showTop')}
              className="shrink"
              onPress={showTop}
            />
            {ownRowButton}
          </View>
        )}
      </View>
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
        header={
          <>
            {summaryQuery.isLoading && (
              <Skeleton className="h-44 rounded-3xl" />
            )}
            {summaryQuery.data && (
              <SeasonSummaryCard
                season={season}
                summary={summaryQuery.data}
                action={ownRowButton}
              />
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
    </View>
  );
}
