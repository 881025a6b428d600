import type {ClubSummary} from '@finalka/domain/clubs/schemas';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {useTabBarInset} from '../../../components/TabBar';
import type {MapCamera, MapViewport} from '../../../device/types/map';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useCity} from '../../../hooks/useSystem';
import {usePositionStore} from '../../../store/positionStore';
import {BaseMap} from './BaseMap';
import {CITY_ZOOM, RUSSIA_CAMERA, fitCamera} from './camera';
import {MapOverlay} from './MapOverlay';
import {useCamera} from './useCamera';
import {useClubMarkers} from './useClubMarkers';

/** Assumed for a club's city that is not among the largest. It sets the zoom at which the name appears. */
const MIN_CITY_POPULATION = 10_000;

interface ClubsMapProps {
  clubs: ClubSummary[];
  isFiltered: boolean;
  onResetFilters: () => void;
  onShowList: () => void;
}

/** Shows all matches of a filter, otherwise the device's position or the home city. */
function useTargetCamera(clubs: ClubSummary[], isFiltered: boolean): MapCamera {
  const {position} = usePositionStore();
  const homeCity = useCity(useCurrentUser().data?.cityId).data;
  const center = position ?? homeCity;
  if (isFiltered && clubs.length > 0) {
    return fitCamera(clubs);
  }
  return center ? {center, zoom: CITY_ZOOM} : RUSSIA_CAMERA;
}

export function ClubsMap({
  clubs,
  isFiltered,
  onResetFilters,
  onShowList,
}: ClubsMapProps): ReactElement {
  const {t} = useTranslation();
  const tabBarInset = useTabBarInset();
  const [camera, setCamera] = useCamera(useTargetCamera(clubs, isFiltered));
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [selectedClubIds, setSelectedClubIds] = useState<string[]>([]);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const {clusters, markers} = useClubMarkers(clubs, viewport, selectedClubIds);
  const clubCities = useMemo(
    () =>
      clubs.map(({city, lat, lng}) => ({
        name: city,
        lat,
        lng,
        population: MIN_CITY_POPULATION,
      })),
    [clubs],
  );

  function handleMarkerPress(markerId: string): void {
    const cluster = clusters.find(({id}) => id === markerId);
    if (!cluster || !viewport) {
      return;
    }
    const {center, zoom} = fitCamera(cluster.clubs);
    if (cluster.expansionZoom === null) {
      setSelectedClubIds(cluster.clubs.map(({id}) => id));
      // Centring keeps the pin clear of its card.
      setCamera({center, zoom: viewport.zoom});
    } else {
      setSelectedClubIds([]);
      setCamera({center, zoom: Math.max(zoom, cluster.expansionZoom)});
    }
  }

  if (isUnavailable) {
    return (
      <View className="px-5">
        <EmptyState
          icon={Map1}
          title={t('clubs.map.unavailable')}
          hint={t('clubs.map.unavailableHint')}
          action={{label: t('clubs.map.showList'), onPress: onShowList}}
        />
      </View>
    );
  }

  return (
    <View className="mt-2 flex-1 overflow-hidden rounded-t-[32px] border-x border-t border-line bg-well">
      <BaseMap
        camera={camera}
        markers={markers}
        extraCities={clubCities}
        bottomInset={tabBarInset}
        onViewportChange={setViewport}
        onMarkerPress={handleMarkerPress}
        onMapPress={() => setSelectedClubIds([])}
        onUnavailable={() => setIsUnavailable(true)}
      />
      <MapOverlay
        clubs={clubs}
        selectedClubs={clubs.filter(({id}) => selectedClubIds.includes(id))}
        isFiltered={isFiltered}
        onCameraChange={setCamera}
        onResetFilters={onResetFilters}
      />
    </View>
  );
}
