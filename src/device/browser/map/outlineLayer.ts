import {
  gridLayer,
  type LatLngTuple,
  layerGroup,
  type LayerGroup,
  polygon,
  polyline,
  svg,
} from 'leaflet';
import type {Coordinates} from '../../types/map';
import outline from './outline.json';

const GRID_MIN_ZOOM = 9;

export const OUTLINE_PANE = 'outline';
export const OUTLINE_ATTRIBUTION = 'Natural Earth, GeoNames';
export const WORLD_BOUNDS: LatLngTuple[] = [
  [-85, outline.westEdge],
  [85, outline.westEdge + 360],
];

/** The outline continues past the 180th meridian, so eastern Chukotka lies at 180–191°. */
export function convertToMapPosition({lat, lng}: Coordinates): LatLngTuple {
  return [lat, lng < outline.westEdge ? lng + 360 : lng];
}

function decodePath(path: string): LatLngTuple[] {
  let lat = 0;
  let lng = 0;
  return path.split(' ').map(point => {
    const [latDelta = 0, lngDelta = 0] = point.split(',').map(Number);
    lat += latDelta;
    lng += lngDelta;
    return [lat / outline.unitsPerDegree, lng / outline.unitsPerDegree];
  });
}

function decodeLayer(layer: string): LatLngTuple[][] {
  return layer.split(';').map(decodePath);
}

export function createOutlineLayer(): LayerGroup {
  // The padding keeps land drawn under a drag of up to one screen.
  const options = {
    interactive: false,
    renderer: svg({pane: OUTLINE_PANE, padding: 1}),
  };
  return layerGroup([
    polygon(decodeLayer(outline.land), {...options, className: 'map-land'}),
    polygon(decodeLayer(outline.lakes), {...options, className: 'map-lakes'}),
    polyline(decodeLayer(outline.rivers), {
      ...options,
      className: 'map-rivers',
    }),
    // Inside a city the outline is blank; a grid shows that the map is moving.
    gridLayer({
      pane: OUTLINE_PANE,
      className: 'map-grid',
      minZoom: GRID_MIN_ZOOM,
      zIndex: 300,
    }),
  ]);
}
