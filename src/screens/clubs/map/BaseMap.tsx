import {useMemo, type ReactElement} from 'react';
import {useDevice} from '../../../device/DeviceContext';
import type {CityLabel, MapViewProps} from '../../../device/types/map';
import {useLargestCities} from '../../../hooks/useClubs';
import {useClientConfig} from '../../../hooks/useSystem';
import {useColorSchemeName} from '../../../hooks/useThemeColors';
import {usePositionStore} from '../../../store/positionStore';

interface BaseMapProps extends Omit<
  MapViewProps,
  'colorScheme' | 'tiles' | 'cityLabels' | 'ownPosition'
> {
  /** Cities to name in addition to the largest ones. The first of each name is used. */
  extraCities: readonly CityLabel[];
}

/** The device's map with the app's colour scheme, the operator's tiles and city names. */
export function BaseMap({extraCities, ...props}: BaseMapProps): ReactElement {
  const {MapView} = useDevice();
  const colorScheme = useColorSchemeName();
  const {position} = usePositionStore();
  const tiles = useClientConfig().data?.mapTiles ?? null;
  const largestCities = useLargestCities().data?.items;
  const cityLabels = useMemo(() => {
    const citiesByName = new Map<string, CityLabel>();
    for (const city of [...(largestCities ?? []), ...extraCities]) {
      if (!citiesByName.has(city.name)) {
        citiesByName.set(city.name, city);
      }
    }
    return [...citiesByName.values()];
  }, [largestCities, extraCities]);

  return (
    <MapView
      colorScheme={colorScheme}
      tiles={tiles}
      ownPosition={position}
      cityLabels={cityLabels}
      {...props}
    />
  );
}
