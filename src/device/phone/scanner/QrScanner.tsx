import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {Camera} from 'react-native-vision-camera';
import type {CameraState, QrScannerProps} from '../../types/scanner';
import {useBackCamera} from './useBackCamera';
import {useQrOutput} from './useQrOutput';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function QrScanner({
  isActive,
  isTorchOn,
  onScan,
  onStateChange,
}: QrScannerProps): ReactElement | null {
  const camera = useBackCamera();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );
  const [sessionState, setSessionState] = useState<
    'stopped' | 'running' | 'failed'
  >('stopped');
  const output = useQrOutput(onScan);

  const status = sessionState === 'failed' ? 'missing' : camera.status;
  const hasTorch = camera.status === 'ready' && camera.device.hasTorch;
  const reportState = useEffectEvent((state: CameraState) =>
    onStateChange(state),
  );
  useEffect(() => {
    reportState(status === 'ready' ? {status, hasTorch} : {status});
  }, [status, hasTorch]);

  function handleError(error: Error): void {
    console.warn(error);
    // Torch errors arrive here too, and a running session survives them.
    setSessionState(state => (state === 'running' ? state : 'failed'));
  }

  if (camera.status !== 'ready') {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={camera.device}
      outputs={[output]}
      isActive={isActive && isInForeground}
      torchMode={hasTorch && sessionState === 'running' ? torchMode : undefined}
      // Android's default SurfaceView ignores the parent's rounded corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => setSessionState('running')}
      onStopped={() => setSessionState('stopped')}
      onError={handleError}
    />
  );
}
