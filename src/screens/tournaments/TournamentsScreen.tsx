import {toClubTime} from '@finalka/domain/common/clubTime';
import CalendarSearch from 'iconsax-react-nativejs/dist/esm/CalendarSearch';
import {useEffect, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ClubTodayCard} from '../../components/manage/ClubTodayCard';
import {PagedList} from '../../components/PagedList';
import {MainTabScreen} from '../../components/shared/MainTabScreen';
import {SkeletonList} from '../../components/Skeleton';
import {ScheduleRow} from '../../components/tournaments/ScheduleRow';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {usePassesQuery} from '../../hooks/usePasses';
import {useScheduleRefresh} from '../../hooks/useScheduleRefresh';
import {useServerNow} from '../../hooks/useServerNow';
import {useCity} from '../../hooks/useSystem';
import {useSchedule} from '../../hooks/useTournaments';
import {
  resetScheduleFilters,
  setScheduleFilters,
  useScheduleFilterStore,
} from '../../store/scheduleFilterStore';
import {loadLazily} from '../../utils/loadLazily';
import {NextPassCard} from './components/NextPassCard';
import {ScheduleFilterBar} from './components/ScheduleFilterBar';

const DEFAULT_TIME_ZONE = 'Europe/Moscow';

const ModeratorLinks = loadLazily(
  async () =>
    (await import('../../components/moderation/ModeratorLinks')).ModeratorLinks,
);

export function TournamentsScreen(): ReactElement {
  const {t} = useTranslation();
  const now = useServerNow();
  const {city, days, buyIn} = useScheduleFilterStore();
  const user = useCurrentUser().data;
  const homeCity = useCity(user?.cityId).data;
  const today = toClubTime(
    now,
    (city ?? homeCity)?.timeZone ?? DEFAULT_TIME_ZONE,
  ).day;
  const filters = {cityId: city?.id, ...days, ...buyIn};
  const hasFilters = Object.values(filters).some(value => value !== undefined);
  const scheduleQuery = useSchedule(filters);
  const {refetch: refetchPasses} = usePassesQuery();
  useScheduleRefresh();

  // Filters are saved, and last week's dates would match nothing.
  useEffect(() => {
    if (days.to !== undefined && days.to < today) {
      setScheduleFilters({days: {}});
    }
  }, [days.to, today]);

  return (
    <MainTabScreen title={t('common.tabs.tournaments')} body="fixed">
      <PagedList
        query={scheduleQuery}
        getKey={tournament => tournament.id}
        renderItem={(tournament, index, tournaments) => (
          <ScheduleRow
            tournament={tournament}
            previous={tournaments[index - 1]}
            now={now}
          />
        )}
        header={
          <>
            {user?.role === 'moderator' && (
              // A chunk that fails to download must not crash the schedule.
              <ErrorBoundary fallback={null}>
                <ModeratorLinks showsOnlyPending />
              </ErrorBoundary>
            )}
            {user?.clubId && <ClubTodayCard clubId={user.clubId} now={now} />}
            <NextPassCard now={now} />
            <ScheduleFilterBar today={today} />
          </>
        }
        skeleton={<SkeletonList count={5} itemClassName="h-28" />}
        empty={
          <EmptyState
            icon={CalendarSearch}
            title={t('tournaments.schedule.empty')}
            hint={t(
              hasFilters
                ? 'tournaments.schedule.filteredHint'
                : 'tournaments.schedule.unfilteredHint',
            )}
            action={{
              label: t('common.reset'),
              onPress: hasFilters
                ? resetScheduleFilters
                : () => scheduleQuery.refetch(),
            }}
          />
        }
        onRefresh={refetchPasses}
      />
    </MainTabScreen>
  );
}
