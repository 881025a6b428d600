import LocationSlash from 'iconsax-react-nativejs/dist/esm/LocationSlash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useClub} from '../../hooks/useClubs';
import type {ScreenProps} from '../../navigation/types';
import {ClubContent} from './detail/ClubContent';
import {ClubMainAction} from './detail/ClubMainAction';
import {FavouriteButton} from './detail/FavouriteButton';

export function ClubDetailScreen({
  route,
  navigation,
}: ScreenProps<'ClubDetail'>): ReactElement {
  const {t} = useTranslation();
  const clubQuery = useClub(route.params.clubId);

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
      body={clubQuery.data ? 'fixed' : 'scroll'}
      onRefresh={clubQuery.refetch}>
      <QueryView query={clubQuery}>
        {club => (
          <ClubContent
            club={club}
            requestedTab={route.params.tab}
            onSelectTab={tab => navigation.setParams({tab})}
            onRefresh={clubQuery.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
