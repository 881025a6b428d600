import {getDistanceKm} from '@finalka/domain/clubs/distance';
import {truncateText} from '@finalka/domain/common/truncateText';
import {layerGroup, type Map as LeafletMap} from 'leaflet';
import {useEffect} from 'react';
import {MARKER_SIZE} from '../../shared/mapTheme';
import type {CityLabel, MapMarker} from '../../types/map';
import {createLabel} from './labelLayer';
import {type Box, getMinimumPopulation, layoutLabels} from './layoutLabels';
import {getMarkerAnchor} from './markerButton';
import {convertToMapPosition} from './outlineLayer';

const CITY_RADIUS_KM = 25;
const PIN_LABEL_MIN_ZOOM = 9;
const MAX_PIN_LABEL_LENGTH = 22;

function getMarkerBox(map: LeafletMap, clubMarker: MapMarker): Box {
  const {x, y} = map
    .latLngToContainerPoint(convertToMapPosition(clubMarker))
    .subtract(getMarkerAnchor(clubMarker));
  return {left: x, top: y, right: x + MARKER_SIZE, bottom: y + MARKER_SIZE};
}

/** A pin's own city comes first, or a larger neighbour's name would be drawn under the pin. */
function selectVisibleCities(
  map: LeafletMap,
  cities: readonly CityLabel[],
  pins: MapMarker[],
): CityLabel[] {
  const bounds = map.getBounds();
  const minimumPopulation = getMinimumPopulation(map.getZoom());
  const citiesInView = cities
    .filter(city => bounds.contains(convertToMapPosition(city)))
    .sort((first, second) => second.population - first.population);
  const citiesWithPin = citiesInView.filter(city =>
    pins.some(pin => getDistanceKm(pin, city) < CITY_RADIUS_KM),
  );
  const largeCities = citiesInView.filter(
    city => city.population >= minimumPopulation,
  );
  return [...new Set([...citiesWithPin, ...largeCities])];
}

/** Inside a city the outline is blank, so a pin is identified by its club's name. */
function selectNamedPins(
  map: LeafletMap,
  pins: MapMarker[],
): Omit<CityLabel, 'population'>[] {
  if (map.getZoom() < PIN_LABEL_MIN_ZOOM) {
    return [];
  }
  return pins.map(({lat, lng, accessibilityLabel}) => ({
    lat,
    lng,
    name: truncateText(accessibilityLabel, MAX_PIN_LABEL_LENGTH),
  }));
}

export function useCityLabels(
  map: LeafletMap | null,
  cities: readonly CityLabel[],
  markers: MapMarker[],
): void {
  useEffect(() => {
    if (!map) {
      return;
    }
    const layer = layerGroup().addTo(map);
    const pins = markers.filter(({clubCount}) => clubCount === 1);
    const drawLabels = (): void => {
      const candidates = [
        ...selectNamedPins(map, pins),
        ...selectVisibleCities(map, cities, pins),
      ].map(label => {
        const {x, y} = map.latLngToContainerPoint(convertToMapPosition(label));
        return {name: label.name, x, y};
      });
      const markerBoxes = markers.map(clubMarker =>
        getMarkerBox(map, clubMarker),
      );
      layer.clearLayers();
      for (const {name, x, y} of layoutLabels(candidates, markerBoxes)) {
        createLabel(map.containerPointToLatLng([x, y]), name).addTo(layer);
      }
    };
    drawLabels();
    map.on('moveend', drawLabels);
    return () => {
      map.off('moveend', drawLabels);
      layer.remove();
    };
  }, [map, cities, markers]);
}
