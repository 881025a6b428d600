import {divIcon, marker, type LatLngExpression, type Marker} from 'leaflet';

export const LABEL_PANE = 'labels';

export function createLabel(position: LatLngExpression, text: string): Marker {
  const element = document.createElement('span');
  element.textContent = text;
  return marker(position, {
    icon: divIcon({html: element, className: 'map-city', iconSize: [0, 0]}),
    pane: LABEL_PANE,
    interactive: false,
    keyboard: false,
  });
}
