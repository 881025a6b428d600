import type {CatalogueCity} from '@finalka/domain/clubs/catalogue';
import {matchesSearch} from '@finalka/domain/common/searchText';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {ListSheet} from '../../../components/ListSheet';
import {OptionRow} from '../../../components/OptionRow';
import {useCity} from '../../../hooks/useSystem';

interface CityOptionProps {
  city: CatalogueCity;
  hasNamesake: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function CityOption({
  city,
  hasNamesake,
  ...option
}: CityOptionProps): ReactElement {
  const {t} = useTranslation();
  const region = useCity(hasNamesake ? city.id : null).data?.region;
  const clubCount = t('clubs.clubCount', {count: city.clubCount});
  return (
    <OptionRow
      label={city.name}
      hint={region ? `${region} · ${clubCount}` : clubCount}
      {...option}
    />
  );
}

interface CityFilterSheetProps {
  isOpen: boolean;
  cities: CatalogueCity[];
  value: number | null;
  onChange: (cityId: number | null) => void;
  onClose: () => void;
}

/** Offers only the cities that have clubs, and works offline. */
export function CityFilterSheet({
  isOpen,
  cities,
  value,
  onChange,
  onClose,
}: CityFilterSheetProps): ReactElement {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');

  function selectCity(cityId: number | null): void {
    setSearchText('');
    onChange(cityId);
    onClose();
  }

  return (
    <ListSheet
      isOpen={isOpen}
      title={t('common.city.title')}
      search={{
        label: t('common.city.search'),
        value: searchText,
        onChangeText: setSearchText,
      }}
      header={
        searchText === '' && (
          <OptionRow
            label={t('common.city.all')}
            isSelected={value === null}
            onPress={() => selectCity(null)}
          />
        )
      }
      items={cities.filter(city => matchesSearch(city.name, searchText))}
      getKey={city => String(city.id)}
      renderItem={city => (
        <CityOption
          city={city}
          hasNamesake={cities.some(
            ({id, name}) => name === city.name && id !== city.id,
          )}
          isSelected={city.id === value}
          onPress={() => selectCity(city.id)}
        />
      )}
      empty={
        <EmptyState
          icon={Location}
          title={t('clubs.catalogue.cityWithoutClubs')}
          hint={t('common.city.notFoundHint')}
        />
      }
      onClose={onClose}
    />
  );
}
