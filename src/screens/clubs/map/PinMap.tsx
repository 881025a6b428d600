import type {Coordinates} from '@finalka/domain/clubs/schemas';
import type {City} from '@finalka/domain/system/schemas';
import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import type {MapViewport} from '../../../device/types/map';
import {BaseMap} from './BaseMap';
import {CITY_ZOOM, DISTRICT_ZOOM, RUSSIA_CAMERA} from './camera';

interface PinMapProps {
  pin: Coordinates | null;
  city: City | undefined;
  onPinChange: (coordinates: Coordinates) => void;
}

function isInViewport(
  {lat, lng}: Coordinates,
  {bounds: [west, south, east, north]}: MapViewport,
): boolean {
  return lat > south && lat < north && lng > west && lng < east;
}

/** A press places the pin. Renders nothing when the map is unavailable. */
export function PinMap({
  pin,
  city,
  onPinChange,
}: PinMapProps): ReactElement | null {
  const {t} = useTranslation();
  const [camera, setCamera] = useState(RUSSIA_CAMERA);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const viewportRef = useRef<MapViewport>(null);
  const cities = useMemo(() => (city ? [city] : []), [city]);
  const markers = useMemo(
    () =>
      pin
        ? [
            {
              ...pin,
              id: 'pin',
              clubCount: 1,
              isSelected: true,
              accessibilityLabel: t('clubs.form.pin'),
            },
          ]
        : [],
    [pin, t],
  );

  // Follows typed coordinates, but stays still under a press.
  useEffect(() => {
    const viewport = viewportRef.current;
    if (pin && !(viewport && isInViewport(pin, viewport))) {
      setCamera({center: pin, zoom: DISTRICT_ZOOM});
    } else if (!pin && city) {
      setCamera({center: city, zoom: CITY_ZOOM});
    }
  }, [pin, city]);

  if (isUnavailable) {
    return null;
  }
  return (
    <View className="gap-1">
      <View className="h-60 overflow-hidden rounded-3xl border border-line bg-well">
        <BaseMap
          camera={camera}
          markers={markers}
          extraCities={cities}
          onViewportChange={viewport => {
            viewportRef.current = viewport;
          }}
          onMapPress={onPinChange}
          onUnavailable={() => setIsUnavailable(true)}
        />
      </View>
      <Text variant="caption" tone="secondary">
        {t('clubs.form.mapHint')}
      </Text>
    </View>
  );
}
