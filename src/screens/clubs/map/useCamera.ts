import {useEffect, useState} from 'react';
import type {MapCamera} from '../../../device/types/map';

/** Camera state that moves to `target` whenever the values of `target` change. */
export function useCamera(
  target: MapCamera,
): [MapCamera, (camera: MapCamera) => void] {
  const [camera, setCamera] = useState(target);
  const {
    center: {lat, lng},
    zoom,
  } = target;
  useEffect(() => setCamera({center: {lat, lng}, zoom}), [lat, lng, zoom]);
  return [camera, setCamera];
}
