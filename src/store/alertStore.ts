import type {DeviceReminder} from '@finalka/domain/alerts/schemas';
import {createPersistedStore} from './createPersistedStore';

const MAX_SHOWN_ALERT_COUNT = 100;
const DEVICE_TOKEN_LENGTH = 32;

interface AlertStoreState {
  deviceToken: string | null;
  hasRequestedPermission: boolean;
  /** Keeps an alert whose acknowledgement was lost from showing again. */
  shownAlertIds: string[];
  /** The start reminders that this device will fire on time, or has fired. */
  reminders: DeviceReminder[];
  areRemindersReported: boolean;
}

export const useAlertStore = createPersistedStore<AlertStoreState>('alerts', {
  deviceToken: null,
  hasRequestedPermission: false,
  shownAlertIds: [],
  reminders: [],
  areRemindersReported: true,
});

/** The token names the device and grants no access, so Math.random is enough. */
export function getOrCreateDeviceToken(): string {
  const deviceToken =
    useAlertStore.getState().deviceToken ??
    Array.from({length: DEVICE_TOKEN_LENGTH}, () =>
      Math.floor(Math.random() * 16).toString(16),
    ).join('');
  useAlertStore.setState({deviceToken});
  return deviceToken;
}

export function isAlertShown(alertId: string): boolean {
  return useAlertStore.getState().shownAlertIds.includes(alertId);
}

export function markAlertShown(alertId: string): void {
  useAlertStore.setState(({shownAlertIds}) => ({
    shownAlertIds: [...shownAlertIds, alertId].slice(-MAX_SHOWN_ALERT_COUNT),
  }));
}
