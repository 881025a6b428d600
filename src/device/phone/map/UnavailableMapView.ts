import {useEffect, useEffectEvent} from 'react';
import type {MapViewProps} from '../../types/map';

export function UnavailableMapView({onUnavailable}: MapViewProps): null {
  const reportUnavailable = useEffectEvent(onUnavailable);
  useEffect(() => {
    reportUnavailable();
  }, []);
  return null;
}
