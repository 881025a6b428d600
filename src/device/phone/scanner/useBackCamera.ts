import {useEffect, useState} from 'react';
import {
  type CameraDevice,
  getDefaultCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';

type BackCamera =
  | {status: 'starting' | 'denied' | 'missing'}
  | {status: 'ready'; device: CameraDevice};

/** Prompts once per mount, and picks up a permission granted later in the system settings. */
export function useBackCamera(): BackCamera {
  const {hasPermission, canRequestPermission, requestPermission} =
    useCameraPermission();
  const [isPrompting, setIsPrompting] = useState(canRequestPermission);
  const [camera, setCamera] = useState<BackCamera>({status: 'starting'});

  useEffect(() => {
    if (isPrompting) {
      requestPermission()
        .catch(console.warn)
        .finally(() => setIsPrompting(false));
    }
  }, [isPrompting, requestPermission]);

  useEffect(() => {
    // useCameraDevice returns undefined both while loading and when there is no camera.
    getDefaultCameraDevice('back').then(
      device =>
        setCamera(device ? {status: 'ready', device} : {status: 'missing'}),
      () => setCamera({status: 'missing'}),
    );
  }, []);

  if (hasPermission || camera.status === 'missing') {
    return camera;
  }
  return {status: isPrompting ? 'starting' : 'denied'};
}
