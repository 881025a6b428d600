export interface Coordinates {
  lat: number;
  lng: number;
}

export interface RouteDestination extends Coordinates {
  name: string;
}

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapViewport {
  /** `west` exceeds `east` when the view crosses the 180th meridian. */
  bounds: [west: number, south: number, east: number, north: number];
  /** An integer: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  /** 1 draws a pin; more draws a cluster with the number. */
  clubCount: number;
  isSelected: boolean;
  accessibilityLabel: string;
}

export interface CityLabel extends Coordinates {
  name: string;
  population: number;
}

interface MapTiles {
  /** For example `https://tiles.example.ru/{z}/{x}/{y}.png`. */
  urlTemplate: string;
  /** Plain text. */
  attribution: string;
}

/** The map fills its parent. */
export interface MapViewProps {
  /** The map moves whenever this object changes identity. */
  camera: MapCamera;
  markers: MapMarker[];
  /** Null until the user has shared their position. */
  ownPosition: Coordinates | null;
  colorScheme: 'light' | 'dark';
  /** Browser only: the names drawn on the bundled outline. */
  cityLabels: readonly CityLabel[];
  /** Browser only: the operator's street tiles, drawn over the outline. */
  tiles: MapTiles | null;
  /** Height of whatever floats over the bottom edge; the attribution stays above it. */
  bottomInset?: number;
  onViewportChange?: (viewport: MapViewport) => void;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
  /** The map has no key or did not load in time. */
  onUnavailable: () => void;
}
