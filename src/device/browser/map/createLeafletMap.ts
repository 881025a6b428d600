import {Map as LeafletMap} from 'leaflet';
import {MAX_ZOOM, MIN_ZOOM} from '../../shared/mapViewport';
import type {MapCamera} from '../../types/map';
import {
  convertToMapPosition,
  createOutlineLayer,
  OUTLINE_PANE,
  WORLD_BOUNDS,
} from './outlineLayer';
import {LABEL_PANE} from './labelLayer';

export function createLeafletMap(
  container: HTMLElement,
  camera: MapCamera,
): LeafletMap {
  const map = new LeafletMap(container, {
    center: convertToMapPosition(camera.center),
    zoom: camera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: WORLD_BOUNDS,
    maxBoundsViscosity: 1,
    zoomControl: false,
    // Leaflet's control would insert the operator's attribution as HTML.
    attributionControl: false,
    trackResize: false,
  });
  map.createPane(OUTLINE_PANE);
  map.createPane(LABEL_PANE);
  createOutlineLayer().addTo(map);

  const resizeObserver = new ResizeObserver(() => {
    // A screen hidden behind another one has no size.
    if (container.clientWidth > 0) {
      map.invalidateSize();
    }
  });
  resizeObserver.observe(container);
  return map.on('unload', () => resizeObserver.disconnect());
}

/** Centres the camera in the area above `bottomInset`, as the phones' map does. */
export function moveCamera(
  map: LeafletMap,
  {center, zoom}: MapCamera,
  bottomInset: number,
): void {
  const point = map
    .project(convertToMapPosition(center), zoom)
    .add([0, bottomInset / 2]);
  map.setView(map.unproject(point, zoom), zoom);
}

/** Leaflet ends a zoom animation with a 250 ms timer, which throws if the map is already removed. */
const REMOVAL_DELAY_MS = 300;

export function destroyLeafletMap(map: LeafletMap): void {
  map.getContainer().remove();
  setTimeout(() => map.remove(), REMOVAL_DELAY_MS);
}
