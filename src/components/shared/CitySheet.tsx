import {MAX_SEARCH_LENGTH} from '@finalka/domain/common/limits';
import type {City} from '@finalka/domain/system/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import {useCity, useCitySearch} from '../../hooks/useSystem';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {EmptyState} from '../EmptyState';
import {ListSheet} from '../ListSheet';
import {OptionRow} from '../OptionRow';
import {QueryView} from '../QueryView';

interface CitySheetProps {
  isOpen: boolean;
  selectedCityId: number | null | undefined;
  onSelect: (city: City) => void;
  /** Adds "All of Russia" above the cities, for a filter. */
  onClear?: () => void;
  onClose: () => void;
}

export function CitySheet({
  isOpen,
  selectedCityId,
  onSelect,
  onClear,
  onClose,
}: CitySheetProps): ReactElement {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const citiesQuery = useCitySearch(isOpen ? searchText : null);
  const homeCityId = useCurrentUser().data?.cityId;
  const pinnedCity = useCity(
    isOpen && searchText === '' ? homeCityId : null,
  ).data;
  const foundCities = citiesQuery.data?.pages.flatMap(page => page.items) ?? [];
  const cities = pinnedCity
    ? [pinnedCity, ...foundCities.filter(city => city.id !== pinnedCity.id)]
    : foundCities;

  function closeSheet(): void {
    setSearchText('');
    onClose();
  }

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('common.city.title')}
      search={{
        value: searchText,
        onChangeText: setSearchText,
        label: t('common.city.search'),
        maxLength: MAX_SEARCH_LENGTH,
      }}
      header={
        onClear &&
        searchText === '' && (
          <OptionRow
            label={t('common.city.all')}
            isSelected={!selectedCityId}
            onPress={() => {
              onClear();
              closeSheet();
            }}
          />
        )
      }
      items={cities}
      getKey={city => String(city.id)}
      renderItem={city => (
        <OptionRow
          label={city.name}
          hint={city.region === city.name ? undefined : city.region}
          isSelected={city.id === selectedCityId}
          onPress={() => {
            onSelect(city);
            closeSheet();
          }}
        />
      )}
      empty={
        <QueryView query={citiesQuery}>
          {() => (
            <EmptyState
              icon={Location}
              title={t('common.city.notFound')}
              hint={t('common.city.notFoundHint')}
            />
          )}
        </QueryView>
      }
      onEndReached={() =>
        citiesQuery.hasNextPage &&
        citiesQuery.fetchNextPage({cancelRefetch: false})
      }
    />
  );
}
