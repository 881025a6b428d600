import {useEffect, useState, useSyncExternalStore} from 'react';

type CameraStream =
  | {status: 'starting' | 'denied' | 'missing'}
  | {status: 'ready'; stream: MediaStream};

const CONSTRAINTS: MediaStreamConstraints = {
  video: {facingMode: 'environment', width: 1280, height: 720},
};

function subscribeToVisibility(listener: () => void): () => void {
  document.addEventListener('visibilitychange', listener);
  return () => document.removeEventListener('visibilitychange', listener);
}

async function openCamera(onEnded: () => void): Promise<CameraStream> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    stream.getVideoTracks()[0]?.addEventListener('ended', onEnded);
    return {status: 'ready', stream};
  } catch (error) {
    const isDenied =
      error instanceof DOMException && error.name === 'NotAllowedError';
    return {status: isDenied ? 'denied' : 'missing'};
  }
}

function closeCamera(camera: CameraStream): void {
  if (camera.status === 'ready') {
    camera.stream.getTracks().forEach(track => track.stop());
  }
}

/** Holds the camera only while `isActive` and the page is visible; a pause keeps the last status. */
export function useCameraStream(isActive: boolean): CameraStream {
  const [camera, setCamera] = useState<CameraStream>({status: 'starting'});
  const isVisible = useSyncExternalStore(
    subscribeToVisibility,
    () => !document.hidden,
  );

  useEffect(() => {
    if (!isActive || !isVisible) {
      return;
    }
    let isCancelled = false;
    const request = openCamera(() => setCamera({status: 'missing'}));
    void request.then(result => {
      if (!isCancelled) {
        setCamera(result);
      }
    });
    return () => {
      isCancelled = true;
      void request.then(closeCamera);
    };
  }, [isActive, isVisible]);

  return camera;
}
