import {useQueryClient} from '@tanstack/react-query';
import LocationSlash from 'iconsax-react-nativejs/dist/esm/LocationSlash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ClubFactsCard} from '../../components/clubs/ClubFactsCard';
import {ClubStatusNotice} from '../../components/clubs/ClubStatusNotice';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {ClubLeaders} from '../../components/rating/ClubLeaders';
import {ClubReviews} from '../../components/reviews/ClubReviews';
import {Screen} from '../../components/Screen';
import {TopTabs} from '../../components/TopTabs';
import {ClubSchedule} from '../../components/tournaments/ClubSchedule';
import {invalidateRoutes} from '../../hooks/useApi';
import {useClub} from '../../hooks/useClubs';
import {useReviews} from '../../hooks/useReviews';
import type {ScreenProps} from '../../navigation/types';
import {ClubActions} from './detail/ClubActions';
import {ClubHeading} from './detail/ClubHeading';
import {ClubMainAction} from './detail/ClubMainAction';
import {FavouriteButton} from './detail/FavouriteButton';

const TABS = ['schedule', 'reviews', 'leaders'] as const;

export function ClubDetailScreen({
  route,
  navigation,
}: ScreenProps<'ClubDetail'>): ReactElement {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const clubQuery = useClub(route.params.clubId);
  const selectedTab = TABS.find(tab => tab === route.params.tab) ?? 'schedule';
  const reviewsQuery = useReviews(
    selectedTab === 'reviews' ? route.params.clubId : null,
  );

  function loadMoreReviews(): void {
    if (reviewsQuery.hasNextPage && !reviewsQuery.isFetchNextPageError) {
      reviewsQuery.fetchNextPage({cancelRefetch: false});
    }
  }

  // A saved copy of the club outlives its suspension.
  if (clubQuery.error?.code === 'club_not_found') {
    return (
      <Screen title={t('clubs.detail.title')}>
        <EmptyState
          icon={LocationSlash}
          title={clubQuery.error.message}
          hint={t('clubs.detail.notFoundHint')}
          action={{
            label: t('clubs.detail.openCatalogue'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Clubs'}),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('clubs.detail.title')}
      hasGlow
      headerRight={
        clubQuery.data?.status === 'verified' && (
          <FavouriteButton club={clubQuery.data} />
        )
      }
      footer={
        clubQuery.data?.status === 'verified' && (
          <ClubMainAction club={clubQuery.data} />
        )
      }
      onEndReached={loadMoreReviews}
      onRefresh={() =>
        invalidateRoutes(queryClient, [
          'getClub',
          'listReviews',
          'listTournaments',
          'listClubLeaders',
        ])
      }>
      <QueryView query={clubQuery}>
        {club => (
          <>
            <ClubHeading club={club} />
            <ClubStatusNotice club={club} />
            <ClubFactsCard club={club} />
            <ClubActions club={club} />
            <TopTabs
              tabs={TABS.map(tab => ({
                value: tab,
                label: t(`clubs.detail.${tab}`),
              }))}
              value={selectedTab}
              onChange={tab => navigation.setParams({tab})}
            />
            {selectedTab === 'schedule' && <ClubSchedule clubId={club.id} />}
            {selectedTab === 'reviews' && (
              <ClubReviews club={club} reviewsQuery={reviewsQuery} />
            )}
            {selectedTab === 'leaders' && <ClubLeaders clubId={club.id} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
