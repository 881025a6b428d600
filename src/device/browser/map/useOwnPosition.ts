import {
  circle,
  circleMarker,
  layerGroup,
  type Layer,
  type Map as LeafletMap,
} from 'leaflet';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {Coordinates} from '../../types/map';
import {createLabel, LABEL_PANE} from './labelLayer';
import {convertToMapPosition} from './outlineLayer';

const RING_RADII_KM = [2, 5, 10, 25];
const RING_MIN_ZOOM = 10;
const KM_PER_LATITUDE_DEGREE = 111.2;

/** Marks `position`. Distance rings give a scale inside a city, where the outline is blank. */
export function useOwnPosition(
  map: LeafletMap | null,
  position: Coordinates | null,
): void {
  const {t} = useTranslation();

  useEffect(() => {
    if (!map || !position) {
      return;
    }
    const [lat, lng] = convertToMapPosition(position);
    const createRing = (distance: number): Layer[] => [
      circle([lat, lng], {
        radius: distance * 1000,
        pane: LABEL_PANE,
        className: 'map-ring',
        interactive: false,
      }),
      createLabel(
        [lat - distance / KM_PER_LATITUDE_DEGREE, lng],
        t('clubs.distance', {distance}),
      ),
    ];
    const rings = layerGroup(RING_RADII_KM.flatMap(createRing));
    const dot = circleMarker([lat, lng], {
      radius: 7,
      className: 'map-position',
      interactive: false,
    }).addTo(map);

    const toggleRings = (): void => {
      if (map.getZoom() >= RING_MIN_ZOOM) {
        rings.addTo(map);
      } else {
        rings.remove();
      }
    };
    toggleRings();
    map.on('zoomend', toggleRings);
    return () => {
      map.off('zoomend', toggleRings);
      rings.remove();
      dot.remove();
    };
  }, [map, position, t]);
}
