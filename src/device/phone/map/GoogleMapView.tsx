import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {type LayoutRectangle, StyleSheet, View} from 'react-native';
import MapView, {
  type Camera,
  type MapPressEvent,
  Marker,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import {MARKER_COLORS} from '../../shared/mapTheme';
import {
  convertCameraToViewport,
  convertRegionToViewport,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../shared/mapViewport';
import type {MapCamera, MapViewProps} from '../../types/map';
import {GoogleMapMarker} from './GoogleMapMarker';
import {GOOGLE_MAP_STYLES} from './googleMapStyles';

const LOAD_TIMEOUT_MS = 15_000;
const CAMERA_ANIMATION_MS = 300;

function createNativeCamera({center, zoom}: MapCamera): Camera {
  return {
    center: {latitude: center.lat, longitude: center.lng},
    zoom,
    heading: 0,
    pitch: 0,
  };
}

export function GoogleMapView({
  camera,
  markers,
  ownPosition,
  colorScheme,
  bottomInset = 0,
  onViewportChange,
  onMarkerPress,
  onMapPress,
  onUnavailable,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(camera);
  const [layout, setLayout] = useState<LayoutRectangle>();
  const [isReady, setIsReady] = useState(false);
  const [hasLoadedTiles, setHasLoadedTiles] = useState(false);

  // The library has no error callback for a wrong key, a blocked host or missing Play services.
  const reportUnavailable = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (hasLoadedTiles) {
      return;
    }
    const timer = setTimeout(() => reportUnavailable(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasLoadedTiles]);

  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateCamera(createNativeCamera(camera), {
        duration: CAMERA_ANIMATION_MS,
      });
    }
  }, [camera, isReady]);

  function handlePress({
    nativeEvent: {action, coordinate},
  }: MapPressEvent): void {
    if (action !== 'marker-press') {
      onMapPress?.({lat: coordinate.latitude, lng: coordinate.longitude});
    }
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => setLayout(event.nativeEvent.layout)}>
      {layout && (
        <MapView
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          provider={PROVIDER_GOOGLE}
          initialCamera={createNativeCamera(initialCamera)}
          customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
          userInterfaceStyle={colorScheme}
          mapPadding={
            isReady
              ? {top: 0, right: 0, bottom: bottomInset, left: 0}
              : undefined
          }
          minZoomLevel={MIN_ZOOM}
          maxZoomLevel={MAX_ZOOM}
          moveOnMarkerPress={false}
          pitchEnabled={false}
          rotateEnabled={false}
          toolbarEnabled={false}
          onMapReady={() => {
            setIsReady(true);
            onViewportChange?.(
              convertCameraToViewport(camera, layout, bottomInset),
            );
          }}
          onMapLoaded={() => setHasLoadedTiles(true)}
          onRegionChangeComplete={region =>
            onViewportChange?.(convertRegionToViewport(region, layout.width))
          }
          onPress={handlePress}>
          {/* showsUserLocation would track the device; the position is read only once. */}
          {ownPosition && (
            <Marker
              coordinate={{
                latitude: ownPosition.lat,
                longitude: ownPosition.lng,
              }}
              pinColor={MARKER_COLORS.selectedPin}
            />
          )}
          {markers.map(marker => (
            <GoogleMapMarker
              // A marker is rasterised once, so a new appearance needs a new instance.
              key={`${marker.id}:${marker.clubCount}:${marker.isSelected}`}
              marker={marker}
              onPress={() => onMarkerPress?.(marker.id)}
            />
          ))}
        </MapView>
      )}
    </View>
  );
}
