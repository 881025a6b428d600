import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
} from 'react';
import type {QrScannerProps} from '../../types/scanner';
import {createFrameDecoder} from './createFrameDecoder';
import {setTorch, supportsTorch} from './torch';
import {useCameraStream} from './useCameraStream';

const SCAN_INTERVAL_MS = 150;
const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export function QrScanner({
  isActive,
  isTorchOn,
  onScan,
  onStateChange,
}: QrScannerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const camera = useCameraStream(isActive);
  const {status} = camera;
  const stream = status === 'ready' ? camera.stream : null;
  const hasTorch = useMemo(
    () => stream !== null && supportsTorch(stream),
    [stream],
  );

  const reportState = useEffectEvent(onStateChange);
  useEffect(() => {
    reportState(status === 'ready' ? {status, hasTorch} : {status});
  }, [status, hasTorch]);

  useEffect(() => {
    if (stream?.active && hasTorch) {
      setTorch(stream, isTorchOn).catch(console.warn);
    }
  }, [stream, hasTorch, isTorchOn]);

  const reportScan = useEffectEvent(onScan);
  useEffect(() => {
    const video = videoRef.current;
    if (!video || !stream || !isActive) {
      return;
    }
    video.srcObject = stream;
    const decodeFrame = createFrameDecoder(video);
    const timer = setInterval(() => {
      // A stopped stream leaves its last frame in the video element.
      const text = stream.active && decodeFrame();
      if (text) {
        reportScan(text);
      }
    }, SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [stream, isActive]);

  return (
    <video
      ref={videoRef}
      style={VIDEO_STYLE}
      autoPlay
      muted
      playsInline
      aria-hidden
    />
  );
}
