import {
  NO_CLUB_FILTERS,
  filterClubs,
  hasActiveFilters,
} from '@finalka/domain/clubs/catalogue';
import {useNavigation, useRoute} from '@react-navigation/native';
import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SearchField} from '../../components/SearchField';
import {MainTabScreen} from '../../components/shared/MainTabScreen';
import {useClubCatalogue} from '../../hooks/useClubs';
import type {TabScreenProps} from '../../navigation/types';
import {ClubList} from './catalogue/ClubList';
import {FilterChips} from './catalogue/FilterChips';
import {useDevicePosition} from './catalogue/useDevicePosition';
import {ViewToggle, type CatalogueView} from './catalogue/ViewToggle';
import {ClubsMap} from './map/ClubsMap';

export function ClubsScreen(): ReactElement {
  const {t} = useTranslation();
  const route = useRoute<TabScreenProps<'Clubs'>['route']>();
  const navigation = useNavigation<TabScreenProps<'Clubs'>['navigation']>();
  const {position, refreshPosition} = useDevicePosition();
  const catalogueQuery = useClubCatalogue();
  const view = route.params?.view === 'map' ? 'map' : 'list';
  const [filters, setFilters] = useState(NO_CLUB_FILTERS);
  // Keeps typing responsive while 500 clubs are filtered and clustered.
  const appliedFilters = useDeferredValue(filters);
  const clubs = useMemo(
    () => filterClubs(catalogueQuery.data ?? [], appliedFilters, position),
    [catalogueQuery.data, appliedFilters, position],
  );
  const setView = (value: CatalogueView): void =>
    navigation.setParams({view: value});
  const resetFilters = (): void => setFilters(NO_CLUB_FILTERS);

  return (
    <MainTabScreen title={t('common.tabs.clubs')} body="fixed">
      <View className="gap-1 px-5 pt-4">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchField
              label={t('clubs.catalogue.search')}
              value={filters.searchText}
              onChangeText={searchText => setFilters({...filters, searchText})}
            />
          </View>
          <ViewToggle value={view} onChange={setView} />
        </View>
        <FilterChips
          clubs={catalogueQuery.data}
          filters={filters}
          hasPosition={position !== null}
          onChange={setFilters}
        />
      </View>
      {view === 'list' || !catalogueQuery.data ? (
        <ClubList
          query={catalogueQuery}
          clubs={clubs}
          filters={appliedFilters}
          onRefresh={refreshPosition}
          onResetFilters={resetFilters}
        />
      ) : (
        <ClubsMap
          clubs={clubs}
          isFiltered={hasActiveFilters(appliedFilters)}
          onResetFilters={resetFilters}
          onShowList={() => setView('list')}
        />
      )}
    </MainTabScreen>
  );
}
