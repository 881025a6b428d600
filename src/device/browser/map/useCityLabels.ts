import {divIcon, layerGroup, type Map as LeafletMap, marker} from 'leaflet';
import {useEffect} from 'react';
import {MARKER_SIZE} from '../../shared/mapTheme';
import type {CityLabel, MapMarker} from '../../types/map';
import {type Box, getMinimumPopulation, layoutLabels} from './layoutLabels';
import {getMarkerAnchor} from './markerButton';
import {convertToMapPosition} from './outlineLayer';

export const LABEL_PANE = 'labels';

function getMarkerBox(map: LeafletMap, clubMarker: MapMarker): Box {
  const {x, y} = map
    .latLngToContainerPoint(convertToMapPosition(clubMarker))
    .subtract(getMarkerAnchor(clubMarker));
  return {left: x, top: y, right: x + MARKER_SIZE, bottom: y + MARKER_SIZE};
}

function selectVisibleCities(
  map: LeafletMap,
  cities: readonly CityLabel[],
): CityLabel[] {
  const bounds = map.getBounds();
  const minimumPopulation = getMinimumPopulation(map.getZoom());
  return cities
    .filter(
      city =>
        city.population >= minimumPopulation &&
        bounds.contains(convertToMapPosition(city)),
    )
    .sort((first, second) => second.population - first.population);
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
    const drawLabels = (): void => {
      const candidates = selectVisibleCities(map, cities).map(city => {
        const {x, y} = map.latLngToContainerPoint(convertToMapPosition(city));
        return {name: city.name, x, y};
      });
      const markerBoxes = markers.map(clubMarker =>
        getMarkerBox(map, clubMarker),
      );
      layer.clearLayers();
      for (const {name, x, y} of layoutLabels(candidates, markerBoxes)) {
        const element = document.createElement('span');
        element.textContent = name;
        const icon = divIcon({
          html: element,
          className: 'map-city',
          iconSize: [0, 0],
        });
        marker(map.containerPointToLatLng([x, y]), {
          icon,
          pane: LABEL_PANE,
          interactive: false,
          keyboard: false,
        }).addTo(layer);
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
