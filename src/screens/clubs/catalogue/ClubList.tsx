import {
  hasActiveFilters,
  type CatalogueClub,
  type ClubFilters,
} from '@finalka/domain/clubs/catalogue';
import {useNavigation} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import Buildings2 from 'iconsax-react-nativejs/dist/esm/Buildings2';
import LocationAdd from 'iconsax-react-nativejs/dist/esm/LocationAdd';
import SearchStatus from 'iconsax-react-nativejs/dist/esm/SearchStatus';
import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {QueryList} from '../../../components/QueryList';
import {SectionHeader} from '../../../components/SectionHeader';
import {SkeletonList} from '../../../components/Skeleton';
import type {CatalogueQuery} from '../../../hooks/useClubs';
import {ClubCard} from './ClubCard';

interface ClubListProps {
  query: CatalogueQuery;
  clubs: CatalogueClub[];
  filters: ClubFilters;
  onRefresh: () => Promise<void>;
  onResetFilters: () => void;
}

export function ClubList({
  query,
  clubs,
  filters,
  onRefresh,
  onResetFilters,
}: ClubListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<CatalogueClub>>(null);
  const openRequestForm = (): void => navigation.navigate('ClubForm');

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filters]);

  function renderClub(club: CatalogueClub, index: number): ReactElement {
    const isFirstInCity =
      club.distanceKm === null && club.cityId !== clubs[index - 1]?.cityId;
    return (
      <>
        {isFirstInCity && <SectionHeader variant="subtle" title={club.city} />}
        <ClubCard club={club} />
      </>
    );
  }

  return (
    <QueryList
      ref={listRef}
      query={query}
      items={clubs}
      getKey={club => club.id}
      renderItem={renderClub}
      onRefresh={onRefresh}
      skeleton={<SkeletonList itemClassName="h-36" />}
      empty={
        hasActiveFilters(filters) ? (
          <EmptyState
            icon={SearchStatus}
            title={t('clubs.catalogue.noMatches')}
            hint={t('clubs.catalogue.noMatchesHint')}
            action={{label: t('common.reset'), onPress: onResetFilters}}
          />
        ) : (
          <EmptyState
            icon={Buildings2}
            title={t('clubs.catalogue.empty')}
            hint={t('clubs.requests.invitation')}
            action={{label: t('clubs.requests.add'), onPress: openRequestForm}}
          />
        )
      }
      footer={
        clubs.length > 0 && (
          <ListGroup>
            <ListRow
              icon={LocationAdd}
              title={t('clubs.requests.add')}
              subtitle={t('clubs.requests.invitation')}
              onPress={openRequestForm}
            />
          </ListGroup>
        )
      }
    />
  );
}
