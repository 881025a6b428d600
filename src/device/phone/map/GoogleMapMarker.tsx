import {type ReactElement, useEffect, useState} from 'react';
import {View} from 'react-native';
import {Marker} from 'react-native-maps';
import Svg, {Circle, Path, Text} from 'react-native-svg';
import {
  MARKER_COLORS,
  MARKER_SIZE,
  PIN_DOT_PATH,
  PIN_PATH,
} from '../../shared/mapTheme';
import type {MapMarker} from '../../types/map';

/** Tracking redraws the marker's bitmap on every frame, so it stops once the icon is drawn. */
const VIEW_TRACKING_MS = 500;
const CENTER = MARKER_SIZE / 2;

interface GoogleMapMarkerProps {
  marker: MapMarker;
  onPress: () => void;
}

export function GoogleMapMarker({
  marker,
  onPress,
}: GoogleMapMarkerProps): ReactElement {
  const [isTrackingView, setIsTrackingView] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTrackingView(false), VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  const isCluster = marker.clubCount > 1;
  return (
    <Marker
      coordinate={{latitude: marker.lat, longitude: marker.lng}}
      anchor={{x: 0.5, y: isCluster ? 0.5 : 1}}
      zIndex={marker.isSelected ? 1 : 0}
      tracksViewChanges={isTrackingView}
      accessibilityRole="button"
      accessibilityLabel={marker.accessibilityLabel}
      onPress={onPress}>
      <View
        collapsable={false}
        style={{width: MARKER_SIZE, height: MARKER_SIZE}}>
        <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
          {isCluster ? (
            <>
              <Circle
                cx={CENTER}
                cy={CENTER}
                r={CENTER}
                fill={MARKER_COLORS.clusterHalo}
              />
              <Circle
                cx={CENTER}
                cy={CENTER}
                r={CENTER - 5}
                fill={MARKER_COLORS.cluster}
              />
              <Text
                x={CENTER}
                y={CENTER + 5}
                textAnchor="middle"
                fontFamily="Onest-Bold"
                fontSize={14}
                fill={MARKER_COLORS.clusterText}>
                {marker.clubCount}
              </Text>
            </>
          ) : (
            <>
              <Path
                d={PIN_PATH}
                fill={
                  marker.isSelected
                    ? MARKER_COLORS.selectedPin
                    : MARKER_COLORS.pin
                }
                stroke={MARKER_COLORS.outline}
                strokeWidth={1.5}
              />
              <Path d={PIN_DOT_PATH} fill={MARKER_COLORS.outline} />
            </>
          )}
        </Svg>
      </View>
    </Marker>
  );
}
