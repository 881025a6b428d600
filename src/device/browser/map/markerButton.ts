import type {PointTuple} from 'leaflet';
import {MARKER_SIZE, PIN_DOT_PATH, PIN_PATH} from '../../shared/mapTheme';
import type {MapMarker} from '../../types/map';

const PIN_SVG = `<svg viewBox="0 0 ${MARKER_SIZE} ${MARKER_SIZE}" aria-hidden="true"><path class="map-pin-body" d="${PIN_PATH}"/><path d="${PIN_DOT_PATH}"/></svg>`;

export function getMarkerAnchor({clubCount}: MapMarker): PointTuple {
  return [MARKER_SIZE / 2, clubCount > 1 ? MARKER_SIZE / 2 : MARKER_SIZE];
}

export function createMarkerButton({
  clubCount,
  accessibilityLabel,
}: MapMarker): HTMLButtonElement {
  const button = document.createElement('button');
  button.type = 'button';
  button.setAttribute('aria-label', accessibilityLabel);
  if (clubCount > 1) {
    button.className = 'map-cluster';
    button.textContent = String(clubCount);
  } else {
    button.className = 'map-pin';
    button.innerHTML = PIN_SVG;
  }
  return button;
}
