import {
  DISTANCE_OPTIONS_KM,
  listCatalogueCities,
  type ClubFilters,
} from '@finalka/domain/clubs/catalogue';
import type {ClubSummary} from '@finalka/domain/clubs/schemas';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../../components/Chip';
import {OptionSheet} from '../../../components/OptionSheet';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {CityFilterSheet} from './CityFilterSheet';

interface FilterChipsProps {
  clubs: ClubSummary[] | undefined;
  filters: ClubFilters;
  hasPosition: boolean;
  onChange: (filters: ClubFilters) => void;
}

export function FilterChips({
  clubs,
  filters,
  hasPosition,
  onChange,
}: FilterChipsProps): ReactElement {
  const {t} = useTranslation();
  const [openSheet, setOpenSheet] = useState<'city' | 'distance' | null>(null);
  const homeCityId = useCurrentUser().data?.cityId ?? null;
  const cities = useMemo(
    () => listCatalogueCities(clubs ?? [], homeCityId),
    [clubs, homeCityId],
  );
  const selectedCity = cities.find(city => city.id === filters.cityId);
  const homeCity = cities.find(city => city.id === homeCityId);
  const distanceOptions = DISTANCE_OPTIONS_KM.map(distance => ({
    value: distance,
    label: t('clubs.catalogue.withinDistance', {distance}),
  }));
  const selectedDistance = distanceOptions.find(
    ({value}) => value === filters.maxDistanceKm,
  );

  return (
    <>
      <ChipRow>
        <Chip
          icon={Location}
          label={selectedCity?.name ?? t('common.city.all')}
          isSelected={filters.cityId !== null}
          hasDropdown
          onPress={() => setOpenSheet('city')}
        />
        {/* Without a position the list is alphabetical, so the home city can be far down. */}
        {!hasPosition && homeCity && filters.cityId === null && (
          <Chip
            label={t('clubs.catalogue.homeCity')}
            onPress={() => onChange({...filters, cityId: homeCity.id})}
          />
        )}
        {hasPosition && (
          <Chip
            label={selectedDistance?.label ?? t('clubs.catalogue.distance')}
            isSelected={filters.maxDistanceKm !== null}
            hasDropdown
            onPress={() => setOpenSheet('distance')}
          />
        )}
      </ChipRow>
      <CityFilterSheet
        isOpen={openSheet === 'city'}
        cities={cities}
        value={filters.cityId}
        onChange={cityId => onChange({...filters, cityId})}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet<number | null>
        isOpen={openSheet === 'distance'}
        title={t('clubs.catalogue.distance')}
        options={[
          ...distanceOptions,
          {value: null, label: t('clubs.catalogue.anyDistance')},
        ]}
        value={filters.maxDistanceKm}
        onChange={maxDistanceKm => onChange({...filters, maxDistanceKm})}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
