import 'leaflet/dist/leaflet.css';
import './map.css';
import {control, type LatLng, type Map as LeafletMap, tileLayer} from 'leaflet';
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '../../../utils/joinDetails';
import {MAP_COLORS, MARKER_COLORS} from '../../shared/mapTheme';
import {createViewport, wrapLongitude} from '../../shared/mapViewport';
import type {MapViewProps} from '../../types/map';
import {
  createLeafletMap,
  destroyLeafletMap,
  moveCamera,
} from './createLeafletMap';
import {OUTLINE_ATTRIBUTION} from './outlineLayer';
import {useCityLabels} from './useCityLabels';
import {useMarkers} from './useMarkers';
import {useOwnPosition} from './useOwnPosition';

function createColorVariables(
  colorScheme: MapViewProps['colorScheme'],
): CSSProperties {
  const colors = Object.entries({...MAP_COLORS[colorScheme], ...MARKER_COLORS});
  return Object.fromEntries(
    colors.map(([name, color]) => [`--map-${name}`, color]),
  );
}

export function LeafletMapView({
  camera,
  markers,
  ownPosition,
  colorScheme,
  cityLabels,
  tiles,
  bottomInset = 0,
  onViewportChange,
  onMarkerPress,
  onMapPress,
}: MapViewProps): ReactElement {
  const {t} = useTranslation();
  const rootRef = useRef<HTMLDivElement>(null);
  const isZoomingRef = useRef(false);
  const [initialCamera] = useState(camera);
  const [map, setMap] = useState<LeafletMap | null>(null);

  const reportViewport = useEffectEvent((source: LeafletMap) => {
    const bounds = source.getBounds();
    onViewportChange?.(
      createViewport(
        [
          bounds.getWest(),
          bounds.getSouth(),
          bounds.getEast(),
          bounds.getNorth(),
        ],
        source.getZoom(),
      ),
    );
  });
  const reportPress = useEffectEvent(({lat, lng}: LatLng) =>
    onMapPress?.({lat, lng: wrapLongitude(lng)}),
  );

  useEffect(() => {
    const container = document.createElement('div');
    container.className = 'map-canvas';
    rootRef.current?.prepend(container);
    const createdMap = createLeafletMap(container, initialCamera);
    const handleMoveEnd = (): void => reportViewport(createdMap);
    createdMap
      .on('moveend', handleMoveEnd)
      .on('click', event => reportPress(event.latlng));
    createdMap.on('zoomstart zoomend', event => {
      isZoomingRef.current = event.type === 'zoomstart';
    });
    handleMoveEnd();
    setMap(createdMap);
    return () => destroyLeafletMap(createdMap.off('moveend', handleMoveEnd));
  }, [initialCamera]);

  useEffect(() => {
    if (!map) {
      return;
    }
    const applyCamera = (): void => moveCamera(map, camera, bottomInset);
    // Leaflet ignores setView during a zoom animation.
    if (isZoomingRef.current) {
      map.once('moveend', applyCamera);
    } else {
      applyCamera();
    }
    return () => void map.off('moveend', applyCamera);
  }, [map, camera, bottomInset]);

  useEffect(() => {
    const zoomControl = control.zoom({
      position: 'topright',
      zoomInTitle: t('device.zoomIn'),
      zoomOutTitle: t('device.zoomOut'),
    });
    map?.addControl(zoomControl);
    return () => void zoomControl.remove();
  }, [map, t]);

  const urlTemplate = tiles?.urlTemplate;
  useEffect(() => {
    if (!map || !urlTemplate) {
      return;
    }
    const layer = tileLayer(urlTemplate, {referrerPolicy: 'origin'}).addTo(map);
    return () => void layer.remove();
  }, [map, urlTemplate]);

  useMarkers(map, markers, onMarkerPress);
  useCityLabels(map, cityLabels, markers);
  useOwnPosition(map, ownPosition);

  return (
    <div
      ref={rootRef}
      className="map-root"
      role="region"
      aria-label={t('device.map')}
      data-color-scheme={colorScheme}
      style={createColorVariables(colorScheme)}>
      <small className="map-attribution" style={{bottom: bottomInset}}>
        {joinDetails([tiles?.attribution, OUTLINE_ATTRIBUTION])}
      </small>
    </div>
  );
}
