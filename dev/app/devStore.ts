import {create} from 'zustand';

export interface DevState {
  isPanelOpen: boolean;
  isOffline: boolean;
  usesRealCamera: boolean;
  usesTimerPush: boolean;
  location: 'device' | 'kazan' | 'denied';
  /** The pass in front of the fake camera. */
  heldPassToken: string | null;
  /** The code that this device requested last, until it is used. */
  oneTimeCode: string | null;
}

export const useDevStore = create<DevState>(() => ({
  isPanelOpen: false,
  isOffline: false,
  usesRealCamera: false,
  usesTimerPush: false,
  location: 'device',
  heldPassToken: null,
  oneTimeCode: null,
}));

export function openPanel(): void {
  useDevStore.setState({isPanelOpen: true});
}

export function closePanel(): void {
  useDevStore.setState({isPanelOpen: false});
}
