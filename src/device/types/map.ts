export interface Coordinates {
  lat: number;
  lng: number;
}

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapViewport {
  bounds: [west: number, south: number, east: number, north: number];
  zoom: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  /** 1 draws a pin; more draws a cluster with the number. */
  clubCount: number;
  isSelected: boolean;
  accessibilityLabel: string;
}

export interface MapViewProps {
  /** The map moves whenever this object changes identity. */
  camera: MapCamera;
  markers: MapMarker[];
  colorScheme: 'light' | 'dark';
  onViewportChange?: (viewport: MapViewport) => void;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
  /** The map has no key or did not load in time. */
  onUnavailable: () => void;
}
