/** `missing` also covers a camera that exists but failed to start. */
export type CameraState =
  | {status: 'starting' | 'denied' | 'missing'}
  | {status: 'ready'; hasTorch: boolean};

/** The preview fills its parent. */
export interface QrScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains a code. */
  onScan: (text: string) => void;
  onStateChange: (state: CameraState) => void;
}
