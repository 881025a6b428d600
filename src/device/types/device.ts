import type {ComponentType} from 'react';
import type {TextInputProps} from 'react-native';
import type {Coordinates, MapViewProps, RouteDestination} from './map';
import type {Notifications} from './notifications';
import type {DateTimePickerProps, PickedPhoto} from './pickers';
import type {QrScannerProps} from './scanner';
import type {Sharing} from './sharing';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports whether the Finalka server is reachable. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type VibrationResult = 'success' | 'error';

export interface Presentation {
  /** Silent until the user has interacted with the page. */
  playChime(): void;
  /** Call from a press handler. */
  toggleFullscreen(): Promise<void>;
}

/** Everything that differs between a phone and a browser. Each entry point supplies one. */
export interface Device {
  platform: 'ios' | 'android' | 'web';
  storage: KeyValueStorage;
  network: NetworkMonitor;
  notifications: Notifications;
  sharing: Sharing;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** Asks for permission. Resolves to null when denied, timed out or switched off. */
  getCurrentPosition(): Promise<Coordinates | null>;
  /** Resolves to null when the user cancels. Rejects when the file is not a readable image. */
  pickPhoto(): Promise<PickedPhoto | null>;
  openRoute(destination: RouteDestination): Promise<void>;
  vibrate(result: VibrationResult): void;
  /** Browser only: sound and full screen for the TV board. */
  presentation?: Presentation;
  /** Absent in a browser, where a page cannot open the permission settings. */
  openSettings?: () => Promise<void>;
  /** Phones only: Android's back button calls `listener` and nothing else. Returns the unsubscribe function. */
  interceptBackPress?: (listener: () => void) => () => void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Keeps the screen on while mounted. */
  KeepAwake: ComponentType;
  MapView: ComponentType<MapViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}
