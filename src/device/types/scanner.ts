export type CameraState =
  | {status: 'starting' | 'denied' | 'missing'}
  | {status: 'ready'; hasTorch: boolean};

export interface QrScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains a code. */
  onScan: (text: string) => void;
  onStateChange: (state: CameraState) => void;
}
