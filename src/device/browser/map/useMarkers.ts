import {divIcon, type Map as LeafletMap, Marker} from 'leaflet';
import {useEffect, useEffectEvent, useRef} from 'react';
import {MARKER_SIZE} from '../../shared/mapTheme';
import type {MapMarker} from '../../types/map';
import {createMarkerButton, getMarkerAnchor} from './markerButton';
import {convertToMapPosition} from './outlineLayer';

const SELECTED_Z_INDEX_OFFSET = 1000;

interface RenderedMarker {
  layer: Marker;
  button: HTMLButtonElement;
}

function renderMarker(
  map: LeafletMap,
  marker: MapMarker,
  onPress: () => void,
): RenderedMarker {
  const position = convertToMapPosition(marker);
  const button = createMarkerButton(marker);
  button.addEventListener('focus', () => {
    if (button.matches(':focus-visible')) {
      map.panInside(position, {padding: [MARKER_SIZE, MARKER_SIZE]});
    }
  });
  const icon = divIcon({
    html: button,
    className: 'map-marker',
    iconSize: [MARKER_SIZE, MARKER_SIZE],
    iconAnchor: getMarkerAnchor(marker),
  });
  // Leaflet's own keyboard mode makes the icon focusable but fires no click on Enter or Space.
  const layer = new Marker(position, {icon, keyboard: false}).on(
    'click',
    onPress,
  );
  return {layer, button};
}

/** Reuses the elements of unchanged markers, so that keyboard focus survives a pan or a selection. */
export function useMarkers(
  map: LeafletMap | null,
  markers: MapMarker[],
  onPress?: (markerId: string) => void,
): void {
  const renderedRef = useRef(new Map<string, RenderedMarker>());
  const reportPress = useEffectEvent((markerId: string) => onPress?.(markerId));

  useEffect(() => {
    if (!map) {
      return;
    }
    const previous = renderedRef.current;
    const current = new Map<string, RenderedMarker>();
    for (const marker of markers) {
      const {isSelected, ...identity} = marker;
      const key = JSON.stringify(identity);
      const rendered =
        previous.get(key) ??
        renderMarker(map, marker, () => reportPress(marker.id));
      rendered.layer
        .addTo(map)
        .setZIndexOffset(isSelected ? SELECTED_Z_INDEX_OFFSET : 0);
      rendered.button.setAttribute('aria-current', String(isSelected));
      current.set(key, rendered);
      previous.delete(key);
    }
    previous.forEach(({layer}) => layer.remove());
    renderedRef.current = current;
  }, [map, markers]);
}
